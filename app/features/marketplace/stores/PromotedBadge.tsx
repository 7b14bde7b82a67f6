import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Badge } from '../../../ui/Badge';

export function PromotedBadge({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();

  return <Badge label={t('stores.promoted')} tone="warning" icon="lightning-bolt" style={style} />;
}
