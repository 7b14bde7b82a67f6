import type { ReactElement } from 'react';
import { useTranslate } from 'react-admin';

import { DecisionButton, ReasonInput } from './DecisionDialog.tsx';
import { ModerationButton } from './ModerationButton.tsx';

const HIDE_LABEL_KEYS = {
  stores: 'moderation.hideStore',
  items: 'moderation.hideItem',
  offers: 'moderation.hideOffer',
  ratings: 'moderation.hideRating',
  replies: 'moderation.hideReply',
};

interface HidingTarget {
  resource: keyof typeof HIDE_LABEL_KEYS;
  id: string;
  /** Tells the administrator in the dialog what is about to be hidden. */
  description: string | null;
}

export function VisibilityButton({
  resource,
  id,
  description,
  isHidden,
}: HidingTarget & { isHidden: boolean }): ReactElement {
  const translate = useTranslate();
  if (!isHidden) {
    return (
      <DecisionButton
        request={{ resource, id, action: 'hide' }}
        labelKey={HIDE_LABEL_KEYS[resource]}
        description={description}
        color="error"
      >
        <ReasonInput />
      </DecisionButton>
    );
  }
  return (
    <ModerationButton resource={resource} id={id} action="restore" variant="outlined" color="success">
      {translate(resource === 'replies' ? 'moderation.restoreReply' : 'moderation.restore')}
    </ModerationButton>
  );
}
