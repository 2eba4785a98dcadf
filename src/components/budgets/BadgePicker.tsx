import {View} from 'react-native';
import {layout, radius, space, themedStyles, type Tint} from '../../styles';
import {Field, IconBadge, Row, Touchable, type IconName} from '../base';

interface BadgePickerProps<Value> {
  label: string;
  options: readonly {value: Value; label: string; icon: IconName; tint: Tint}[];
  value: Value;
  onChange(value: Value): void;
}

export function BadgePicker<Value extends string>({
  label,
  options,
  value,
  onChange,
}: BadgePickerProps<Value>) {
  const styles = useStyles();
  return (
    <Field label={label}>
      <Row
        wrap
        gap="none"
        role="radiogroup"
        aria-label={label}
        style={styles.grid}>
        {options.map(option => (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={[layout.centred, styles.cell]}>
            <View
              style={[styles.ring, option.value === value && styles.chosen]}>
              <IconBadge icon={option.icon} tint={option.tint} size={36} />
            </View>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles(({colors}) => ({
  grid: {maxWidth: 420, marginHorizontal: -space.xs},
  cell: {width: '12.4%'},
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.page,
  },
  chosen: {borderColor: colors.accent},
}));
