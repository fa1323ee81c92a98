import {useField} from 'formik';
import type {ReactElement} from 'react';
import {DateTimeField} from './DateTimeField';

interface FormDateTimeFieldProps {
  /** The formik field. */
  name: string;
  label: string;
  mode: 'date' | 'time';
}

export function FormDateTimeField({
  name,
  ...fieldProps
}: FormDateTimeFieldProps): ReactElement {
  const [{value}, {error}, {setValue}] = useField<string>(name);
  return (
    <DateTimeField
      {...fieldProps}
      value={value}
      error={error}
      onChange={setValue}
    />
  );
}
