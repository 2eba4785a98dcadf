import {MAX_PRICE} from '../limits';
import {money, type Money} from '../money';
import {figuresIn, type Figure} from './figures';
import {tidyLines, type TextLine} from './lines';
import {
  FORMER_PRICE,
  PRICE_LABEL,
  PRICE_TO_PAY,
  SIDE_AMOUNT_AFTER,
  SIDE_AMOUNT_BEFORE,
} from './vocabulary';

const POINTS = {clear: 4, misread: 2, cents: 1, tallest: 6, sideAmount: -3.5};

const ending = (words: string) => new RegExp(`${words}[:约)） ]{0,3}$`);

/** The first that matches counts, so "list price" is never taken for "price". */
const LABELS: [RegExp, number][] = [
  [ending(FORMER_PRICE), -2],
  [ending(PRICE_TO_PAY), 3],
  [ending(SIDE_AMOUNT_BEFORE), POINTS.sideAmount],
  [ending(PRICE_LABEL), 2],
];
const SIDE_AMOUNT = new RegExp(`^ ?${SIDE_AMOUNT_AFTER}`);

function likelihood({mark, hasCents, before, after}: Figure): number {
  const unmarked = hasCents ? POINTS.cents : 0;
  return (
    (mark ? POINTS[mark] : unmarked) +
    (LABELS.find(([label]) => label.test(before))?.[1] ?? 0) +
    (SIDE_AMOUNT.test(after) ? POINTS.sideAmount : 0)
  );
}

/** The prices among a picture's lines, likeliest first. Equally likely ones stay in reading order. */
export function findPrices(lines: readonly TextLine[]): {amount: Money}[] {
  const found = tidyLines(lines).flatMap(({text, height = 0}) =>
    figuresIn(text)
      .filter(({value}) => value.gt(0) && value.lte(MAX_PRICE))
      .map(figure => ({figure, height})),
  );
  const tallest = found.reduce((most, {height}) => Math.max(most, height), 0);
  const ranked = found
    .map(({figure, height}) => ({
      amount: money(figure.value),
      score:
        likelihood(figure) + (tallest && (POINTS.tallest * height) / tallest),
    }))
    .sort((a, b) => b.score - a.score);
  return [...new Set(ranked.map(({amount}) => amount))].map(amount => ({
    amount,
  }));
}
