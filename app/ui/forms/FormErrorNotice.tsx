import type { ReactElement } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Notice } from '../Notice';

/** Says why the last submit failed. It belongs beside the submit button, which may be far from the invalid field. */
export function FormErrorNotice<Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}): ReactElement | null {
  const message = useFormState({ control }).errors.root?.message;

  return message ? <Notice tone="error" message={message} /> : null;
}
