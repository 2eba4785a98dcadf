import type {TFunction} from 'i18next';
import type {Month} from '../../../rules/calendar';
import type {DecidedItem} from '../../../rules/records';
import type {Personality} from '../../../rules/report/personality';
import type {ColorName} from '../../../styles/themes';
import type {Format} from '../../../utils/format';

export interface Wording {
  t: TFunction;
  format: Format;
}

export interface ItemGroup {
  title: string;
  items: readonly DecidedItem[];
}

/** The items behind a figure or a chart. */
export interface Breakdown {
  title: string;
  groups: ItemGroup[];
}

export interface LabelView {
  picture: Personality['label'] | 'forming';
  title: string;
  reason: string;
}

export interface FigureView extends Breakdown {
  value: string;
  note: string;
}

/** Each value is a fraction of the whole bar. */
export type BarParts = {value: number; color: ColorName}[];

export interface Column {
  /** The height, in any unit that the chart's columns share. */
  value: number;
  figure: string;
  label?: string;
  stressed: boolean;
}

export interface ChartView extends Breakdown {
  /** The chart's one answer, such as the top weekday. */
  answer: string;
  /** The whole chart in words. */
  description: string;
}

export interface ColumnChartView extends ChartView {
  hue: 'accent' | 'chartGood';
  columns: Column[];
}

export interface TriggersView {
  finding: string;
  sources: ChartView & {
    rows: {label: string; count: string; parts: BarParts}[];
  };
  weekdays: ColumnChartView;
  hours: ColumnChartView;
}

export interface CutView {
  categoryId: string;
  name: string;
  isOver: boolean;
  verdict: string;
  detail: string;
  parts: BarParts;
}

export interface CutsView {
  rows: CutView[];
  /** Why there are no rows. */
  note?: string;
}

/** The report in words and shapes. The screen and the PDF only lay it out. */
export interface ReportView {
  month: Month;
  label: LabelView;
  figures: Record<'blocked' | 'regret' | 'blockRate' | 'bought', FigureView>;
  triggers?: TriggersView;
  trend?: ColumnChartView;
  cuts: CutsView;
  decided: readonly DecidedItem[];
}
