import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {check} from '../rules/check';
import {CURRENCIES, type Currency} from '../rules/currencies';
import {LAST_PAYDAY, MAX_HOURS_PER_MONTH} from '../rules/limits';
import {decimal} from '../rules/money';
import {parseAmount} from '../rules/parseAmount';
import {
  defaultProfile,
  isDefaultThreshold,
  type ProfileDraft,
} from '../rules/profile';
import {profileSchema, type Profile} from '../rules/records';
import {selectProfile} from '../store/selectors/finances';
import {selectLanguage} from '../store/selectors/session';
import {createFieldRules, type FieldRules} from '../utils/fieldRules';
import {createFormat, type Format} from '../utils/format';
import {useForm} from './useForm';
import {useAppSelector} from './useStore';

function paySchema({optional, money, whole}: FieldRules, currency: Currency) {
  return z.object({
    incomeMode: profileSchema.shape.incomeMode,
    income: optional(money({allow: 'zero', currency})),
    hoursPerMonth: optional(whole(1, MAX_HOURS_PER_MONTH)),
  });
}

function draftSchema(rules: FieldRules, currency: Currency) {
  const {optional, money, whole, percent} = rules;
  const amount = optional(money({allow: 'zero', currency}));
  return paySchema(rules, currency)
    .extend({
      balance: optional(money({allow: 'negative', currency})),
      fixedMonthlyOut: amount,
      payday: optional(whole(1, LAST_PAYDAY)),
      everydaySpending: amount,
      annualReturn: optional(percent()),
      largeThreshold: optional(money({currency})),
    })
    .transform((fields): ProfileDraft => ({...fields, currency}));
}

const typedValues = (profile: Profile, format: Format) => ({
  incomeMode: profile.incomeMode,
  income: format.typed(profile.income),
  otherModeIncome: '',
  hoursPerMonth: String(profile.hoursPerMonth ?? ''),
  balance: format.typed(profile.balance?.amount),
  fixedMonthlyOut: format.typed(profile.fixedMonthlyOut),
  payday: String(profile.payday ?? ''),
  everydaySpending: format.typed(profile.everydaySpending),
  annualReturn: format.plain(decimal(profile.annualReturn).times(100)),
  largeThreshold: format.typed(profile.largeThreshold),
});

/** The profile as it is being typed, for onboarding and for Settings. */
export function useProfileForm(onSubmit: (draft: ProfileDraft) => unknown) {
  const {t} = useTranslation();
  const saved = useAppSelector(selectProfile);
  const language = useAppSelector(selectLanguage);
  const region = useAppSelector(state => state.session.region);
  const [currency, setCurrency] = useState(saved.currency);
  const format = useMemo(
    () => createFormat(currency, language, region),
    [currency, language, region],
  );
  const form = useForm({
    schema: useCallback(
      (rules: FieldRules) => draftSchema(rules, currency),
      [currency],
    ),
    initialValues: typedValues(saved, format),
    onSubmit,
  });
  const {values} = form;
  const payParser = useMemo(
    () => paySchema(createFieldRules(t, format), currency),
    [t, format, currency],
  );

  return {
    ...form,
    saved,
    /** Read on its own, so that a mistake further down does not hide it. */
    pay: check(payParser, values).data,
    /** In the currency being chosen. */
    format,
    /** What the return and the threshold fall back to when left blank. */
    defaults: typedValues(defaultProfile(currency), format),
    dirty: form.dirty || currency !== saved.currency,
    chooseCurrency(next: Currency) {
      if (
        isDefaultThreshold(saved.largeThreshold, saved.currency) &&
        isDefaultThreshold(parseAmount(values.largeThreshold).amount, currency)
      ) {
        form.set(
          'largeThreshold',
          format.typed(CURRENCIES[next].largeThreshold),
        );
      }
      setCurrency(next);
    },
    // Each mode keeps its own figure, so that a salary never turns into an hourly rate.
    chooseIncomeMode(incomeMode: Profile['incomeMode']) {
      if (incomeMode !== values.incomeMode) {
        form.setValues({
          ...values,
          incomeMode,
          income: values.otherModeIncome,
          otherModeIncome: values.income,
        });
      }
    },
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
