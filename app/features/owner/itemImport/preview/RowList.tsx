import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePagedApiQuery } from '../../../../services/api/queries';
import { PaginatedList } from '../../../../ui/states/PaginatedList';
import { Text } from '../../../../ui/Text';
import { spacing } from '../../../../ui/theme';
import { countRows, type ImportRow, type ItemImport, type RowFilter } from '../itemImport';
import { CorrectionSheet } from './CorrectionSheet';
import { ImportRowCard } from './ImportRowCard';
import { OutcomeTiles } from './OutcomeTiles';
import { PreviewHeading } from './PreviewHeading';

const FILTERS_BY_PRIORITY = ['problems', 'changed', 'new', 'unchanged'] as const;

export function RowList({ itemImport, header }: { itemImport: ItemImport; header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [chosenFilter, setChosenFilter] = useState<RowFilter>();
  const [correctedRow, setCorrectedRow] = useState<ImportRow>();
  const filter = chosenFilter ?? FILTERS_BY_PRIORITY.find(name => countRows(itemImport, name) > 0) ?? 'skipped';
  const rowsQuery = usePagedApiQuery('/item-imports/{id}/rows', {
    path: { id: itemImport.id },
    query: filter === 'problems' ? { hasProblems: 'true' } : { outcome: filter },
  });

  // The list unmounts for each new analysis, whose rows replace the cached ones.
  useEffect(() => () => queryClient.removeQueries({ queryKey: ['/item-imports/{id}/rows'] }), [queryClient]);

  return (
    <>
      <PaginatedList
        query={rowsQuery}
        rowGap={spacing.sm}
        header={
          <>
            {header}
            <View style={styles.section}>
              <PreviewHeading title={t('itemImport.outcomesTitle')} />
              <OutcomeTiles itemImport={itemImport} value={filter} onChange={setChosenFilter} />
              <PreviewHeading
                title={t(`itemImport.listTitles.${filter}`)}
                hint={filter === 'problems' ? t('itemImport.problemsHint') : undefined}
              />
            </View>
          </>
        }
        renderItem={row => <ImportRowCard row={row} onFix={() => setCorrectedRow(row)} />}
        emptyState={
          <Text color="textSecondary" style={styles.section}>
            {t('itemImport.noRows')}
          </Text>
        }
      />
      {correctedRow && (
        <CorrectionSheet itemImport={itemImport} row={correctedRow} onClose={() => setCorrectedRow(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg },
});
