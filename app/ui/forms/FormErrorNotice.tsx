import type { ReactElement } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Notice } from '../Notice';

/** Says why the last submit failed. It belongs beside the submit button, which may be far from the invalid field. */
export function FormErrorNotice<Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}): ReactElement | null {
  const { errors, defaultValues = {} } = useFormState({ control });
  const message = errors.root?.message;
  const fieldNames = Object.keys(defaultValues);
  // The only field of a form is directly above the notice, which would repeat its error.
  const isShownAtOnlyField = fieldNames.length === 1 && fieldNames.every(name => errors[name]?.message);

  return message && !isShownAtOnlyField ? <Notice tone="error" message={message} /> : null;
}
