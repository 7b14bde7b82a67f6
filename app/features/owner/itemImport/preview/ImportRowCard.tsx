import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../../services/api/apiTypes';
import { Button } from '../../../../ui/Button';
import { Card } from '../../../../ui/Card';
import { useIsTextLarge } from '../../../../ui/fontScale';
import { MetaRow } from '../../../../ui/MetaRow';
import { Text } from '../../../../ui/Text';
import { radii, spacing, tones, useTheme } from '../../../../ui/theme';
import { usePriceText } from '../../../marketplace/items/usePriceText';
import { IMPORT_FIELDS, type ImportRow } from '../itemImport';

const NAMED_PROBLEM_CODES = [
  'required',
  'too_long',
  'row_duplicate',
  'row_shifted',
  'amount_invalid',
  'amount_ambiguous',
  'price_zero',
  'currency_unknown',
] as const;

export function ImportRowCard({ row, onFix }: { row: ImportRow; onFix: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const [problem] = row.problems;
  const { background, foreground } = problem ? tones.error : tones.neutral;

  return (
    <Card style={styles.card}>
      <View accessible style={[styles.rowNumber, { backgroundColor: colors[background] }]}>
        <Text variant="labelSmall" color={foreground}>
          {t('itemImport.row')}
        </Text>
        <Text variant="label" color={foreground}>
          {String(row.rowNumber)}
        </Text>
      </View>
      <View style={isTextLarge ? styles.stackedBody : styles.body}>
        <View style={!isTextLarge && styles.texts}>
          {problem ? <ProblemSummary row={row} problem={problem} /> : <ItemSummary row={row} />}
        </View>
        {problem ? (
          <Button label={t('itemImport.fix')} variant="tonal" size="small" onPress={onFix} />
        ) : (
          <RowPrices row={row} />
        )}
      </View>
    </Card>
  );
}

function ProblemSummary({ row, problem }: { row: ImportRow; problem: Schemas['FieldError'] }): ReactElement {
  const { t } = useTranslation();
  const { values } = row.fields;
  const field = IMPORT_FIELDS.find(name => name === problem.path) ?? 'title';
  const code = NAMED_PROBLEM_CODES.find(name => name === problem.code) ?? 'invalid';

  return (
    <View accessible>
      <Text variant="label">{t(`itemImport.problems.${code}`, { field: t(`itemImport.fields.${field}`) })}</Text>
      <MetaRow>
        {values.title}
        {field === 'title' ? values.price : values[field]}
      </MetaRow>
    </View>
  );
}

function ItemSummary({ row }: { row: ImportRow }): ReactElement {
  const { t } = useTranslation();
  const { values, previousPrice } = row.fields;

  return (
    <View accessible>
      <Text weight="medium" numberOfLines={2}>
        {values.title || '–'}
      </Text>
      <MetaRow>
        {row.outcome === 'changed' && !previousPrice && t('itemImport.detailsChange')}
        {values.size}
        {values.section}
      </MetaRow>
    </View>
  );
}

function RowPrices({ row }: { row: ImportRow }): ReactElement {
  const { formatItemPrice } = usePriceText();
  const isTextLarge = useIsTextLarge();
  const { price, previousPrice } = row.fields;

  return (
    <View style={!isTextLarge && styles.pricesBesideTexts}>
      {price && <Text variant="label">{formatItemPrice(price)}</Text>}
      {previousPrice && (
        <Text variant="caption" color="textSecondary" style={styles.previousPrice}>
          {formatItemPrice(previousPrice)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  rowNumber: { alignItems: 'center', minWidth: 44, paddingHorizontal: spacing.xs, borderRadius: radii.badge },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedBody: { flex: 1, gap: spacing.xs },
  texts: { flex: 1 },
  pricesBesideTexts: { alignItems: 'flex-end', maxWidth: '40%' },
  previousPrice: { textDecorationLine: 'line-through' },
});
