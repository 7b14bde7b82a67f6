import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../ui/Button';
import { Switch } from '../../../../ui/Switch';
import { Text } from '../../../../ui/Text';
import { spacing } from '../../../../ui/theme';
import { useIsNarrowLayout } from '../../../../ui/useIsNarrowLayout';
import { buildCountOptions, type ItemImport } from '../itemImport';
import { useImportWrites } from './useImportWrites';

export function PreviewFooter({ itemImport }: { itemImport: ItemImport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const { id, selectedCount, missingCount } = itemImport;
  const [markMissingUnavailable, setMarkMissingUnavailable] = useState(false);
  const { mutate: confirmImport, isPending } = useMutation({ mutationFn: useImportWrites(id).confirmImport });
  const labelWithoutRows = t(markMissingUnavailable ? 'itemImport.markMissing' : 'itemImport.nothingToImport');

  return (
    <>
      {missingCount > 0 && (
        <View style={styles.row}>
          <View style={styles.main}>
            <Text variant="label">{t('itemImport.missingCount', buildCountOptions(missingCount))}</Text>
            <Text variant="caption" color="textSecondary">
              {t('itemImport.markMissing')}
            </Text>
          </View>
          <Switch
            label={t('itemImport.markMissing')}
            value={markMissingUnavailable}
            onChange={setMarkMissingUnavailable}
          />
        </View>
      )}
      <View style={styles.row}>
        <Button
          label={selectedCount > 0 ? t('itemImport.confirm', buildCountOptions(selectedCount)) : labelWithoutRows}
          icon={isNarrow ? undefined : 'check'}
          isLoading={isPending}
          isDisabled={selectedCount === 0 && !markMissingUnavailable}
          onPress={() => confirmImport({ markMissingUnavailable })}
          style={styles.main}
        />
        <Button label={t('common.cancel')} variant="neutral" isDisabled={isPending} onPress={navigation.goBack} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  main: { flex: 1 },
});
