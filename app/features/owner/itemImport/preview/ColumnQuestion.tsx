import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../ui/Card';
import { RadioGroup } from '../../../../ui/RadioGroup';
import { Text } from '../../../../ui/Text';
import { createThemedStyles, spacing } from '../../../../ui/theme';
import type { ItemImport, RequiredField } from '../itemImport';
import { useColumnChoices } from './useColumnChoices';
import type { ImportSettings } from './useImportWrites';

interface ColumnQuestionProps {
  itemImport: ItemImport;
  field: RequiredField;
  onChange: (settings: ImportSettings) => void;
}

export function ColumnQuestion({ itemImport, field, onChange }: ColumnQuestionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mapping, priceCandidates } = itemImport;
  const options = useColumnChoices(itemImport).options.filter(
    ({ value }) => field !== 'price' || priceCandidates.includes(value),
  );

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="subtitle">
        {t(`itemImport.${field}Question`)}
      </Text>
      <Text color="textSecondary">{t(options.length > 0 ? 'itemImport.questionHint' : 'itemImport.noColumn')}</Text>
      <RadioGroup
        options={options}
        value={mapping[field]}
        onChange={index => onChange({ mapping: { ...mapping, [field]: index } })}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderColor: colors.primary },
}));
