import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../ui/Text';

/** `name` is empty once the account of the store's owner is deleted. */
export function ClaimStoreName({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <Text variant="caption" color="textSecondary" numberOfLines={1}>
      {name || t('claims.deletedStore')}
    </Text>
  );
}
