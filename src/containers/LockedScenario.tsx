import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {Screen} from '../components/base';
import type {StackNavigation} from '../navigation/routes';
import type {ScenarioType} from '../rules/records';

/** Stands where a locked scenario's screen would, and hands its place to the paywall. */
export function LockedScenario({
  scenario,
  runId,
}: {
  scenario: ScenarioType;
  runId?: string;
}) {
  const navigation = useNavigation<StackNavigation>();
  useFocusEffect(
    useCallback(() => {
      navigation.replace('Paywall', {scenario, runId});
    }, [navigation, scenario, runId]),
  );
  return <Screen onBack={navigation.goBack}>{null}</Screen>;
}
