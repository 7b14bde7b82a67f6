import { useMutation } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useApi } from '../../../services/api/apiClient';
import { useServices } from '../../../services/services';
import { Button } from '../../../ui/Button';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states/EmptyState';
import { spacing } from '../../../ui/theme';
import { useStoreName } from '../../marketplace/stores/useStoreName';
import { UploadErrorNotice } from './UploadErrorNotice';
import type { ImportUpload } from './useImportUpload';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export function ImportStart({ storeId, upload }: { storeId: string; upload: ImportUpload }): ReactElement {
  const { t } = useTranslation();
  const storeName = useStoreName(storeId);

  return (
    <Screen
      title={t('itemImport.title')}
      subtitle={storeName}
      footer={
        <>
          <UploadErrorNotice upload={upload} />
          <Button label={t('itemImport.start.chooseFile')} icon="file-upload-outline" onPress={upload.chooseFile} />
          <ExportButton storeId={storeId} />
        </>
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration="package"
          title={t('itemImport.start.title')}
          message={t('itemImport.start.message')}
        />
        <View style={styles.facts}>
          <ListGroup>
            <ListRow icon="file-table-outline" label={t('itemImport.start.sources')} />
            <ListRow icon="sync" label={t('itemImport.start.updates')} />
            <ListRow icon="eye-off-outline" label={t('itemImport.start.costs')} />
          </ListGroup>
        </View>
      </ScrollView>
    </Screen>
  );
}

function ExportButton({ storeId }: { storeId: string }): ReactElement {
  const { t, i18n } = useTranslation();
  const api = useApi();
  const { sharing } = useServices();

  const { mutate: exportItems, isPending } = useMutation({
    async mutationFn() {
      const bytes = await api.downloadItemExport(storeId, i18n.language);
      const fileName = `qareeb-items-${lightFormat(new Date(), 'yyyy-MM-dd')}.xlsx`;
      await sharing.shareFile({ fileName, mimeType: XLSX_MIME_TYPE, bytes });
    },
  });

  return (
    <Button
      label={t('itemImport.start.export')}
      icon="tray-arrow-down"
      variant="neutral"
      isLoading={isPending}
      onPress={exportItems}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  facts: { padding: spacing.lg },
});
