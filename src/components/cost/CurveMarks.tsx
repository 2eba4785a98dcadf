import {useTranslation} from 'react-i18next';
import {Circle, G, Line, Text as SvgText} from 'react-native-svg';
import {CURVE_DAYS, type Curve} from '../../rules/cost/curve';
import {useChartText, useTheme} from '../../styles';
import type {ChartScale} from './chartScale';

/** A purchase is often moved to just after payday, and its ring must not cover the word. */
const BELOW_RING = 10;
const LABEL_DAYS = 9;

/** The paydays, red days, payments and the day being read, on top of the curve. */
export function CurveMarks({
  curve,
  readDay,
  scale: {x, y, plot},
}: {
  curve: Curve;
  readDay: number;
  scale: ChartScale;
}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const chartText = useChartText();
  const at = (day: number) => ({
    cx: x(day),
    cy: y(curve.points[day]?.ifBought.toNumber() ?? 0),
  });
  const lowestBeside = (payday: number) =>
    Math.max(
      ...curve.points
        .slice(payday, payday + LABEL_DAYS)
        .map(({day}) => at(day).cy),
    );

  return (
    <G>
      {readDay > 0 && (
        <Line
          x1={x(readDay)}
          x2={x(readDay)}
          y1={plot.top}
          y2={plot.bottom}
          stroke={colors.secondary}
        />
      )}
      {curve.daysBelowZero.map(day => (
        <Circle key={day} {...at(day)} r={3} fill={colors.chartOver} />
      ))}
      {curve.paydays.map(day => {
        const side = day > CURVE_DAYS * 0.6 ? -1 : 1;
        return (
          <G key={day}>
            <Circle
              {...at(day)}
              r={4.5}
              fill={colors.chartGood}
              stroke={colors.card}
              strokeWidth={1.5}
            />
            <SvgText
              {...chartText}
              x={x(day) + side * 9}
              y={Math.min(
                lowestBeside(day) + BELOW_RING + chartText.fontSize,
                plot.bottom - 18,
              )}
              textAnchor={side > 0 ? 'start' : 'end'}
              fill={colors.good}>
              {t('cost.curve.payday')}
            </SvgText>
          </G>
        );
      })}
      {curve.paymentDays.map((day, index) => (
        <G key={day}>
          {index === 0 && (
            <Circle {...at(day)} r={10} fill={colors.accent} opacity={0.2} />
          )}
          <Circle
            {...at(day)}
            r={index === 0 ? 5.5 : 4}
            fill={colors.card}
            stroke={colors.accent}
            strokeWidth={2.5}
          />
        </G>
      ))}
    </G>
  );
}
