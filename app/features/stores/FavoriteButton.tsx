import type { StyleProp, ViewStyle } from 'react-native';

import type { IconButtonVariant } from '../../ui/IconButton';

interface FavoriteButtonProps {
  storeId: string;
  variant?: IconButtonVariant;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function FavoriteButton(_props: FavoriteButtonProps): null {
  return null;
}
