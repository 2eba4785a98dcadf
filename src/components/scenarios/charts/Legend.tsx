import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout, space, useTheme, type ColorName} from '../../../styles';
import {Row, Stack, Text, ValueRow} from '../../base';

function Swatch({color}: {color: ColorName}) {
  const {colors} = useTheme();
  return <View style={[styles.swatch, {backgroundColor: colors[color]}]} />;
}

export function LegendRow({
  swatch,
  ...row
}: ComponentProps<typeof ValueRow> & {swatch: ColorName}) {
  return (
    <Row>
      <Swatch color={swatch} />
      <Stack fill>
        <ValueRow {...row} />
      </Stack>
    </Row>
  );
}

export function Key({label, mark}: {label: string; mark: ReactNode}) {
  return (
    <Row gap="xs" style={layout.shrink}>
      {mark}
      <Text variant="caption" color="secondary" style={layout.shrink}>
        {label}
      </Text>
    </Row>
  );
}

export function Legend({
  keys,
}: {
  keys: readonly {label: string; color: ColorName}[];
}) {
  return (
    <Row wrap gap="md" style={styles.legend}>
      {keys.map(({label, color}) => (
        <Key key={label} label={label} mark={<Swatch color={color} />} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: {width: 10, height: 10, borderRadius: 3},
  legend: {rowGap: space.xs},
});
