import {useId, useRef, type ReactNode} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import Svg, {
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text as SvgText,
} from 'react-native-svg';
import {useFormat} from '../../hooks/useFormat';
import {useWidth} from '../../hooks/useWidth';
import {plusDays, type LocalDate} from '../../rules/calendar';
import {CURVE_DAYS} from '../../rules/cost/curve';
import type {Decimal} from '../../rules/money';
import {inkOf, useChartText, useTheme, type Ink} from '../../styles';
import {
  CHART_HEIGHT,
  chartScale,
  TICK_GAP,
  type ChartScale,
} from './chartScale';

export interface ChartLine {
  /** Balances on days 0 to 30. */
  values: readonly Decimal[];
  color: Ink;
  /** An SVG dash pattern, so that colour is not all that tells lines apart. */
  dash?: string;
  thin?: boolean;
  filled?: boolean;
}

interface BalanceChartProps {
  start: LocalDate;
  lines: readonly ChartLine[];
  /** The chart in words. */
  label: string;
  redDays?: readonly number[];
  /** Draws on top of the lines. */
  renderMarks?(scale: ChartScale): ReactNode;
  /** Follows a finger across the chart. `first` is true as it comes down. */
  onDrag?(day: number, first: boolean): void;
}

const DATE_LABELS = [
  [0, 'start'],
  [CURVE_DAYS / 2, 'middle'],
  [CURVE_DAYS, 'end'],
] as const;

export function LineKey({color, dash}: Pick<ChartLine, 'color' | 'dash'>) {
  const stroke = inkOf(useTheme(), color);
  return (
    <Svg aria-hidden width={18} height={4}>
      <Line
        x2={18}
        y1={2}
        y2={2}
        stroke={stroke}
        strokeWidth={2.5}
        strokeDasharray={dash}
      />
    </Svg>
  );
}

export function BalanceChart({
  start,
  lines,
  label,
  redDays = [],
  renderMarks,
  onDrag,
}: BalanceChartProps) {
  const theme = useTheme();
  const {colors, tints} = theme;
  const format = useFormat();
  const fade = useId().replace(/\W/g, '');
  const {width, onLayout} = useWidth();
  const chartText = useChartText();
  const leftEdge = useRef(0);
  const plotted = lines.map(line => ({
    ...line,
    values: line.values.map(value => value.toNumber()),
  }));
  const scale = chartScale(
    plotted.flatMap(({values}) => values),
    width,
    {fontSize: chartText.fontSize, labelOf: format.compact},
  );
  const {x, y, plot, dayWidth} = scale;

  function drag({nativeEvent}: GestureResponderEvent, first: boolean) {
    if (first) {
      // Android measures later positions from whichever view is under the finger.
      leftEdge.current = nativeEvent.pageX - nativeEvent.locationX;
    }
    onDrag?.(scale.dayAt(nativeEvent.pageX - leftEdge.current), first);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="balance-chart"
      style={styles.chart}
      onLayout={onLayout}
      onStartShouldSetResponder={() => !!onDrag}
      onResponderGrant={event => drag(event, true)}
      onResponderMove={event => drag(event, false)}>
      {width > 0 && (
        <Svg width={width} height={CHART_HEIGHT}>
          <Defs>
            <LinearGradient id={fade} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.accent} stopOpacity={0.25} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          {redDays.map(day => (
            <Rect
              key={day}
              x={x(day - 0.5)}
              y={plot.top}
              width={dayWidth + 1}
              height={plot.bottom - plot.top}
              fill={tints.red.fill}
            />
          ))}
          {scale.ticks.map(tick => (
            <G key={tick}>
              <Line
                x1={plot.left}
                x2={plot.right}
                y1={y(tick)}
                y2={y(tick)}
                stroke={tick === 0 ? colors.chartNeutral : colors.rule}
                strokeWidth={tick === 0 ? 1 : 0.5}
              />
              <SvgText
                {...chartText}
                x={plot.left - TICK_GAP}
                y={y(tick) + chartText.fontSize / 3}
                textAnchor="end"
                fill={colors.secondary}>
                {format.compact(tick)}
              </SvgText>
            </G>
          ))}
          {DATE_LABELS.map(([day, anchor]) => (
            <SvgText
              key={day}
              {...chartText}
              x={x(day)}
              y={CHART_HEIGHT - 6}
              textAnchor={anchor}
              fill={colors.secondary}>
              {format.day(plusDays(start, day), start)}
            </SvgText>
          ))}
          {plotted.map(({values, color, dash, thin, filled}, index) => {
            const path = `M${values.map((value, day) => `${x(day)},${y(value)}`).join('L')}`;
            return (
              <G key={index}>
                {filled && (
                  <Path d={`${path}V${y(0)}H${x(0)}Z`} fill={`url(#${fade})`} />
                )}
                <Path
                  d={path}
                  fill="none"
                  stroke={inkOf(theme, color)}
                  strokeWidth={thin ? 1.5 : 2.5}
                  strokeDasharray={dash}
                  strokeLinejoin="round"
                />
              </G>
            );
          })}
          {renderMarks?.(scale)}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {height: CHART_HEIGHT, pointerEvents: 'box-only', userSelect: 'none'},
});
