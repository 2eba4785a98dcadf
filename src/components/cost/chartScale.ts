import {CURVE_DAYS} from '../../rules/cost/curve';
import {widestInEms} from '../../utils/textWidth';

export const CHART_HEIGHT = 176;
export const TICK_GAP = 12;
const MARGIN = 10;
const NARROWEST_TICK_EMS = 3;

interface Lettering {
  fontSize: number;
  labelOf(tick: number): string;
}

/** Round values, about three steps apart, that cover `low` to `high`. */
function axisTicks(low: number, high: number): number[] {
  const rough = Math.max(high - low, 3) / 4;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step =
    power * ([1, 2, 5].find(factor => factor * power >= rough) ?? 10);
  const first = Math.ceil(low / step);
  return Array.from(
    {length: Math.floor(high / step) - first + 1},
    (_, index) => (first + index) * step,
  );
}

/** Maps days and balances to points in a chart of this width. Zero is always in view. */
export function chartScale(
  values: readonly number[],
  width: number,
  {fontSize, labelOf}: Lettering,
) {
  const least = Math.min(0, ...values);
  const most = Math.max(0, ...values);
  const air = Math.max(most - least, 3) * 0.07;
  const [low, high] = [least - air, most + air];
  const ticks = axisTicks(low, high);
  const tickEms = Math.max(NARROWEST_TICK_EMS, widestInEms(ticks.map(labelOf)));
  const plot = {
    left: tickEms * fontSize + TICK_GAP,
    right: width - MARGIN,
    top: MARGIN,
    bottom: CHART_HEIGHT - fontSize - TICK_GAP,
  };
  const dayWidth = (plot.right - plot.left) / CURVE_DAYS;
  return {
    plot,
    dayWidth,
    ticks,
    x: (day: number) => plot.left + day * dayWidth,
    y: (value: number) =>
      plot.bottom - ((value - low) / (high - low)) * (plot.bottom - plot.top),
    dayAt: (x: number) =>
      Math.min(CURVE_DAYS, Math.max(0, Math.round((x - plot.left) / dayWidth))),
  };
}

export type ChartScale = ReturnType<typeof chartScale>;
