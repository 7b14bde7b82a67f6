import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StackRoutes } from '../../../navigation/routes';
import type { Schemas } from '../../../services/api/apiTypes';
import { AuthoredText } from '../../../ui/AuthoredText';
import { Badge } from '../../../ui/Badge';
import { Card } from '../../../ui/Card';
import { Divider } from '../../../ui/Divider';
import { Text } from '../../../ui/Text';
import { spacing, type Tone } from '../../../ui/theme';

const STATUS_TONES: Record<Schemas['Appeal']['status'], Tone> = {
  open: 'warning',
  approved: 'success',
  rejected: 'neutral',
};

function LabeledText({ label, text }: { label: string; text?: string | null }): ReactElement | null {
  if (!text) {
    return null;
  }
  return (
    <>
      <Divider />
      <View accessible>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <AuthoredText>{text}</AuthoredText>
      </View>
    </>
  );
}

interface AppealCardProps {
  subject: StackRoutes['Appeal'];
  /** Absent until the appeal is sent. */
  appeal?: Schemas['Appeal'];
}

export function AppealCard({ subject, appeal }: AppealCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <View accessible>
        <View style={styles.header}>
          <Text variant="caption" color="textSecondary">
            {t(`appeals.subjectTypes.${subject.subjectType}`)}
          </Text>
          {appeal && <Badge label={t(`appeals.statuses.${appeal.status}`)} tone={STATUS_TONES[appeal.status]} />}
        </View>
        <Text variant="label" numberOfLines={3}>
          {subject.subjectTitle}
        </Text>
      </View>
      <LabeledText label={t('appeals.decisionReason')} text={subject.decisionReason} />
      <LabeledText label={t('appeals.message')} text={appeal?.message} />
      <LabeledText label={t('appeals.answer')} text={appeal?.answer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
