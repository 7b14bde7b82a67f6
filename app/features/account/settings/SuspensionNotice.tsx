import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AuthoredText } from '../../../ui/AuthoredText';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { IconTile } from '../../../ui/IconTile';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import type { User } from '../../common/session/sessionSlices';

export function SuspensionNotice({ user, reason }: { user: User; reason: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  function openAppeal(): void {
    navigation.navigate('Appeal', {
      subjectType: 'account',
      subjectId: user.id,
      subjectTitle: user.displayName,
      decisionReason: reason,
    });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon="account-cancel" tone="error" />
        <Text role="heading" variant="subtitle" color="error" style={styles.title}>
          {t('account.suspendedTitle')}
        </Text>
      </View>
      <View accessible style={styles.reason}>
        <Text variant="caption" color="textSecondary">
          {t('account.suspensionReason')}
        </Text>
        <AuthoredText>{reason}</AuthoredText>
      </View>
      <Text color="textSecondary">{t('account.suspendedMessage')}</Text>
      <Button variant="tonal" label={t('account.appealSuspension')} onPress={openAppeal} />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.md, padding: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  reason: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.inputBackground },
}));
