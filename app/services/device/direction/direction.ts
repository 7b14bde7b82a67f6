import type { ReactNode } from 'react';

/** A view that fills its parent and sets the layout direction of its descendants. */
export interface DirectionContainerProps {
  direction: 'rtl' | 'ltr';
  /** Takes the height of its children instead of filling its parent. */
  isInline?: boolean;
  children: ReactNode;
}
