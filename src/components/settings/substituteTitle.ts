import type {TFunction} from 'i18next';
import type {Substitute} from '../../rules/records';

export const substituteTitle = (
  substitute: Substitute,
  t: TFunction,
): string =>
  'preset' in substitute
    ? t(`substitutes.presets.${substitute.preset}`)
    : substitute.name;
