import {themes} from '../../../styles/themes';
import type {LabelView} from '../view';
import {markup, type Markup} from './markup';

// Each picture sits on a white disc, so it keeps the light colours in both themes.
const {colors, tints} = themes.light;

const shape = (path: string, stroke: string, fill = 'none') =>
  markup`<path d="${path}" fill="${fill}" stroke="${stroke}" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round"/>`;

const sparkle = (x: number, y: number, r: number) =>
  shape(
    `M${x} ${y - r}q0 ${r} ${r} ${r}q${-r} 0 ${-r} ${r}q0 ${-r} ${-r} ${-r}q${r} 0 ${r} ${-r}Z`,
    colors.star,
    colors.star,
  );

const leafOverWater = [
  shape(
    'M19 15c9 4 22 1 26 13 2 7-2 13-9 13-12 0-17-13-17-26Z',
    colors.good,
    colors.chartGoodSoft,
  ),
  shape('M26 23c5 8 12 14 22 18', colors.good),
  shape('M18 48h19M42 48h4M26 53h13', colors.chartGood),
];

const shootingStar = [
  shape('M23 31 12 42M24 40 15 49M33 42 23 52', tints.pink.text),
  shape(
    'm38 14 4.1 8.6 9.4 1.2-6.9 6.5 1.8 9.3-8.4-4.6-8.4 4.6 1.8-9.3-6.9-6.5 9.4-1.2Z',
    tints.pink.text,
    tints.pink.fill,
  ),
  sparkle(19, 20, 3),
  sparkle(43, 48, 2),
];

const moonOverCloud = [
  shape(
    'M29 13a16 16 0 1 0 17 20 13 13 0 0 1-17-20Z',
    tints.indigo.text,
    colors.accentSoft,
  ),
  shape(
    'M29 51a4.5 4.5 0 0 1 0-9 7.5 7.5 0 0 1 14.5-1 5 5 0 0 1 1 10Z',
    tints.indigo.text,
    colors.card,
  ),
  sparkle(41, 20, 4),
  sparkle(51, 28, 2),
];

const levelScales = [
  shape(
    'M32 16v32M24 48h16M19 22h26M19 22l-7 14M19 22l7 14M45 22l-7 14M45 22l7 14',
    tints.blue.text,
  ),
  shape(
    'M12 36h14a7 6 0 0 1-14 0ZM38 36h14a7 6 0 0 1-14 0Z',
    tints.blue.text,
    tints.blue.fill,
  ),
  shape('M29 15a3 3 0 1 0 6 0 3 3 0 0 0-6 0Z', tints.blue.text, colors.star),
];

const seedling = [
  shape(
    'M32 30c-8 1-12-3-12-10 8-1 12 3 12 10ZM32 26c0-8 4-12 13-11 0 8-5 12-13 11ZM32 26v12',
    colors.good,
    colors.chartGoodSoft,
  ),
  shape('M22 38h20l-3 13H25Z', tints.amber.text, tints.amber.fill),
];

const PICTURES: Record<LabelView['picture'], Markup[]> = {
  calm: leafOverWater,
  chaser: shootingStar,
  dreamer: moonOverCloud,
  balanced: levelScales,
  forming: seedling,
};

export function drawLabelPicture(
  picture: LabelView['picture'],
  size: number,
): Markup {
  return markup`<svg width="${size}" height="${size}" viewBox="0 0 64 64"><circle cx="32" cy="32" r="32" fill="${colors.card}"/>${PICTURES[picture]}</svg>`;
}
