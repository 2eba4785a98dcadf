import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  IconButton,
  LongList,
  Notice,
  Screen,
  SectionHeader,
  Stack,
} from '../components/base';
import {
  ComparisonTable,
  type ComparisonTableProps,
} from '../components/sandbox/ComparisonTable';
import {
  CurvesCard,
  type CurvesCardProps,
} from '../components/sandbox/CurvesCard';
import {NextStep} from '../components/sandbox/NextStep';
import {SavedComparison} from '../components/sandbox/SavedComparison';
import {useListFromTop} from '../hooks/useListFromTop';
import {isOpen, type SandboxSet} from '../rules/records';
import {layout, space} from '../styles';

interface ComparisonScreenProps
  extends ComparisonTableProps, Omit<CurvesCardProps, 'items'> {
  others: readonly SandboxSet[];
  hasBudgetsOrGoals: boolean;
  onGiveUpOthers(): void;
  onChangeItems(): void;
  onNew(): void;
  onOpen(set: SandboxSet): void;
  onDelete(set: SandboxSet): void;
  onBudgets(): void;
  onMenu(): void;
}

export function ComparisonScreen({
  comparison,
  metrics,
  curves,
  others,
  hasBudgetsOrGoals,
  today,
  onOpenItem,
  onChoose,
  onGiveUpOthers,
  onChangeItems,
  onNew,
  onOpen,
  onDelete,
  onUpdateBalance,
  onProfile,
  onBudgets,
  onMenu,
}: ComparisonScreenProps) {
  const {t} = useTranslation();
  const {set, items} = comparison;
  const list = useListFromTop<SandboxSet>(set.id);
  return (
    <Screen
      list
      title={t('common.sections.Sandbox')}
      onMenu={onMenu}
      actions={
        <>
          {items.some(isOpen) && (
            <IconButton
              icon="create-outline"
              size={22}
              label={t('sandbox.change')}
              onPress={onChangeItems}
            />
          )}
          <IconButton
            icon="add-outline"
            label={t('sandbox.new')}
            onPress={onNew}
          />
        </>
      }
      footer={
        <NextStep
          comparison={comparison}
          onGiveUpOthers={onGiveUpOthers}
          onOpenItem={onOpenItem}
        />
      }>
      <LongList
        ref={list}
        testID="comparison-list"
        data={others}
        keyExtractor={({id}) => id}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Stack gap="md" style={layout.column}>
            <ComparisonTable
              comparison={comparison}
              metrics={metrics}
              today={today}
              onOpenItem={onOpenItem}
              onChoose={onChoose}
            />
            <CurvesCard
              items={items}
              curves={curves}
              onUpdateBalance={onUpdateBalance}
              onProfile={onProfile}
            />
            {!hasBudgetsOrGoals && (
              <Notice
                icon="pie-chart-outline"
                tint="grey"
                message={t('sandbox.planPrompt')}
                onPress={onBudgets}
              />
            )}
            <Button
              variant="dangerLink"
              icon="trash-outline"
              label={t('sandbox.delete')}
              onPress={() => onDelete(set)}
            />
            {others.length > 0 && (
              <SectionHeader
                title={t('sandbox.others')}
                count={others.length}
              />
            )}
          </Stack>
        }
        renderItem={({item}) => (
          <View style={[layout.column, styles.saved]}>
            <SavedComparison
              set={item}
              today={today}
              onOpen={onOpen}
              onDelete={onDelete}
            />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingVertical: space.lg},
  saved: {paddingTop: space.sm},
});
