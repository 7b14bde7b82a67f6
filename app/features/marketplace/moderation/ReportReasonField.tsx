import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RequestBody } from '../../../services/api/apiTypes';
import { Card } from '../../../ui/Card';
import { Field } from '../../../ui/forms/Field';
import { Icon, type IconName } from '../../../ui/Icon';
import { RadioGroup } from '../../../ui/RadioGroup';
import { createThemedStyles, spacing } from '../../../ui/theme';

type Report = RequestBody<'submitReport'>;

export interface ReportValues {
  reason: Report['reason'];
  note: string;
  notifierName: string;
  notifierEmail: string;
  isInGoodFaith: boolean;
}

const REASONS_BY_TARGET_TYPE: Record<Report['targetType'], Report['reason'][]> = {
  store: ['incorrect', 'closed', 'fraud', 'offensive', 'spam', 'illegal', 'other'],
  item: ['incorrect', 'fraud', 'offensive', 'spam', 'illegal', 'other'],
  rating: ['offensive', 'spam', 'fraud', 'incorrect', 'illegal', 'other'],
  offer: ['incorrect', 'fraud', 'offensive', 'spam', 'illegal', 'other'],
  reply: ['offensive', 'spam', 'incorrect', 'illegal', 'other'],
  member: ['offensive', 'spam', 'fraud', 'illegal', 'other'],
  banner: ['incorrect', 'fraud', 'offensive', 'illegal', 'other'],
};

const REASON_ICONS: Record<Report['reason'], IconName> = {
  incorrect: 'alert-circle-outline',
  closed: 'store-off-outline',
  fraud: 'shield-alert-outline',
  offensive: 'emoticon-angry-outline',
  spam: 'bullhorn-outline',
  illegal: 'scale-balance',
  other: 'dots-horizontal-circle-outline',
};

interface ReportReasonFieldProps {
  control: Control<ReportValues>;
  targetType: Report['targetType'];
}

export function ReportReasonField({ control, targetType }: ReportReasonFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({
    control,
    name: 'reason',
    rules: { required: t('moderation.reasonRequired') },
  });
  const options = REASONS_BY_TARGET_TYPE[targetType].map(reason => ({
    value: reason,
    label: t(`moderation.reasons.${reason}`),
    leading: (
      <Icon name={REASON_ICONS[reason]} size={22} color={reason === field.value ? 'primary' : 'textSecondary'} />
    ),
  }));

  return (
    <Field label={t('moderation.reasonLabel')} errorMessage={fieldState.error?.message}>
      <Card style={[styles.card, fieldState.invalid && styles.invalid]}>
        <RadioGroup options={options} value={field.value} onChange={field.onChange} />
      </Card>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { paddingStart: spacing.lg, paddingEnd: spacing.xs, paddingVertical: spacing.xs },
  invalid: { borderColor: colors.error },
}));
