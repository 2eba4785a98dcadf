import type {BonusInputs, OpenItem} from '../records';

export const mostWantedFirst = (wishes: readonly OpenItem[]) =>
  [...wishes].sort((a, b) => b.desire - a.desire || b.createdAt - a.createdAt);

/** Those that a saved run ticked come first, at today's price while they are still open. */
export function wishesToOffer(
  open: readonly OpenItem[],
  ticked: BonusInputs['wishes'] = [],
): BonusInputs['wishes'] {
  const byId = new Map(
    [...ticked, ...mostWantedFirst(open)].map(wish => [wish.id, wish]),
  );
  return [...byId.values()];
}
