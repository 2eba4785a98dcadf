import {StyleSheet} from 'react-native';
import {layout, useDisplay, type Ink} from '../../styles';
import {Row} from './Flex';
import {Text} from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  /** The value's colour. */
  color?: Ink;
  variant?: 'label' | 'small' | 'caption';
  /** Both sides in the secondary colour, as under a bar. */
  quiet?: boolean;
}

/** A label with its figure on the right. The figure drops to its own line before it would break, and with large text. */
export function ValueRow({
  label,
  value,
  color,
  variant = 'label',
  quiet,
}: ValueRowProps) {
  const ink = quiet ? 'secondary' : 'text';
  const {largeText} = useDisplay();
  return (
    <Row wrap style={styles.row}>
      <Text
        variant={variant}
        color={ink}
        style={largeText ? styles.alone : layout.shrink}>
        {label}
      </Text>
      <Text
        variant={variant}
        color={color ?? ink}
        weight={quiet ? 'regular' : 'semibold'}
        align={largeText ? undefined : 'right'}
        style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {rowGap: 0},
  alone: {width: '100%'},
  value: {flexGrow: 1, flexShrink: 1},
});
