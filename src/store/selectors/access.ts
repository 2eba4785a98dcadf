import {canOpenScenario, hasPro} from '../../rules/access';
import type {ScenarioType} from '../../rules/records';
import type {RootState} from '../types';

export const selectCanOpen = (state: RootState, type: ScenarioType) =>
  canOpenScenario(type, state.entitlements);

export const selectHasPro = (state: RootState) => hasPro(state.entitlements);
