import { useMutation } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useApi } from '../../../services/api/apiClient';
import { useServices } from '../../../services/services';
import { ListRow } from '../../../ui/ListRow';
import { useTheme } from '../../../ui/theme';

export function ExportDataRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const api = useApi();
  const { sharing } = useServices();

  const { mutate: exportData, isPending } = useMutation({
    async mutationFn() {
      const accountExport = await api.get('/me/export', {});
      await sharing.shareTextFile({
        fileName: `qareeb-data-${lightFormat(new Date(), 'yyyy-MM-dd')}.json`,
        mimeType: 'application/json',
        text: JSON.stringify(accountExport, null, 2),
      });
    },
  });

  return (
    <ListRow
      icon="tray-arrow-down"
      label={t('accountData.export')}
      trailing={isPending ? <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} /> : null}
      onPress={isPending ? undefined : exportData}
    />
  );
}
