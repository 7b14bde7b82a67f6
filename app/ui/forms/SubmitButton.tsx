import type { ReactElement } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Button } from '../Button';
import { FormErrorNotice } from './FormErrorNotice';

interface SubmitButtonProps<Values extends FieldValues> {
  control: Control<Values>;
  label: string;
  onPress: () => void;
}

/** A form's button, below the reason for which its last submit failed. */
export function SubmitButton<Values extends FieldValues>({
  control,
  label,
  onPress,
}: SubmitButtonProps<Values>): ReactElement {
  const { isSubmitting } = useFormState({ control });

  return (
    <>
      <FormErrorNotice control={control} />
      <Button label={label} isLoading={isSubmitting} onPress={onPress} />
    </>
  );
}
