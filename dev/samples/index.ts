import type {Language} from '../../src/i18n';
import type {Timestamp} from '../../src/rules/calendar';
import type {UserData} from '../../src/store/userData';
import {decadeSample} from './decade';
import {demoSample, onboardedData} from './demo';
import {extremeSample} from './extreme';

/** `demo`, `extreme`, `empty` (onboarding skipped), or a number of items over ten years. */
export function sampleNamed(
  name: string,
  now: Timestamp,
  language: Language,
): UserData {
  if (/^\d+$/.test(name)) {
    return decadeSample(Number(name), now, language);
  }
  if (name === 'empty') {
    return onboardedData;
  }
  return (name === 'extreme' ? extremeSample : demoSample)(now, language);
}
