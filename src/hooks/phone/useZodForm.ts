import {
  setIn,
  useFormik,
  type FormikContextType,
  type FormikErrors,
  type FormikValues,
} from 'formik';
import type {TFunction} from 'i18next';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {getApiError} from '../../api/apiErrors';
import {useErrorMessage} from './useErrorMessage';

interface ZodFormOptions<Values, Request> {
  initialValues: Values;
  /** The generated schema of the request, so that the form and the server share each rule. */
  schema: z.ZodType<Request>;
  /** Trims the values and maps empty ones. An issue's path names the field that shows it. */
  toRequest(values: Values): unknown;
  /** A rejection becomes `submitError`, and the values stay. */
  onSubmit(request: Request): Promise<unknown>;
}

export interface ZodForm<Values> {
  /** The value for `FormikProvider`. */
  formik: FormikContextType<Values>;
  submitError: string | null;
  hasUnsavedChanges: boolean;
  submit(): void;
}

export function useZodForm<Values extends FormikValues, Request>({
  initialValues,
  schema,
  toRequest,
  onSubmit,
}: ZodFormOptions<Values, Request>): ZodForm<Values> {
  const {t} = useTranslation('host');
  const getErrorMessage = useErrorMessage();
  const [submitError, setSubmitError] = useState<string | null>(null);
  // `isSubmitting` changes only at the next render, which is too late for a double tap.
  const isSubmittingRef = useRef(false);

  const formik = useFormik<Values>({
    initialValues,
    validate(values) {
      const issues =
        schema.safeParse(toRequest(values), {reportInput: true}).error
          ?.issues ?? [];
      return issues.reduceRight<FormikErrors<Values>>(
        (errors, issue) =>
          setIn(errors, issue.path.join('.'), describeIssue(issue, t)),
        {},
      );
    },
    async onSubmit(values, {setFieldError}) {
      setSubmitError(null);
      try {
        await onSubmit(schema.parse(toRequest(values)));
      } catch (error) {
        setSubmitError(getErrorMessage(error));
        for (const field of Object.keys(getApiError(error)?.fields ?? {})) {
          setFieldError(field, t('validation.invalid'));
        }
      }
    },
  });

  return {
    formik,
    submitError,
    hasUnsavedChanges: formik.dirty && !formik.isSubmitting,
    submit() {
      if (!isSubmittingRef.current) {
        isSubmittingRef.current = true;
        void formik.submitForm().finally(() => {
          isSubmittingRef.current = false;
        });
      }
    },
  };
}

function describeIssue(issue: z.core.$ZodIssue, t: TFunction<'host'>): string {
  if (issue.code === 'custom') {
    return issue.message;
  }
  if (issue.path.at(-1) === 'adminPin') {
    return t('validation.adminPin');
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return t('validation.email');
  }
  if (!issue.input) {
    return t('validation.required');
  }
  switch (issue.code) {
    case 'too_big':
      return t('validation.tooLong', {maximum: issue.maximum});
    case 'too_small':
      return t('validation.tooShort', {minimum: issue.minimum});
    default:
      return t('validation.invalid');
  }
}
