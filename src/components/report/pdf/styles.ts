import {themes} from '../../../styles/themes';
import {markup} from '../drawings/markup';

const {colors, tints} = themes.light;

// Whole pixels and no percentage margins: either can hang the iOS print renderer.
export const styles = markup`
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 13px/18px -apple-system, Roboto, "Noto Sans", "Helvetica Neue", Arial, "PingFang SC", "Noto Sans CJK SC", sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
svg { display: block; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
b { font-weight: 600; }
h2 { margin: 22px 0 10px; font-size: 16px; line-height: 22px; font-weight: 600; break-after: avoid; }
small { font-size: 11px; line-height: 16px; font-weight: 400; color: ${colors.secondary}; }
.margin { height: 36px; }
.page { padding: 0 44px; }
.whole { break-inside: avoid; }
.spread { display: flex; justify-content: space-between; align-items: baseline; gap: 12px; }
.spread > :last-child { flex: none; }
.pair { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 28px; margin-top: 12px; }
.over { color: ${colors.over}; }
.good { color: ${colors.good}; }

/* Positioned boxes print last. With all of them positioned, the PDF's text keeps its reading order. */
header, section, footer { position: relative; }
header { padding: 20px 26px 24px; color: ${colors.onBand}; font-size: 14px; line-height: 20px; }
header > svg { position: absolute; top: 0; left: 0; }
header > div { position: relative; }
.label { display: flex; align-items: center; gap: 20px; margin-top: 16px; }
.label svg { flex: none; }
h1 { font-size: 34px; line-height: 44px; font-weight: 300; }

.figures { display: flex; gap: 10px; margin-top: 14px; }
.figures > div { flex: 1; padding: 10px 14px; border: 1px solid ${colors.rule}; border-radius: 12px; }
.figures small { display: block; white-space: pre-line; }
.figures b { display: block; font-size: 18px; line-height: 26px; white-space: nowrap; }

.finding { padding: 9px 14px; margin-bottom: 12px; border-radius: 10px; color: ${tints.indigo.text}; background: ${tints.indigo.fill}; }
.ranked { display: grid; grid-template-columns: 100px 1fr 36px; align-items: center; margin-top: 3px; }
.ranked b { text-align: right; }
.chart svg { width: 100%; height: auto; margin-top: 4px; }
.cut { align-self: end; }
.cut svg { margin: 4px 0 2px; }

.decisions { font-size: 12px; }
.decisions tr { break-inside: avoid; }
.decisions th { font-size: 11px; font-weight: 400; color: ${colors.secondary}; }
.decisions th, .decisions td { padding: 5px 10px 5px 0; border-bottom: 1px solid ${colors.rule}; text-align: left; vertical-align: top; }
.decisions .date { width: 76px; }
.decisions .source { width: 100px; }
.decisions .outcome { width: 132px; }
.decisions .price { width: 116px; padding-right: 0; text-align: right; white-space: nowrap; }
footer { padding: 10px 44px 22px; }
`;
