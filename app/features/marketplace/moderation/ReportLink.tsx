import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StackRoutes } from '../../../navigation/routes';
import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_TARGET, spacing } from '../../../ui/theme';

export function ReportLink({ targetType, targetId }: StackRoutes['Report']): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <PressableScale onPress={() => navigation.navigate('Report', { targetType, targetId })} style={styles.link}>
      <Icon name="flag-outline" size={18} color="textSecondary" />
      <Text weight="medium" color="textSecondary">
        {t(`moderation.reportTitles.${targetType}`)}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
  },
});
