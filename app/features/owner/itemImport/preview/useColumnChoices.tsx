import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../../ui/Badge';
import type { SelectOption } from '../../../../ui/selection';
import type { ItemImport } from '../itemImport';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** As a spreadsheet names its columns: A to Z, then AA. */
function getColumnLetter(index: number): string {
  const prefix = index < LETTERS.length ? '' : getColumnLetter(Math.floor(index / LETTERS.length) - 1);
  return prefix + LETTERS.charAt(index % LETTERS.length);
}

/** Returns the columns that can be chosen, which are the mapped ones and those with values, and the cost columns. */
export function useColumnChoices({
  columns,
  costColumns,
  mapping,
}: ItemImport): Record<'options' | 'costOptions', SelectOption<number>[]> {
  const { t } = useTranslation();
  const allOptions = columns.map(({ title, sampleValue }, index) => {
    const letter = getColumnLetter(index);
    return {
      value: index,
      label: title || t('itemImport.untitledColumn', { letter }),
      description: sampleValue.replaceAll('\n', ' '),
      leading: <Badge label={letter} tone={costColumns.includes(index) ? 'neutral' : 'success'} style={styles.badge} />,
    };
  });

  return {
    options: allOptions.filter(({ value, description }) => description || Object.values(mapping).includes(value)),
    costOptions: allOptions.filter(({ value }) => costColumns.includes(value)),
  };
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center' },
});
