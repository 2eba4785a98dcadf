import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../hooks/useOverlays';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import type {StackProps} from '../navigation/routes';
import type {ScenarioRun} from '../rules/records';
import {
  MissingRunScreen,
  ScenarioResultScreen,
} from '../screens/ScenarioResultScreen';
import {selectCanOpen} from '../store/selectors/access';
import {selectWage} from '../store/selectors/finances';
import {selectPendingTotal, selectRun} from '../store/selectors/scenarioRuns';
import {runDeleted, runSaved} from '../store/slices/scenarioRuns';
import {applyBonus} from '../store/thunks/scenarioRuns';
import {LockedScenario} from './LockedScenario';

export function ScenarioResultContainer({
  navigation,
  route,
}: StackProps<'ScenarioResult'>) {
  const {runId} = route.params;
  const {t} = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  // A deleted run stays drawn while its screen slides away.
  const [leaving, setLeaving] = useState<ScenarioRun>();
  const run = useAppSelector(state => selectRun(state, runId)) ?? leaving;
  const canOpen = useAppSelector(
    state => run && selectCanOpen(state, run.type),
  );
  const pendingTotal = useAppSelector(state =>
    selectPendingTotal(state, runId),
  );
  const wage = useAppSelector(selectWage);

  if (!run) {
    return <MissingRunScreen onBack={navigation.goBack} />;
  }
  if (!canOpen) {
    return <LockedScenario scenario={run.type} runId={runId} />;
  }
  const offerUndo = (message: string, onPress: () => void) =>
    toast({message, action: {label: t('common.undo'), onPress}});
  return (
    <ScenarioResultScreen
      run={run}
      pendingTotal={pendingTotal}
      onBack={navigation.goBack}
      onEdit={() =>
        navigation.navigate('ScenarioForm', {type: run.type, runId})
      }
      onSetUpProfile={wage ? undefined : () => navigation.navigate('Profile')}
      onDelete={() => {
        setLeaving(run);
        navigation.goBack();
        dispatch(runDeleted(runId));
        offerUndo(t('scenarios.deleted'), () => dispatch(runSaved(run)));
      }}
      onApply={() => {
        const undo = dispatch(applyBonus(runId));
        if (undo) {
          offerUndo(t('scenarios.bonus.appliedToast'), undo);
        }
      }}
    />
  );
}
