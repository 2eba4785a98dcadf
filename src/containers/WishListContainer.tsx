import {useCallback, useDeferredValue, useMemo, useState} from 'react';
import {useAndroidBack} from '../hooks/useAndroidBack';
import {useDecisions} from '../hooks/useDecisions';
import {useAppSelector} from '../hooks/useStore';
import type {SectionProps} from '../navigation/routes';
import type {Month} from '../rules/calendar';
import {isOpen, type Item} from '../rules/records';
import type {RowAction} from '../rules/wishList/actions';
import type {SortOrder} from '../rules/wishList/order';
import {WishListScreen} from '../screens/WishListScreen';
import {selectWage} from '../store/selectors/finances';
import {selectToday} from '../store/selectors/session';
import {selectEntries, selectSearch} from '../store/selectors/wishList';
import {BlockedCardContainer} from './BlockedCardContainer';
import {NeedsStripContainer} from './NeedsStripContainer';

// These follow the store themselves, so that their changes leave the list alone.
const blockedCard = <BlockedCardContainer />;
const needsStrip = <NeedsStripContainer />;

export function WishListContainer({navigation}: SectionProps<'WishList'>) {
  const decisions = useDecisions();
  const [order, setOrder] = useState<SortOrder>('newest');
  const [unfolded, setUnfolded] = useState<readonly Month[]>([]);
  const [query, setQuery] = useState<string>();
  const searching = query !== undefined;
  const searchedFor = useDeferredValue(query?.trim() ?? '');
  const wage = useAppSelector(selectWage);
  const today = useAppSelector(selectToday);
  const everything = useAppSelector(state =>
    selectEntries(state, order, unfolded),
  );
  // The field shows first, and the items are indexed while the keyboard comes up.
  const indexed = useDeferredValue(searching);
  const search = useAppSelector(state =>
    indexed ? selectSearch(state, order) : undefined,
  );
  const found = useMemo(
    () => (searchedFor ? search?.(searchedFor) : undefined),
    [search, searchedFor],
  );

  const closeSearch = useCallback(() => setQuery(undefined), []);
  useAndroidBack(searching, closeSearch);

  const openItem = useCallback(
    ({id}: Item) => navigation.navigate('ItemDetail', {itemId: id}),
    [navigation],
  );
  const toggleMonth = useCallback(
    (month: Month) =>
      setUnfolded(months =>
        months.includes(month)
          ? months.filter(other => other !== month)
          : [...months, month],
      ),
    [],
  );
  const act = useCallback(
    (action: RowAction, item: Item) => {
      if (action === 'delete') {
        decisions.remove(item);
      } else if (action === 'undo' && item.status === 'blocked') {
        decisions.undoGiveUp(item);
      } else if (action === 'buy' && isOpen(item)) {
        decisions.buy(item);
      } else if (action === 'giveUp' && isOpen(item)) {
        decisions.giveUp([item]);
      }
    },
    [decisions],
  );

  return (
    <WishListScreen
      entries={(searching && found) || everything}
      query={query}
      searchedFor={searchedFor}
      order={order}
      wage={wage}
      today={today}
      blockedCard={blockedCard}
      needsStrip={needsStrip}
      onQuery={setQuery}
      onSort={setOrder}
      onToggleMonth={toggleMonth}
      onOpen={openItem}
      onAction={act}
      onAdd={() => navigation.navigate('ItemForm')}
      onMenu={navigation.openDrawer}
    />
  );
}
