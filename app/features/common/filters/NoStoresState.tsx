import type { ReactElement } from 'react';

import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/states/EmptyState';
import { useNoStoresContent } from './useNoStoresContent';

interface NoStoresStateProps {
  /** Replaces the default title. */
  title?: string;
  /** Precedes the default message. */
  hint?: string;
  isCompact?: boolean;
  /** For a list that applies the radius and no other filter. */
  ignoresFilters?: boolean;
}

export function NoStoresState({ title, hint, isCompact, ignoresFilters }: NoStoresStateProps): ReactElement {
  const { title: defaultTitle, message, mainAction, secondaryAction } = useNoStoresContent({ ignoresFilters });

  return (
    <EmptyState
      illustration="map"
      title={title ?? defaultTitle}
      message={hint ? `${hint} ${message}` : message}
      isCompact={isCompact}
    >
      <Button {...mainAction} />
      {secondaryAction && <Button label={secondaryAction.label} variant="text" onPress={secondaryAction.onPress} />}
    </EmptyState>
  );
}
