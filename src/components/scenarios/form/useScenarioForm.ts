import type {TFunction} from 'i18next';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import {useForm} from '../../../hooks/useForm';
import {useLeaveGuard} from '../../../hooks/useLeaveGuard';
import type {
  Category,
  Goal,
  OpenItem,
  Profile,
  RunOf,
  ScenarioDraft,
  ScenarioType,
} from '../../../rules/records';
import type {FieldRules} from '../../../utils/fieldRules';

export interface ScenarioFormProps<Type extends ScenarioType> {
  /** The saved run being edited. */
  run?: RunOf<Type>;
  profile: Profile;
  goals: readonly Goal[];
  categories: readonly Category[];
  wishes: readonly OpenItem[];
  onSubmit(draft: ScenarioDraft): void;
  onAddGoal(): void;
  onClose(): void;
}

export type DraftSchema = (
  rules: FieldRules,
  t: TFunction,
) => z.ZodType<ScenarioDraft>;

export function useScenarioForm<Values extends {name: string}>(
  schema: DraftSchema,
  initialValues: Values,
  onSubmit: (draft: ScenarioDraft) => void,
) {
  const {t} = useTranslation();
  const form = useForm({
    schema: useCallback((rules: FieldRules) => schema(rules, t), [schema, t]),
    initialValues,
    onSubmit(draft) {
      release();
      onSubmit(draft);
    },
  });
  const release = useLeaveGuard(form.dirty);
  return form;
}
