import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  Hero,
  LongList,
  Screen,
  SectionHeader,
  Stack,
  Text,
} from '../components/base';
import {SavedRunCard} from '../components/scenarios/SavedRunCard';
import {ScenarioCard} from '../components/scenarios/ScenarioCard';
import {
  SCENARIO_TYPES,
  type ScenarioRun,
  type ScenarioType,
} from '../rules/records';
import {layout, space, TOUCH_TARGET} from '../styles';

interface ScenariosScreenProps {
  runs: readonly ScenarioRun[];
  locked: readonly ScenarioType[];
  onStart(type: ScenarioType): void;
  onOpenRun(run: ScenarioRun): void;
  onMenu(): void;
}

export function ScenariosScreen({
  runs,
  locked,
  onStart,
  onOpenRun,
  onMenu,
}: ScenariosScreenProps) {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const header = (
    <>
      <Hero>
        <Text variant="small" color="onBand" style={styles.tagline}>
          {t('scenarios.tagline')}
        </Text>
      </Hero>
      <Stack gap="md" style={[layout.column, styles.scenarios]}>
        {SCENARIO_TYPES.map(type => (
          <ScenarioCard
            key={type}
            type={type}
            locked={locked.includes(type)}
            onPress={() => onStart(type)}
          />
        ))}
        <SectionHeader
          title={t('scenarios.saved')}
          count={runs.length || undefined}
        />
        {runs.length === 0 && (
          <Text variant="small" color="secondary" style={styles.empty}>
            {t('scenarios.noneSaved')}
          </Text>
        )}
      </Stack>
    </>
  );
  return (
    <Screen list title={t('common.sections.Scenarios')} onMenu={onMenu}>
      <LongList
        testID="scenario-list"
        data={runs}
        keyExtractor={run => run.id}
        contentContainerStyle={{paddingBottom: bottom + space.xl}}
        ListHeaderComponent={header}
        renderItem={({item: run}) => (
          <View style={[layout.column, styles.run]}>
            <SavedRunCard
              run={run}
              locked={locked.includes(run.type)}
              onPress={() => onOpenRun(run)}
            />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tagline: {paddingLeft: TOUCH_TARGET - space.xs},
  scenarios: {paddingTop: space.lg},
  empty: {paddingHorizontal: space.xs},
  run: {paddingTop: space.md},
});
