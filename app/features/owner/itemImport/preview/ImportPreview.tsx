import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '../../../../ui/Screen';
import { spacing } from '../../../../ui/theme';
import { type ItemImport, REQUIRED_FIELDS } from '../itemImport';
import { UploadErrorNotice } from '../UploadErrorNotice';
import type { ImportUpload } from '../useImportUpload';
import { ColumnQuestion } from './ColumnQuestion';
import { ColumnsSection } from './ColumnsSection';
import { FileCard } from './FileCard';
import { PreviewFooter } from './PreviewFooter';
import { RowList } from './RowList';
import { useImportWrites } from './useImportWrites';

export function ImportPreview({ itemImport, upload }: { itemImport: ItemImport; upload: ImportUpload }): ReactElement {
  const { t } = useTranslation();
  const { mutate: changeSettings } = useMutation({ mutationFn: useImportWrites(itemImport.id).changeSettings });
  const unmappedField = REQUIRED_FIELDS.find(field => itemImport.mapping[field] === undefined);

  const settings = (
    <View style={styles.settings}>
      <UploadErrorNotice upload={upload} />
      <FileCard itemImport={itemImport} onChangeFile={upload.chooseFile} />
      {unmappedField && <ColumnQuestion itemImport={itemImport} field={unmappedField} onChange={changeSettings} />}
      <ColumnsSection
        itemImport={itemImport}
        onChange={changeSettings}
        onEncodingChange={encoding => upload.repeatUpload({ encoding, currency: itemImport.currency })}
      />
    </View>
  );

  return (
    <Screen
      title={t('itemImport.previewTitle')}
      subtitle={t('itemImport.previewSubtitle')}
      footer={!unmappedField && <PreviewFooter itemImport={itemImport} />}
    >
      {unmappedField ? (
        <ScrollView contentContainerStyle={styles.content}>{settings}</ScrollView>
      ) : (
        <RowList itemImport={itemImport} header={settings} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.sm },
  settings: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
