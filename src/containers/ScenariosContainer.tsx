import {shallowEqual} from 'react-redux';
import {useAppSelector} from '../hooks/useStore';
import type {SectionProps} from '../navigation/routes';
import {SCENARIO_TYPES} from '../rules/records';
import {ScenariosScreen} from '../screens/ScenariosScreen';
import {selectCanOpen} from '../store/selectors/access';
import {selectRunsNewestFirst} from '../store/selectors/scenarioRuns';

export function ScenariosContainer({navigation}: SectionProps<'Scenarios'>) {
  const runs = useAppSelector(selectRunsNewestFirst);
  const locked = useAppSelector(
    state => SCENARIO_TYPES.filter(type => !selectCanOpen(state, type)),
    shallowEqual,
  );
  return (
    <ScenariosScreen
      runs={runs}
      locked={locked}
      onMenu={navigation.openDrawer}
      onStart={type =>
        locked.includes(type)
          ? navigation.navigate('Paywall', {scenario: type})
          : navigation.navigate('ScenarioForm', {type})
      }
      onOpenRun={({type, id}) =>
        locked.includes(type)
          ? navigation.navigate('Paywall', {scenario: type, runId: id})
          : navigation.navigate('ScenarioResult', {runId: id})
      }
    />
  );
}
