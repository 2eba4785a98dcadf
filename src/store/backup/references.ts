import type {Item} from '../../rules/records';
import {withItems} from '../../rules/sandbox/sets';
import type {UserData} from '../userData';

type Records = Omit<UserData, 'items'> & {items: Item[]};

const idsOf = (records: readonly {id: string}[]) =>
  new Set(records.map(({id}) => id));

/** The place of the first record that has the identity of an earlier one. */
export function findRepeated({
  profile: _profile,
  settings: _settings,
  ...lists
}: Records): string | undefined {
  for (const [kind, list] of Object.entries(lists)) {
    const seen = new Set<string>();
    for (const record of list) {
      const identity =
        'id' in record ? record.id : `${record.month}/${record.categoryId}`;
      if (seen.has(identity)) {
        return `${kind}[${seen.size}]`;
      }
      seen.add(identity);
    }
  }
  return undefined;
}

/** Treats an item or category that was cut out of the file as the app treats a deleted one. */
export function withoutLooseEnds(records: Records): Records {
  const [categories, items] = [idsOf(records.categories), idsOf(records.items)];
  return {
    ...records,
    items: records.items.map(item =>
      item.categoryId && !categories.has(item.categoryId)
        ? {...item, categoryId: undefined}
        : item,
    ),
    sandboxes: records.sandboxes.flatMap(
      sandbox =>
        withItems(
          sandbox,
          [...new Set(sandbox.itemIds)].filter(id => items.has(id)),
        ) ?? [],
    ),
  };
}
