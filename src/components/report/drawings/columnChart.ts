import type {Theme} from '../../../styles/themes';
import {widestInEms} from '../../../utils/textWidth';
import type {ColumnChartView} from '../view';
import {markup, type Markup} from './markup';

/** An empty column keeps a sliver, so that the axis can be read. */
const EMPTY_HEIGHT = 3;
const LEAST_HEIGHT = 6;
const SMALLEST_TEXT = 9;
const DIGIT_EMS = 0.6;
/** Room for "Sept", "Wed" or "12月". */
const LABEL_EMS = 2.4;
const SPARSE_LABEL_COLUMNS = 5;

interface Canvas {
  width: number;
  height: number;
  fontSize: number;
  fontFamily: string;
  colors: Theme['colors'];
}

/** The one drawing of a column chart, which the screen and the PDF both show. */
export function drawColumnChart(
  {columns, hue}: Pick<ColumnChartView, 'columns' | 'hue'>,
  {width, height, fontSize, fontFamily, colors}: Canvas,
): Markup {
  const gap = Math.min(8, width / columns.length / 6);
  const step = (width + gap) / columns.length;
  const barWidth = step - gap;
  const textRow = fontSize + 7;
  const baseline = height - textRow;
  const highest = Math.max(...columns.map(({value}) => value));

  const allLabelled = columns.every(({label}) => label);
  const labelSize = allLabelled
    ? Math.min(fontSize, barWidth / LABEL_EMS)
    : Math.min(
        fontSize,
        (SPARSE_LABEL_COLUMNS * step) /
          widestInEms(columns.map(({label = ''}) => label)),
      );
  const longestFigure = Math.max(...columns.map(({figure}) => figure.length));
  // Over many narrow columns, 1 beside 1 would read as 11. So only the top one has a figure.
  const figureRoom = allLabelled ? barWidth : 2 * barWidth;
  const figureSize = Math.min(
    fontSize,
    figureRoom / (longestFigure * DIGIT_EMS),
  );

  const shapes = columns.map(({value, figure, label, stressed}, index) => {
    const left = index * step;
    const rise =
      value > 0
        ? Math.max(LEAST_HEIGHT, ((baseline - textRow) * value) / highest)
        : EMPTY_HEIGHT;
    const resting = value > 0 ? colors[`${hue}Soft`] : colors.rule;
    const centreWithin = (half: number) =>
      Math.min(width - half, Math.max(half, left + barWidth / 2));
    const text = (words: string, y: number, size: number) =>
      markup`<text x="${centreWithin((words.length * DIGIT_EMS * size) / 2)}" y="${y}" text-anchor="middle" font-family="${fontFamily}" font-size="${size}" fill="${stressed ? colors.text : colors.secondary}">${words}</text>`;
    return [
      markup`<rect x="${left}" y="${baseline - rise}" width="${barWidth}" height="${rise}" rx="${Math.min(4, rise / 2, barWidth / 3)}" fill="${stressed ? colors[hue] : resting}"/>`,
      value > 0 &&
        (allLabelled || stressed) &&
        figureSize >= SMALLEST_TEXT &&
        text(figure, baseline - rise - 5, figureSize),
      label && text(label, height - 3, labelSize),
    ];
  });
  return markup`<svg width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${shapes}</svg>`;
}
