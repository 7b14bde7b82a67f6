import { type RefCallback, type RefObject, useEffect, useRef } from 'react';
import { type FieldPath, type UseFormReturn, useFormState } from 'react-hook-form';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { LINK_FIELDS } from '../../marketplace/stores/linkFields';
import { WEEKDAYS } from '../../marketplace/stores/openingHours';
import type { StoreFormValues } from './storeFormValues';

type FieldName = FieldPath<StoreFormValues>;

/** Returns the `ref` of the view around the named field. */
export type GetFieldRef = (name: FieldName) => RefCallback<View>;

const FIELD_ORDER: FieldName[] = [
  'photos',
  'name',
  'category',
  'address',
  'position',
  'phone',
  'whatsapp',
  ...LINK_FIELDS.map(({ name }) => name),
  'specialty',
  'description',
  ...WEEKDAYS.map(weekday => `hours.${weekday}` as const),
];

interface ScrollRefs {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** For the view that holds every field. */
  contentRef: RefObject<View | null>;
  getFieldRef: GetFieldRef;
}

/** Scrolls to the topmost invalid field after each submit. */
export function useScrollToFirstError({
  control,
  getFieldState,
  getValues,
}: UseFormReturn<StoreFormValues>): ScrollRefs {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const fieldViewsRef = useRef(new Map<FieldName, View | null>());
  const { submitCount } = useFormState({ control });

  useEffect(() => {
    const rangeNames = getValues('specialHours').map((_, index) => `specialHours.${index}` as const);
    const invalidName = [...FIELD_ORDER, ...rangeNames].find(name => getFieldState(name).invalid);
    if (invalidName && contentRef.current) {
      fieldViewsRef.current
        .get(invalidName)
        ?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
    }
  }, [getFieldState, getValues, submitCount]);

  return {
    scrollRef,
    contentRef,
    getFieldRef: name => view => {
      fieldViewsRef.current.set(name, view);
    },
  };
}
