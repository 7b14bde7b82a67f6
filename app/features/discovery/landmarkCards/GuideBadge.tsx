import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Badge } from '../../../ui/Badge';

export function GuideBadge({ isArabic, style }: { isArabic: boolean; style: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();

  return (
    <Badge
      label={t(isArabic ? 'landmarks.arabicGuide' : 'landmarks.otherGuide')}
      icon="book-open-page-variant-outline"
      tone="landmark"
      style={style}
    />
  );
}
