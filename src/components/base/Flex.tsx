import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';
import {layout, space} from '../../styles';

interface FlexProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Stack({gap = 'sm', align, fill, style, ...props}: FlexProps) {
  const spacing = gap === 'none' ? undefined : space[gap];
  return (
    <View
      {...props}
      style={[
        {rowGap: spacing, columnGap: spacing, alignItems: align},
        fill && layout.fill,
        style,
      ]}
    />
  );
}

export function Row({
  spread,
  wrap,
  align = 'center',
  style,
  ...props
}: FlexProps & {spread?: boolean; wrap?: boolean}) {
  return (
    <Stack
      {...props}
      align={align}
      style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  spread: {justifyContent: 'space-between'},
  wrap: {flexWrap: 'wrap'},
});
