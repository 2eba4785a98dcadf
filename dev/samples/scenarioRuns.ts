import type {Language} from '../../src/i18n';
import type {Timestamp} from '../../src/rules/calendar';
import type {ScenarioRun} from '../../src/rules/records';
import type {UserData} from '../../src/store/userData';

export function sampleScenarioRuns(
  _data: UserData,
  _now: Timestamp,
  _language: Language,
): ScenarioRun[] {
  return [];
}
