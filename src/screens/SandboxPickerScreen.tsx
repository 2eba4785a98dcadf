import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  EmptyState,
  Hero,
  LongList,
  Screen,
  SectionHeader,
} from '../components/base';
import {CandidateRow} from '../components/sandbox/CandidateRow';
import {PickSlots} from '../components/sandbox/PickSlots';
import {PinnedBand} from '../components/wishList/PinnedBand';
import {NoMatches, SearchField} from '../components/wishList/SearchField';
import {useListFromTop} from '../hooks/useListFromTop';
import type {LocalDate} from '../rules/calendar';
import {
  MAX_COMPARED,
  MIN_COMPARED,
  type OpenItem,
  type Wage,
} from '../rules/records';
import {layout, space} from '../styles';

/** Fewer than this can be seen at a glance. */
const WORTH_SEARCHING = 8;

interface SandboxPickerScreenProps {
  undecidedCount: number;
  /** The undecided items that match the query. */
  candidates: readonly OpenItem[];
  picked: readonly OpenItem[];
  query: string;
  wage?: Wage;
  today: LocalDate;
  onQuery(query: string): void;
  onPick(item: OpenItem): void;
  onUnpick(item: OpenItem): void;
  onCompare(): void;
  /** Absent when there is no comparison to go back to. */
  onCancel?(): void;
  onAdd(): void;
  onMenu(): void;
}

export function SandboxPickerScreen({
  undecidedCount,
  candidates,
  picked,
  query,
  wage,
  today,
  onQuery,
  onPick,
  onUnpick,
  onCompare,
  onCancel,
  onAdd,
  onMenu,
}: SandboxPickerScreenProps) {
  const {t} = useTranslation();
  const list = useListFromTop<OpenItem>(query);
  const bar = {
    title: t('common.sections.Sandbox'),
    onMenu,
    actions: onCancel && (
      <Button variant="band" label={t('common.cancel')} onPress={onCancel} />
    ),
  };
  if (undecidedCount < MIN_COMPARED) {
    return (
      <Screen {...bar}>
        <EmptyState
          icon="git-compare-outline"
          title={t('sandbox.empty')}
          message={t('sandbox.emptyHint')}>
          <Button
            icon="add-outline"
            label={t('common.addItem')}
            onPress={onAdd}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      list
      {...bar}
      footer={
        <Button
          icon="git-compare-outline"
          label={t('sandbox.compare')}
          disabled={picked.length < MIN_COMPARED}
          onPress={onCompare}
        />
      }>
      {(undecidedCount >= WORTH_SEARCHING || query !== '') && (
        <PinnedBand>
          <SearchField query={query} onChange={onQuery} />
        </PinnedBand>
      )}
      <LongList
        ref={list}
        testID="candidate-list"
        data={candidates}
        keyExtractor={({id}) => id}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <Hero>
              <PickSlots picked={picked} onUnpick={onUnpick} />
            </Hero>
            <View style={[layout.column, styles.entry]}>
              <SectionHeader
                title={t('sandbox.pick')}
                note={t('sandbox.picked', {
                  number: picked.length,
                  most: MAX_COMPARED,
                })}
              />
            </View>
          </>
        }
        ListEmptyComponent={NoMatches}
        renderItem={({item}) => (
          <View style={[layout.column, styles.entry]}>
            <CandidateRow
              item={item}
              wage={wage}
              today={today}
              picked={picked.includes(item)}
              onPress={() =>
                picked.includes(item) ? onUnpick(item) : onPick(item)
              }
            />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: space.lg},
  entry: {paddingTop: space.sm},
});
