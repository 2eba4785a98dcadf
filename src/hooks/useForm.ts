import {weakMapMemoize} from '@reduxjs/toolkit';
import {
  getIn,
  setIn,
  useFormik,
  type FormikErrors,
  type FormikValues,
} from 'formik';
import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import type * as z from 'zod';
import {i18nFor, type Language} from '../i18n';
import {check} from '../rules/check';
import {createFieldRules, type FieldRules} from '../utils/fieldRules';
import type {Format} from '../utils/format';
import {useFormat} from './useFormat';

interface FormOptions<Values, Output> {
  /** Keep its identity stable: a module-level function, or one from useCallback. */
  schema: (rules: FieldRules) => z.ZodType<Output>;
  initialValues: Values;
  onSubmit(output: Output): unknown;
}

type Path<Values> =
  (keyof Values & string) | `${keyof Values & string}.${string}`;

const buildParser = weakMapMemoize(
  <Output>(
    schema: (rules: FieldRules) => z.ZodType<Output>,
    language: Language,
    format: Format,
  ) => schema(createFieldRules(i18nFor(language).t, format)),
);

/** Formik holds what was typed; the zod schema turns it into values or messages. */
export function useForm<Values extends FormikValues, Output>({
  schema,
  initialValues,
  onSubmit,
}: FormOptions<Values, Output>) {
  const {i18n} = useTranslation();
  const format = useFormat();
  const parser = buildParser(schema, i18n.language as Language, format);
  const inputs = useRef(new Map<string, TextInput | null>()).current;

  const formik = useFormik<Values>({
    initialValues,
    // Errors are derived below, which saves a second render on each keystroke.
    validateOnChange: false,
    validateOnBlur: false,
    async onSubmit(values) {
      const submitted = check(parser, values);
      if (submitted.success) {
        await onSubmit(submitted.data);
      } else {
        submitted.error.issues
          .map(({path}) => inputs.get(path.join('.')))
          .find(Boolean)
          ?.focus();
      }
    },
  });

  const {values, touched, submitCount, setFieldValue, setFieldTouched} = formik;
  const {output, errors} = useMemo(() => {
    const {data, error} = check(parser, values);
    return {
      output: data,
      errors: (error?.issues ?? []).reduceRight<FormikErrors<Values>>(
        (all, {path, message}) => setIn(all, path.join('.'), message),
        {},
      ),
    };
  }, [parser, values]);

  function errorAt(path: Path<Values>): string | undefined {
    // Passing through an empty field is no mistake until the form is sent.
    const shown =
      submitCount > 0 || (getIn(touched, path) && getIn(values, path) !== '');
    const error: unknown = getIn(errors, path);
    return shown && typeof error === 'string' ? error : undefined;
  }

  return {
    values,
    /** The parsed values, while all of them are valid. */
    output,
    dirty: formik.dirty,
    submitting: formik.isSubmitting,
    errorAt,
    set<Key extends keyof Values & string>(key: Key, value: Values[Key]) {
      setFieldValue(key, value);
    },
    setValues: formik.setValues,
    reset: () => formik.resetForm(),
    focus: (path: Path<Values>) => inputs.get(path)?.focus(),
    submit() {
      if (!formik.isSubmitting) {
        formik.submitForm();
      }
    },
    /** The props that tie a TextField or MoneyField to a value. */
    field: (path: Path<Values>) => ({
      value: getIn(values, path) as string,
      error: errorAt(path),
      ref(input: TextInput | null) {
        inputs.set(path, input);
      },
      onChangeText(text: string) {
        setFieldValue(path, text);
      },
      onBlur() {
        setFieldTouched(path);
      },
    }),
  };
}

export type Form<Values extends FormikValues, Output = unknown> = ReturnType<
  typeof useForm<Values, Output>
>;
