import {memo, useCallback, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useFormat} from '../../hooks/useFormat';
import {useListFromTop} from '../../hooks/useListFromTop';
import type {LocalDate, Month} from '../../rules/calendar';
import type {Item, Wage} from '../../rules/records';
import type {RowAction} from '../../rules/wishList/actions';
import type {Entry} from '../../rules/wishList/entries';
import type {SortOrder} from '../../rules/wishList/order';
import {layout, space} from '../../styles';
import {EmptyState, LongList, SectionHeader, ValueRow} from '../base';
import {ADD_BUTTON_CLEARANCE} from './AddButton';
import {MonthRow} from './MonthRow';
import {NoMatches} from './SearchField';
import {closeRow, type OpenRow} from './SwipeActions';
import {WishRow} from './WishRow';

export interface EntryListProps {
  entries: readonly Entry[];
  /** The search that these entries answer; blank for the whole list. */
  searchedFor: string;
  order: SortOrder;
  header?: ReactElement;
  wage?: Wage;
  today: LocalDate;
  onOpen(item: Item): void;
  onAction(action: RowAction, item: Item): void;
  onToggleMonth(month: Month): void;
}

const idOf = (entry: Entry) => entry.id;
const kindOf = (entry: Entry) => ('kind' in entry ? entry.kind : 'item');

/** Says why no wish leads the list. */
function NoWishes({first, searched}: {first?: Entry; searched: boolean}) {
  const {t} = useTranslation();
  if (first) {
    return kindOf(first) === 'earlier' ? (
      <EmptyState
        icon="leaf-outline"
        tint="green"
        title={t('wishList.allDecided')}
        message={t('wishList.allDecidedHint')}
      />
    ) : null;
  }
  return searched ? (
    <NoMatches />
  ) : (
    <EmptyState
      icon="sparkles-outline"
      title={t('wishList.empty')}
      message={t('wishList.emptyHint')}
    />
  );
}

export const EntryList = memo(function Entries({
  entries,
  searchedFor,
  order,
  header,
  wage,
  today,
  onOpen,
  onAction,
  onToggleMonth,
}: EntryListProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {bottom} = useSafeAreaInsets();
  const list = useListFromTop<Entry>(`${order} ${searchedFor}`);
  const openRow: OpenRow = useRef(null);

  const renderEntry = useCallback(
    (entry: Entry) => {
      if (!('kind' in entry)) {
        return (
          <WishRow
            item={entry}
            wage={wage}
            today={today}
            openRow={openRow}
            onOpen={onOpen}
            onAction={onAction}
          />
        );
      }
      switch (entry.kind) {
        case 'group':
          return entry.month ? (
            <View style={styles.inMonth}>
              <ValueRow
                quiet
                variant="small"
                label={t(`common.status.${entry.status}`)}
                value={format.money(entry.total)}
              />
            </View>
          ) : (
            <SectionHeader
              title={t(`common.status.${entry.status}`)}
              note={format.money(entry.total)}
              count={entry.count}
            />
          );
        case 'earlier':
          return <SectionHeader title={t('wishList.earlierMonths')} />;
        case 'month':
          return <MonthRow fold={entry} onToggle={onToggleMonth} />;
      }
    },
    [t, format, wage, today, onOpen, onAction, onToggleMonth],
  );
  const renderItem = useCallback(
    ({item}: {item: Entry}) => (
      <View testID={`entry-${item.id}`} style={[layout.column, styles.entry]}>
        {renderEntry(item)}
      </View>
    ),
    [renderEntry],
  );

  return (
    <LongList
      ref={list}
      testID="wish-list"
      data={entries}
      renderItem={renderItem}
      keyExtractor={idOf}
      getItemType={kindOf}
      onScrollBeginDrag={() => {
        Keyboard.dismiss();
        closeRow(openRow);
      }}
      contentContainerStyle={{paddingBottom: bottom + ADD_BUTTON_CLEARANCE}}
      ListHeaderComponent={
        <>
          {header}
          <View style={layout.column}>
            <NoWishes first={entries[0]} searched={searchedFor !== ''} />
          </View>
        </>
      }
    />
  );
});

const styles = StyleSheet.create({
  entry: {paddingTop: space.sm},
  inMonth: {paddingHorizontal: space.lg},
});
