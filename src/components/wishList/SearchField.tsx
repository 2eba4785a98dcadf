import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {MAX_NAME_LENGTH} from '../../rules/limits';
import {
  fonts,
  MAX_FONT_SCALE,
  radius,
  space,
  themedStyles,
  TOUCH_TARGET,
  typeScale,
  useDisplay,
  useTheme,
} from '../../styles';
import {EmptyState, Icon, IconButton} from '../base';

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
  autoFocus?: boolean;
}

export function SearchField({query, onChange, autoFocus}: SearchFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors, scheme} = useTheme();
  const {largeText} = useDisplay();
  return (
    <View style={styles.box}>
      <Icon name="search-outline" size={18} color="secondary" />
      <TextInput
        aria-label={t('wishList.search.label')}
        placeholder={t(
          `wishList.search.${largeText ? 'label' : 'placeholder'}`,
        )}
        placeholderTextColor={colors.secondary}
        value={query}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        maxLength={MAX_NAME_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      {query ? (
        <IconButton
          icon="close-circle"
          size={18}
          color="secondary"
          label={t('wishList.search.clear')}
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
}

export function NoMatches() {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tint="grey"
      title={t('wishList.search.none')}
      message={t('wishList.search.noneHint')}
    />
  );
}

const useStyles = themedStyles(({colors}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: space.sm,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
