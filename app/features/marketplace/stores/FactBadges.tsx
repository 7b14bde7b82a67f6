import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../services/api/apiTypes';
import { Badge } from '../../../ui/Badge';
import { ATTRIBUTE_ICONS, type StoreAttribute } from '../../common/categories/storeAttributes';

interface HalalBadgeProps {
  store: Pick<Schemas['StoreSummary'], 'halal' | 'halalSource'>;
  isCompact?: boolean;
}

/** Renders nothing for an unknown status. The check mark means that the owner stated it. */
export function HalalBadge({ store: { halal, halalSource }, isCompact = false }: HalalBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  if (halal === null) {
    return null;
  }

  return (
    <Badge
      label={t(`stores.halal.${halal}`)}
      tone={halal === 'no' ? 'neutral' : 'success'}
      icon={halal !== 'no' && halalSource === 'owner' ? 'check' : undefined}
      isLarge={!isCompact}
    />
  );
}

interface AttributeBadgeProps {
  attribute: StoreAttribute;
  isCompact?: boolean;
}

export function AttributeBadge({ attribute, isCompact = false }: AttributeBadgeProps): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`stores.attributes.${attribute}`)} icon={ATTRIBUTE_ICONS[attribute]} isLarge={!isCompact} />;
}
