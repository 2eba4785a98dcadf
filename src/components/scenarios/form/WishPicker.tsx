import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../../hooks/useFormat';
import type {Item} from '../../../rules/records';
import {searchAmong} from '../../../rules/wishList/search';
import {space} from '../../../styles';
import {Button, CheckRow, ListGroup, LongList, Sheet} from '../../base';
import {ItemBadge} from '../../items/ItemBadge';
import {SearchField, NoMatches} from '../../wishList/SearchField';

export type Wish = Pick<
  Item,
  'id' | 'name' | 'price' | 'categoryId' | 'photoPath'
>;

interface WishCheckRowProps {
  wish: Wish;
  ticked: readonly string[];
  onChange(ticked: string[]): void;
}

export function WishCheckRow({wish, ticked, onChange}: WishCheckRowProps) {
  const format = useFormat();
  return (
    <CheckRow
      label={wish.name}
      note={format.money(wish.price)}
      leading={<ItemBadge item={wish} size={36} />}
      checked={ticked.includes(wish.id)}
      onChange={checked =>
        onChange(
          checked ? [...ticked, wish.id] : ticked.filter(id => id !== wish.id),
        )
      }
    />
  );
}

interface WishPickerProps {
  wishes: readonly Wish[];
  initiallyTicked?: string[];
  onDone(ticked: string[]): void;
  onClose(): void;
}

export function WishPicker({
  wishes,
  initiallyTicked = [],
  onDone,
  onClose,
}: WishPickerProps) {
  const {t} = useTranslation();
  const [ticked, setTicked] = useState(initiallyTicked);
  const [query, setQuery] = useState('');
  const search = useMemo(() => searchAmong(wishes), [wishes]);
  const matches = useMemo(() => search(query), [search, query]);
  return (
    <Sheet
      list
      title={t('scenarios.picker.title')}
      dirty={ticked.join() !== initiallyTicked.join()}
      onClose={onClose}
      footer={
        <Button
          label={t('scenarios.picker.done', {ticked: ticked.length})}
          onPress={() => onDone(ticked)}
        />
      }>
      <View style={styles.search}>
        <SearchField query={query} onChange={setQuery} />
      </View>
      <LongList
        testID="wish-picker-list"
        data={matches}
        keyExtractor={wish => wish.id}
        ListEmptyComponent={NoMatches}
        renderItem={({item}) => (
          <View style={styles.row}>
            <ListGroup>
              <WishCheckRow wish={item} ticked={ticked} onChange={setTicked} />
            </ListGroup>
          </View>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: space.page, paddingVertical: space.sm},
  row: {paddingHorizontal: space.page, paddingVertical: space.xs},
});
