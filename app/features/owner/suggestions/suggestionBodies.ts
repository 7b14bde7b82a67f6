import { ApiError } from '../../../services/api/apiError';
import type { RequestBody } from '../../../services/api/apiTypes';
import { toApiHours } from '../storeForm/hours/formHours';
import type { StoreFormValues } from '../storeForm/storeFormValues';

type Edit = RequestBody<'suggestEdit'>;

/** The store form's fields allow these to be unset, as a draft does. */
export function listMissingFields(values: StoreFormValues): ('category' | 'position')[] {
  return (['category', 'position'] as const).filter(name => values[name] === null);
}

export function toNewStoreBody(values: StoreFormValues): RequestBody<'suggestNewStore'> {
  const { name, category, address, position, phone, hours } = values;
  if (category === null || position === null) {
    const fieldErrors = listMissingFields(values).map(path => ({ path, code: 'required' as const }));
    throw new ApiError('validation_failed', 'category and position are required', fieldErrors);
  }
  return { name, category, address, ...position, phone, hours: toApiHours(hours) };
}

function toEdits({ phone, hours, address, position }: StoreFormValues): Edit[] {
  const positionEdits: Edit[] = position ? [{ kind: 'position', address, lat: position.lat, lng: position.lng }] : [];
  return [{ kind: 'phone', phone }, { kind: 'hours', hours: toApiHours(hours) }, ...positionEdits];
}

/** Each edit is a suggestion of its own, so that the owner can accept one and reject another. */
export function listChangedEdits(initialValues: StoreFormValues, values: StoreFormValues): Edit[] {
  const initialEdits = toEdits(initialValues).map(edit => JSON.stringify(edit));
  return toEdits(values).filter(edit => !initialEdits.includes(JSON.stringify(edit)));
}
