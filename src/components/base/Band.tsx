import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout, radius, space, themedStyles} from '../../styles';
import {IconButton} from './IconButton';
import {Text} from './Text';

export interface TopBarProps {
  title?: string;
  onMenu?(): void;
  onBack?(): void;
  onClose?(): void;
  /** IconButtons, or a Button with the band variant. */
  actions?: ReactNode;
}

export function TopBar({title, onMenu, onBack, onClose, actions}: TopBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.band, {paddingTop: top}]}>
      <View style={[layout.column, styles.bar]}>
        {onMenu && (
          <IconButton
            icon="menu-outline"
            label={t('common.openMenu')}
            onPress={onMenu}
          />
        )}
        {onBack && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        {onClose && (
          <IconButton
            icon="close-outline"
            label={t('common.close')}
            onPress={onClose}
          />
        )}
        <View
          style={[
            styles.title,
            !(onMenu ?? onBack ?? onClose) && styles.titleAlone,
          ]}>
          {title ? (
            <Text
              variant={onMenu ? 'title' : 'heading'}
              color="onBand"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
              testID="bar-title">
              {title}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
    </View>
  );
}

/** The part of the band that scrolls away with the page. */
export function Hero({children}: {children: ReactNode}) {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      <View style={styles.overscroll} />
      <View style={[layout.column, styles.hero]}>{children}</View>
    </View>
  );
}

export function BandCard({style, ...props}: ViewProps) {
  return <View {...props} style={[useStyles().card, style]} />;
}

const useStyles = themedStyles(({colors}) => ({
  band: {backgroundColor: colors.band},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
  },
  title: {flex: 1, paddingHorizontal: space.xs},
  titleAlone: {paddingLeft: space.sm},
  // Fills the gap that opens under the bar when iOS bounces the page.
  overscroll: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -800,
    height: 801,
    backgroundColor: colors.band,
  },
  hero: {paddingBottom: space.page, gap: space.md},
  card: {
    padding: 18,
    gap: space.sm,
    borderRadius: radius.band,
    borderWidth: 1,
    borderColor: colors.bandRule,
    backgroundColor: colors.bandCard,
  },
}));
