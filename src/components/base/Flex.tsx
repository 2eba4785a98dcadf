import {StyleSheet, View, type ViewProps} from 'react-native';
import {layout, space, stylesFrom} from '../../styles';

interface FlexProps extends ViewProps {
  gap?: keyof typeof gaps;
  align?: keyof typeof aligns;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Stack({gap = 'sm', align, fill, style, ...props}: FlexProps) {
  return (
    <View
      {...props}
      style={[gaps[gap], align && aligns[align], fill && layout.fill, style]}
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

const gaps = stylesFrom({...space, none: 0}, gap => ({
  rowGap: gap,
  columnGap: gap,
}));

const aligns = StyleSheet.create({
  center: {alignItems: 'center'},
  stretch: {alignItems: 'stretch'},
  baseline: {alignItems: 'baseline'},
  'flex-start': {alignItems: 'flex-start'},
  'flex-end': {alignItems: 'flex-end'},
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  spread: {justifyContent: 'space-between'},
  wrap: {flexWrap: 'wrap'},
});
