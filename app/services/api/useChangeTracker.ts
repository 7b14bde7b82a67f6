import { useRef } from 'react';

type SaveChanges<Body> = <Result>(
  body: Body,
  sendRequest: (changes: Partial<Body>) => Promise<Result>,
) => Promise<Result>;

/**
 * Returns the function that passes `sendRequest` only the fields of `body` that were edited since the last save, so that
 * a stale form does not undo another device's changes. `linkedNames` are sent together if any of them was edited.
 */
export function useChangeTracker<Body extends object>(
  initialBody: Body,
  linkedNames: (keyof Body)[],
): SaveChanges<Body> {
  const savedBodyRef = useRef<Partial<Body>>({ ...initialBody });

  return async function saveChanges(body, sendRequest) {
    const editedNames = (Object.keys(body) as (keyof Body)[]).filter(
      name => JSON.stringify(body[name]) !== JSON.stringify(savedBodyRef.current[name]),
    );
    const hasLinkedEdit = linkedNames.some(name => editedNames.includes(name));

    const changes: Partial<Body> = {};
    for (const name of hasLinkedEdit ? [...editedNames, ...linkedNames] : editedNames) {
      changes[name] = body[name];
      // After a lost response the stored value is unknown, so the field is sent again even if the edit is reverted.
      delete savedBodyRef.current[name];
    }

    const result = await sendRequest(changes);
    savedBodyRef.current = { ...body };
    return result;
  };
}
