import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';

import { formatCount } from '../../../i18n/formatters';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states/EmptyState';
import { countRows, type ItemImport } from './itemImport';
import { UploadErrorNotice } from './UploadErrorNotice';
import type { ImportUpload } from './useImportUpload';

function ImportResult(stateProps: ComponentProps<typeof EmptyState>): ReactElement {
  const { t } = useTranslation();
  const { title } = stateProps;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Screen title={t('itemImport.title')}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...stateProps} />
      </ScrollView>
    </Screen>
  );
}

export function ImportSuccess({ itemImport }: { itemImport: ItemImport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { counts } = itemImport;
  const problemCount = countRows(itemImport, 'problems');
  const lines = [
    t('itemImport.completedMessage', { newCount: formatCount(counts.new), changedCount: formatCount(counts.changed) }),
  ];
  if (problemCount > 0) {
    lines.push(t('itemImport.leftOutMessage', { number: formatCount(problemCount) }));
  }

  return (
    <ImportResult illustration="basket" title={t('itemImport.completedTitle')} message={lines.join('\n')}>
      <Button label={t('itemImport.viewItems')} onPress={navigation.goBack} />
    </ImportResult>
  );
}

export function ImportFailure({ upload }: { upload: ImportUpload }): ReactElement {
  const { t } = useTranslation();

  return (
    <ImportResult illustration="tools" title={t('itemImport.failedTitle')} message={t('itemImport.failedMessage')}>
      <UploadErrorNotice upload={upload} />
      <Button label={t('itemImport.start.chooseFile')} onPress={upload.chooseFile} />
    </ImportResult>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
