import {useTranslation} from 'react-i18next';
import {TextInput} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import type {ItemForm} from '../../hooks/useItemForm';
import {themedStyles, typeScale, useTheme} from '../../styles';
import {Row, Text, useFittedType} from '../base';

/** Longer text is no price. It scrolls instead of shrinking further. */
const LONGEST_FITTED = 16;

export interface PriceInputProps {
  field: ReturnType<ItemForm['field']>;
  autoFocus: boolean;
  onNext(): void;
}

/** The large figure, which shrinks so that all of a long amount stays in view. */
export function PriceInput({field, autoFocus, onNext}: PriceInputProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const {colors, scheme} = useTheme();
  const {error, onBlur, ...input} = field;
  const {onLayout, size} = useFittedType(
    `${format.symbol} ${input.value.slice(0, LONGEST_FITTED)}`,
  );
  return (
    <Row onLayout={onLayout}>
      <Text
        aria-hidden
        weight="light"
        color="secondary"
        allowFontScaling={false}
        style={size}>
        {format.symbol}
      </Text>
      <TextInput
        {...input}
        aria-label={t('itemForm.price')}
        accessibilityHint={error}
        autoFocus={autoFocus}
        autoComplete="off"
        inputMode="decimal"
        enterKeyHint="next"
        submitBehavior="submit"
        keyboardAppearance={scheme}
        allowFontScaling={false}
        placeholder="0"
        placeholderTextColor={colors.secondary}
        cursorColor={colors.accent}
        onSubmitEditing={onNext}
        onBlur={() => {
          input.onChangeText(format.asUnderstood(input.value));
          onBlur();
        }}
        style={[styles.input, {fontSize: size.fontSize}]}
      />
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: typeScale.figure.lineHeight,
    padding: 0,
    fontFamily: typeScale.figure.fontFamily,
    letterSpacing: typeScale.figure.letterSpacing,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
