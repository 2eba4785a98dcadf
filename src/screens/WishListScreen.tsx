import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Hero, IconButton, Screen} from '../components/base';
import {AddButton} from '../components/wishList/AddButton';
import {EntryList, type EntryListProps} from '../components/wishList/EntryList';
import {PinnedBand} from '../components/wishList/PinnedBand';
import {SearchField} from '../components/wishList/SearchField';
import {SortButton} from '../components/wishList/SortButton';
import type {SortOrder} from '../rules/wishList/order';
import {layout} from '../styles';

interface WishListScreenProps extends Omit<EntryListProps, 'header'> {
  blockedCard: ReactElement;
  needsStrip: ReactElement;
  /** Undefined while the search is closed. */
  query?: string;
  onQuery(query?: string): void;
  onSort(order: SortOrder): void;
  onAdd(): void;
  onMenu(): void;
}

export function WishListScreen({
  blockedCard,
  needsStrip,
  query,
  onQuery,
  onSort,
  onAdd,
  onMenu,
  ...list
}: WishListScreenProps) {
  const {t} = useTranslation();
  const searching = query !== undefined;
  const header = useMemo(
    () => (
      <>
        <Hero>{blockedCard}</Hero>
        <View style={layout.column}>{needsStrip}</View>
      </>
    ),
    [blockedCard, needsStrip],
  );
  const actions = (searching || list.entries.length > 0) && (
    <>
      <SortButton order={list.order} onChange={onSort} />
      <IconButton
        icon={searching ? 'close-outline' : 'search-outline'}
        label={t(searching ? 'wishList.search.close' : 'wishList.search.label')}
        onPress={() => onQuery(searching ? undefined : '')}
      />
    </>
  );
  return (
    <Screen
      list
      title={t('common.sections.WishList')}
      onMenu={onMenu}
      actions={actions}>
      {searching && (
        <PinnedBand>
          <SearchField autoFocus query={query} onChange={onQuery} />
        </PinnedBand>
      )}
      <EntryList {...list} header={searching ? undefined : header} />
      {!searching && <AddButton onPress={onAdd} />}
    </Screen>
  );
}
