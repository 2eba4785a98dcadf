import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {totalPrice} from '../../rules/prices';
import type {DecidedItem} from '../../rules/records';
import {newestFirst} from '../../rules/report/monthReport';
import {space} from '../../styles';
import {ListGroup, ListRow, LongList, SectionHeader, Sheet} from '../base';
import {ItemBadge} from '../items/ItemBadge';
import type {Breakdown, ItemGroup} from './view';

const isGroup = (row: ItemGroup | DecidedItem) => 'items' in row;

interface BreakdownSheetProps {
  breakdown: Breakdown;
  onOpenItem(itemId: string): void;
  onClose(): void;
}

export function BreakdownSheet({
  breakdown: {title, groups},
  onOpenItem,
  onClose,
}: BreakdownSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const rows = useMemo(
    () =>
      groups
        .filter(({items}) => items.length > 0)
        .flatMap(group => [group, ...newestFirst(group.items)]),
    [groups],
  );
  return (
    <Sheet list title={title} onClose={onClose}>
      <LongList
        testID="breakdown-list"
        data={rows}
        keyExtractor={row => (isGroup(row) ? `group ${row.title}` : row.id)}
        getItemType={row => (isGroup(row) ? 'group' : 'item')}
        renderItem={({item: row}) => (
          <View style={styles.row}>
            {isGroup(row) ? (
              <SectionHeader
                title={row.title}
                note={format.money(totalPrice(row.items))}
                count={row.items.length}
              />
            ) : (
              <ListGroup>
                <ListRow
                  leading={<ItemBadge item={row} />}
                  label={row.name}
                  value={format.money(row.price)}
                  note={[
                    t(`common.status.${row.status}`),
                    format.date(row.decidedOn),
                    t(`common.sources.${row.source}`),
                  ].join(' · ')}
                  onPress={() => onOpenItem(row.id)}
                />
              </ListGroup>
            )}
          </View>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: space.page, paddingBottom: space.sm},
});
