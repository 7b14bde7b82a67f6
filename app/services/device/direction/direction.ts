import type { ReactNode } from 'react';

/** A view that fills its parent and sets the layout direction of its descendants. */
export interface DirectionContainerProps {
  direction: 'rtl' | 'ltr';
  children: ReactNode;
}
