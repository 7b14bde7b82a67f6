import { type ReactElement, useState } from 'react';

import { OfferNotificationsPrompt } from '../../common/notifications/OfferNotificationsPrompt';
import { useCurrentUser } from '../../common/session/useCurrentUser';
import { useHasAddedFirstFavorite } from './useFavorite';

/** Offers notifications over whichever screen the member added their first favourite on. */
export function FirstFavoritePrompt(): ReactElement | null {
  const user = useCurrentUser();
  const hasAddedFirstFavorite = useHasAddedFirstFavorite();
  const [answeredUserId, setAnsweredUserId] = useState<string>();

  if (!user || !hasAddedFirstFavorite || user.id === answeredUserId) {
    return null;
  }
  return <OfferNotificationsPrompt onClose={() => setAnsweredUserId(user.id)} />;
}
