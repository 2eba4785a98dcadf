import {radius, space, themedStyles, useDisplay} from '../../styles';
import {Row} from './Flex';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Absent for a chip that is an action, not a choice. */
  selected?: boolean;
  role?: 'radio' | 'checkbox';
  icon?: IconName;
  disabled?: boolean;
  grow?: boolean;
}

export function Chip({
  label,
  onPress,
  selected,
  role = 'radio',
  icon,
  disabled,
  grow,
}: ChipProps) {
  const styles = useStyles();
  const {largeText} = useDisplay();
  const isAction = selected === undefined;
  const restingInk = isAction || disabled ? 'secondary' : 'text';
  const ink = selected ? 'onBand' : restingInk;
  return (
    <Touchable
      label={label}
      role={isAction ? 'button' : role}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.chip,
        selected && styles.selected,
        grow && styles.grow,
        grow && largeText && styles.half,
      ]}>
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text variant="label" color={ink} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChoicesProps<Value> {
  label: string;
  options: readonly {value: Value; label: string; icon?: IconName}[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
  /** Stretches the chips across the row, like a segmented control. */
  grow?: boolean;
  disabled?: boolean;
}

export function Choices<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  ...shared
}: ChoicesProps<Value>) {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Chip
          key={option.value}
          {...shared}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 13,
    paddingVertical: 6,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.card,
  },
  selected: {
    backgroundColor: colors.primaryFill,
    borderColor: colors.primaryFill,
  },
  grow: {flexGrow: 1, paddingHorizontal: space.xs},
  half: {minWidth: '45%'},
  label: {flexShrink: 1, fontVariant: ['tabular-nums']},
}));
