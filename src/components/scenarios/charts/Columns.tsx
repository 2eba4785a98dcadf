import {StyleSheet, View} from 'react-native';
import Svg, {G, Line, Rect, Text as SvgText} from 'react-native-svg';
import {useWidth} from '../../../hooks/useWidth';
import {larger, sum, type Amount} from '../../../rules/money';
import {
  fonts,
  space,
  useChartText,
  useDisplay,
  useTheme,
  type ColorName,
} from '../../../styles';
import {Bar, Stack, ValueRow} from '../../base';
import {LineKey} from '../../cost/BalanceChart';
import {Key} from './Legend';
import {useFormat} from '../../../hooks/useFormat';
import {widestInEms} from '../../../utils/textWidth';

export interface Column {
  label: string;
  /** The figure written under the column. */
  value: string;
  /** Stacked from the bottom. */
  parts: readonly {amount: Amount; color: ColorName}[];
}

interface ColumnsProps {
  /** The chart in words. */
  label: string;
  columns: readonly Column[];
  /** A dashed level to measure the columns against. */
  level?: {label: string; amount: Amount};
}

const HEIGHT = 176;
const TOP = 4;
const BASE = HEIGHT - 38;
const WIDEST_COLUMN = 72;
const DASH = '4 3';

const stackOf = (parts: Column['parts']) =>
  sum(parts.map(({amount}) => larger(amount, 0))).toNumber();

function Upright({label, columns, level, most}: ColumnsProps & {most: number}) {
  const {colors} = useTheme();
  const chartText = useChartText();
  const {width, onLayout} = useWidth();
  const levelAt = Number(level?.amount ?? 0);
  const y = (amount: number) => BASE - (amount / most) * (BASE - TOP);
  const slot = width / columns.length;
  const valueSize = Math.min(
    13,
    (slot - space.xs) / widestInEms(columns.map(({value}) => value)),
  );
  const thickness = Math.min(WIDEST_COLUMN, slot * 0.66);

  function drawColumn({parts, ...words}: Column, index: number) {
    const x = slot * (index + 0.5);
    return (
      <G key={index}>
        {parts.map(({color}, at) => {
          const bottom = y(stackOf(parts.slice(0, at)));
          const top = y(stackOf(parts.slice(0, at + 1)));
          return top < bottom ? (
            <Rect
              key={at}
              x={x - thickness / 2}
              y={top}
              width={thickness}
              height={Math.max(1, bottom - top - 2)}
              rx={4}
              fill={colors[color]}
            />
          ) : null;
        })}
        <SvgText
          x={x}
          y={BASE + 17}
          textAnchor="middle"
          fontFamily={fonts.semibold}
          fontSize={valueSize}
          fill={colors.text}>
          {words.value}
        </SvgText>
        <SvgText
          {...chartText}
          x={x}
          y={BASE + 33}
          textAnchor="middle"
          fill={colors.secondary}>
          {words.label}
        </SvgText>
      </G>
    );
  }

  return (
    <Stack>
      <View
        accessible
        role="img"
        aria-label={`${label}. ${columns.map(column => `${column.label} ${column.value}`).join('; ')}`}
        style={styles.chart}
        onLayout={onLayout}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            <Line x2={width} y1={BASE} y2={BASE} stroke={colors.rule} />
            {columns.map(drawColumn)}
            {level && (
              <Line
                x2={width}
                y1={y(levelAt)}
                y2={y(levelAt)}
                stroke={colors.secondary}
                strokeWidth={1.5}
                strokeDasharray={DASH}
              />
            )}
          </Svg>
        )}
      </View>
      {level && (
        <Key
          label={level.label}
          mark={<LineKey color="secondary" dash={DASH} />}
        />
      )}
    </Stack>
  );
}

/** Large text finds no room under a column, so the columns then lie down as bars. */
export function Columns(props: ColumnsProps) {
  const {columns, level} = props;
  const format = useFormat();
  const most =
    Math.max(
      Number(level?.amount ?? 0),
      ...columns.map(({parts}) => stackOf(parts)),
    ) || 1;
  const levelBar: Column[] = level
    ? [
        {
          label: level.label,
          value: format.number(level.amount),
          parts: [{amount: level.amount, color: 'chartNeutral'}],
        },
      ]
    : [];
  return useDisplay().largeText ? (
    [...levelBar, ...columns].map(({label, value, parts}) => (
      <Stack key={label} accessible gap="xs">
        <ValueRow variant="small" label={label} value={value} />
        <Bar
          whole={most}
          parts={parts.map(({amount, color}) => ({value: amount, color}))}
        />
      </Stack>
    ))
  ) : (
    <Upright {...props} most={most} />
  );
}

const styles = StyleSheet.create({chart: {height: HEIGHT}});
