import type {DecidedItem} from '../../../rules/records';
import {themes} from '../../../styles/themes';
import {drawColumnChart} from '../drawings/columnChart';
import {drawLabelPicture} from '../drawings/labelPicture';
import {markup} from '../drawings/markup';
import type {
  BarParts,
  ChartView,
  ColumnChartView,
  CutView,
  ReportView,
  Wording,
} from '../view';

const {colors} = themes.light;
const FULL_WIDTH = 706;
const HALF_WIDTH = 339;
const ROWS_PER_PAGE = 30;
const TABLE_COLUMNS = ['date', 'name', 'source', 'outcome', 'price'] as const;

// Bars and the band are SVG, because iOS before 16.4 prints no CSS background.
function bar(parts: BarParts) {
  const stripe = (share: number, fill: string) =>
    markup`<rect width="${share * 100}%" height="8" rx="4" fill="${fill}"/>`;
  let reach = 0;
  const stripes = parts
    .filter(({value}) => value > 0)
    .map(({value, color}) => stripe((reach += value), colors[color]));
  return markup`<svg width="100%" height="8">${stripe(1, colors.rule)}${stripes.reverse()}</svg>`;
}

const chartTitle = ({title, answer}: ChartView) =>
  markup`<p class="spread"><small>${title}</small> <b>${answer}</b></p>`;

const columnChart = (chart: ColumnChartView, width: number) => markup`
  <div class="chart">
    ${chartTitle(chart)}
    <div role="img" aria-label="${chart.description}">
      ${drawColumnChart(chart, {width, height: 96, fontSize: 11, fontFamily: 'inherit', colors})}
    </div>
  </div>`;

export const header = (
  {month, label}: ReportView,
  {t, format}: Wording,
) => markup`
  <header>
    <svg width="100%" height="100%"><rect width="100%" height="100%" rx="16" fill="${colors.band}"/></svg>
    <div class="spread">
      <p><b>${t('common.appName')}</b> · ${t('report.pdf.title')}</p>
      <b>${format.month(month)}</b>
    </div>
    <div class="label">
      ${drawLabelPicture(label.picture, 80)}
      <div><h1>${label.title}</h1><p>${label.reason}</p></div>
    </div>
  </header>`;

export const figureTiles = ({figures}: ReportView) => markup`
  <section class="figures">
    ${Object.values(figures).map(
      ({title, value, note}) =>
        markup`<div><small>${title}</small><b>${value}</b><small>${note}</small></div>`,
    )}
  </section>`;

export const triggerCharts = ({triggers}: ReportView, {t}: Wording) =>
  triggers &&
  markup`
  <section class="whole">
    <h2>${t('report.triggers.title')}</h2>
    <p class="finding">${triggers.finding}</p>
    ${chartTitle(triggers.sources)}
    ${triggers.sources.rows.map(
      ({label, parts, count}) =>
        markup`<div class="ranked"><span>${label}</span>${bar(parts)}<b>${count}</b></div>`,
    )}
    <div class="pair">
      ${columnChart(triggers.weekdays, HALF_WIDTH)}
      ${columnChart(triggers.hours, HALF_WIDTH)}
    </div>
  </section>`;

export const trendChart = ({trend}: ReportView, {t}: Wording) =>
  trend &&
  markup`
  <section class="whole">
    <h2>${t('report.trend.title')}</h2>
    ${columnChart(trend, FULL_WIDTH)}
  </section>`;

const cut = ({name, isOver, verdict, parts, detail}: CutView) => markup`
  <div class="cut">
    <p class="spread"><bdi>${name}</bdi> <b class="${isOver && 'over'}">${verdict}</b></p>
    ${bar(parts)}
    <small>${detail}</small>
  </div>`;

export function cutList({cuts: {rows, note}}: ReportView, {t}: Wording) {
  const [first, ...rest] = Array.from(
    {length: Math.ceil(rows.length / 2)},
    (_, index) =>
      markup`<div class="pair whole">${rows.slice(index * 2, index * 2 + 2).map(cut)}</div>`,
  );
  return markup`
  <section>
    <div class="whole"><h2>${t('report.cuts.title')}</h2>${first ?? markup`<p>${note}</p>`}</div>
    ${rest}
  </section>`;
}

function decisionRow(item: DecidedItem, {t, format}: Wording) {
  const regret =
    item.status === 'bought' &&
    item.regret &&
    ` · ${t(`report.regrets.${item.regret}`)}`;
  return markup`
  <tr>
    <td>${format.date(item.decidedOn)}</td>
    <td><bdi>${item.name}</bdi></td>
    <td>${t(`common.sources.${item.source}`)}</td>
    <td class="${item.status === 'blocked' && 'good'}">${t(`common.status.${item.status}`)}${regret}</td>
    <td class="price">${format.money(item.price)}</td>
  </tr>`;
}

export function decisionTable({decided}: ReportView, wording: Wording) {
  const {t} = wording;
  const headings = TABLE_COLUMNS.map(
    column =>
      markup`<th class="${column}">${t(`report.pdf.columns.${column}`)}</th>`,
  );
  return markup`
  <section class="${decided.length <= ROWS_PER_PAGE && 'whole'}">
    <h2>${t('report.pdf.decisions')}</h2>
    <table class="decisions">
      <thead><tr>${headings}</tr></thead>
      <tbody>${decided.map(item => decisionRow(item, wording))}</tbody>
    </table>
  </section>`;
}
