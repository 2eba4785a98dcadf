import {ActivityIndicator} from 'react-native';
import {
  inkOf,
  layout,
  radius,
  space,
  themedStyles,
  useTheme,
  type Ink,
} from '../../styles';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const INKS = {
  primary: 'onBand',
  good: 'onBand',
  danger: 'onBand',
  band: 'onBand',
  soft: 'indigo',
  outline: 'text',
  link: 'link',
  dangerLink: 'over',
} as const satisfies Record<string, Ink>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof INKS;
  icon?: IconName;
  /** 44 pt high with smaller text, for use inside cards and the band. */
  small?: boolean;
  /** Shares a wrapping Row with its siblings. */
  grow?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** Where the visible label alone would not say which one. */
  accessibleName?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  small,
  grow,
  disabled,
  busy,
  accessibleName = label,
}: ButtonProps) {
  const styles = useStyles();
  const theme = useTheme();
  const ink = disabled ? 'secondary' : INKS[variant];
  const bare = variant === 'link' || variant === 'dangerLink';
  const compact = small || bare || variant === 'band';
  return (
    <Touchable
      label={accessibleName}
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        !compact && styles.large,
        bare ? styles.bare : styles[disabled ? 'disabled' : variant],
        grow && styles.grow,
      ]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={inkOf(theme, ink)} />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 20} color={ink} />
      )}
      <Text
        variant={compact ? 'label' : 'body'}
        weight={bare ? 'medium' : 'semibold'}
        color={ink}
        align="center"
        style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({colors, tints}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  large: {minHeight: 50, minWidth: 128, borderRadius: radius.card},
  grow: {flexGrow: 1, minWidth: '48%'},
  bare: {paddingHorizontal: 0, gap: 6},
  primary: {backgroundColor: colors.primaryFill},
  good: {backgroundColor: colors.goodFill},
  danger: {backgroundColor: colors.dangerFill},
  band: {marginRight: space.sm, backgroundColor: colors.bandCard},
  soft: {backgroundColor: tints.indigo.fill},
  outline: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.rule,
  },
  disabled: {
    backgroundColor: colors.page,
    borderWidth: 1,
    borderColor: colors.rule,
  },
}));
