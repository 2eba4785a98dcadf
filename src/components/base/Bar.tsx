import {StyleSheet, View} from 'react-native';
import {decimal, larger, sum, type Amount} from '../../rules/money';
import {useTheme, type ColorName} from '../../styles';

interface BarProps {
  parts: readonly {value: Amount | number; color: ColorName}[];
  /** What a full bar stands for. The parts' own sum is used when that is more. */
  whole?: Amount | number;
  /** Leaves out the grey track behind the parts. */
  bare?: boolean;
}

/** A picture only: the text beside it carries the figures. */
export function Bar({parts, whole = 0, bare}: BarProps) {
  const {colors} = useTheme();
  const shown = parts.filter(({value}) => decimal(value).gt(0));
  const total = sum(shown.map(({value}) => value));
  const filled = total.isZero()
    ? 0
    : total.div(larger(total, whole)).toNumber();
  return (
    <View
      aria-hidden
      style={[styles.bar, !bare && {backgroundColor: colors.rule}]}>
      <View style={[styles.bar, {width: `${filled * 100}%`}]}>
        {shown.map(({value, color}, index) => (
          <View
            key={index}
            style={[
              styles.part,
              {
                flexGrow: decimal(value).div(total).toNumber() * 100,
                backgroundColor: colors[color],
              },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    height: 8,
    gap: 1,
    borderRadius: 4,
    overflow: 'hidden',
  },
  part: {minWidth: 2},
});
