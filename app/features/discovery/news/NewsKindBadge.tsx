import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Badge } from '../../../ui/Badge';

export function NewsKindBadge({ kind }: { kind: Schemas['NewsKind'] }): ReactElement {
  const { t } = useTranslation();

  return <Badge label={t(`news.kinds.${kind}`)} tone={kind === 'video' ? 'primary' : 'neutral'} style={styles.badge} />;
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
});
