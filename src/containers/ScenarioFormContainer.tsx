import {useState} from 'react';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import type {StackProps} from '../navigation/routes';
import {ScenarioFormScreen} from '../screens/ScenarioFormScreen';
import {selectCanOpen} from '../store/selectors/access';
import {
  selectCategories,
  selectGoals,
  selectProfile,
} from '../store/selectors/finances';
import {selectOpenItems} from '../store/selectors/items';
import {selectRun} from '../store/selectors/scenarioRuns';
import {newId} from '../store/newId';
import {saveRun} from '../store/thunks/scenarioRuns';
import {LockedScenario} from './LockedScenario';

export function ScenarioFormContainer({
  navigation,
  route,
}: StackProps<'ScenarioForm'>) {
  const {type, runId} = route.params;
  const dispatch = useAppDispatch();
  const canOpen = useAppSelector(state => selectCanOpen(state, type));
  // A lapse while typing loses nothing: the run is saved, and its result is what locks.
  const [admitted] = useState(canOpen);
  const [id] = useState(() => runId ?? newId());
  const run = useAppSelector(state => selectRun(state, runId));
  const profile = useAppSelector(selectProfile);
  const goals = useAppSelector(selectGoals);
  const categories = useAppSelector(selectCategories);
  const wishes = useAppSelector(selectOpenItems);

  if (!admitted && !canOpen) {
    return <LockedScenario scenario={type} runId={runId} />;
  }
  return (
    <ScenarioFormScreen
      type={type}
      run={run}
      profile={profile}
      goals={goals}
      categories={categories}
      wishes={wishes}
      onClose={navigation.goBack}
      onAddGoal={() => navigation.navigate('Budgets', {section: 'goals'})}
      onSubmit={draft => {
        dispatch(saveRun(id, draft));
        if (runId) {
          navigation.popTo('ScenarioResult', {runId});
        } else {
          navigation.replace('ScenarioResult', {runId: id});
        }
      }}
    />
  );
}
