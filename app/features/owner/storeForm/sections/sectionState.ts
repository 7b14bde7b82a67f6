import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';

import type { StoreFormValues } from '../storeFormValues';
import type { GetFieldRef } from '../useScrollToFirstError';

export interface SectionProps {
  form: UseFormReturn<StoreFormValues>;
  getFieldRef: GetFieldRef;
}

function hasContent(value: unknown): boolean {
  return typeof value === 'object' && value !== null ? Object.values(value).some(hasContent) : Boolean(value);
}

/** The props of an OptionalSection that holds the named fields. */
export function useSectionState(
  { control }: UseFormReturn<StoreFormValues>,
  names: (keyof StoreFormValues)[],
): { hasValues: boolean; needsAttention: boolean } {
  const hasValues = useWatch({ control, compute: values => names.some(name => hasContent(values[name])) });
  const { errors } = useFormState({ control });
  return { hasValues, needsAttention: names.some(name => errors[name] !== undefined) };
}
