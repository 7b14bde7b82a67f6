import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton, type IconButtonVariant } from '../../../ui/IconButton';
import { useRequireMember } from '../../common/session/useRequireMember';
import { type FavoriteStore, useFavorite } from './useFavorite';

interface FavoriteButtonProps {
  store: FavoriteStore;
  variant?: IconButtonVariant;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function FavoriteButton({ store, ...buttonProps }: FavoriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const requireMember = useRequireMember();
  const { isFavorite, setIsFavorite } = useFavorite(store);

  // The new value is fixed at the tap, so a visitor's tap adds the store even if their account already has it.
  function toggleFavorite(): void {
    requireMember(t('favorites.signInReason'), () => setIsFavorite(!isFavorite));
  }

  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      color={isFavorite ? 'primary' : 'text'}
      label={t(isFavorite ? 'favorites.remove' : 'favorites.add')}
      onPress={toggleFavorite}
      {...buttonProps}
    />
  );
}
