import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import fieldLimits from '../../../services/api/fieldLimits.json';
import { Card } from '../../../ui/Card';
import { Field } from '../../../ui/forms/Field';
import { FormTextField } from '../../../ui/forms/FormTextField';
import { Switch } from '../../../ui/Switch';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import type { ReportValues } from './ReportReasonField';

/** What a notice of illegal content needs beyond an ordinary report. */
export function NotifierFields({ control }: { control: Control<ReportValues> }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'isInGoodFaith',
    rules: { required: t('moderation.notice.goodFaithRequired') },
  });

  return (
    <>
      <FormTextField
        control={control}
        name="notifierName"
        label={t('moderation.notice.name')}
        icon="account-outline"
        autoComplete="name"
        limits={fieldLimits.submitReport.notifierName}
        isRequired
      />
      <FormTextField
        control={control}
        name="notifierEmail"
        label={t('moderation.notice.email')}
        icon="email-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        isRequired
      />
      <Field label={t('moderation.notice.statement')} errorMessage={fieldState.error?.message}>
        <Card style={styles.statement}>
          <Text style={styles.statementText}>{t('moderation.notice.goodFaith')}</Text>
          <Switch label={t('moderation.notice.goodFaith')} value={field.value} onChange={field.onChange} />
        </Card>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  statement: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  statementText: { flex: 1 },
});
