import {markup} from '../drawings/markup';
import type {ReportView, Wording} from '../view';
import {
  cutList,
  decisionTable,
  figureTiles,
  header,
  trendChart,
  triggerCharts,
} from './sections';
import {styles} from './styles';

const SECTIONS = [
  header,
  figureTiles,
  triggerCharts,
  trendChart,
  cutList,
  decisionTable,
];

/** The report as one HTML page for A4, which runs no script and loads nothing. */
export function reportDocument(view: ReportView, wording: Wording): string {
  const {t, format} = wording;
  const title = [
    t('common.appName'),
    t('report.pdf.title'),
    format.month(view.month),
  ].join(' · ');
  // Android prints with no margins. A table's head and foot repeat on each page, and supply them.
  return markup`<!doctype html>
<html lang="${format.locale}">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <title>${title}</title>
  <style>${styles}</style>
</head>
<body>
  <table role="presentation">
    <thead><tr><td class="margin"></td></tr></thead>
    <tbody><tr><td class="page">${SECTIONS.map(section => section(view, wording))}</td></tr></tbody>
    <tfoot><tr><td><footer><small>${title}</small></footer></td></tr></tfoot>
  </table>
</body>
</html>`.source;
}
