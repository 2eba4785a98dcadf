import {useMemo, useState} from 'react';
import * as z from 'zod';
import type {WhatIf} from '../rules/cost/whatIf';
import {MAX_PRICE} from '../rules/limits';
import type {FieldRules} from '../utils/fieldRules';
import {useForm} from './useForm';

export const QUESTIONS = ['price', 'day', 'instalments', 'uses'] as const;

const priceSchema = (rules: FieldRules) =>
  z.object({price: rules.money({max: MAX_PRICE})});
const instalmentsSchema = (rules: FieldRules) =>
  z.object({
    amount: rules.money({max: MAX_PRICE}),
    months: rules.whole(2, 120),
  });
const usesSchema = (rules: FieldRules) =>
  z.object({uses: rules.whole(1, 100_000)});

// The answers follow each keystroke, so these forms are never sent.
const onSubmit = () => {};

/** What the user is trying out on an item. Each question stands alone, so a slip in one leaves the others. */
export function useWhatIf() {
  const [question, setQuestion] = useState<(typeof QUESTIONS)[number]>();
  const [daysFromNow, setDaysFromNow] = useState(0);
  const price = useForm({
    schema: priceSchema,
    initialValues: {price: ''},
    onSubmit,
  });
  const instalments = useForm({
    schema: instalmentsSchema,
    initialValues: {amount: '', months: ''},
    onSubmit,
  });
  const uses = useForm({
    schema: usesSchema,
    initialValues: {uses: ''},
    onSubmit,
  });

  const plan = useMemo<WhatIf>(
    () => ({
      ...price.output,
      ...uses.output,
      daysFromNow,
      instalments: instalments.output,
    }),
    [price.output, uses.output, daysFromNow, instalments.output],
  );

  return {
    plan,
    /** Absent while the panel is closed. */
    question,
    ask: setQuestion,
    price,
    instalments,
    uses,
    moveTo(day: number) {
      setQuestion('day');
      setDaysFromNow(day);
    },
    close() {
      setQuestion(undefined);
      setDaysFromNow(0);
      price.set('price', '');
      instalments.setValues({amount: '', months: ''});
      uses.set('uses', '');
    },
  };
}

export type WhatIfState = ReturnType<typeof useWhatIf>;
