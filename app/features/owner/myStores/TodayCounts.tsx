import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApiQuery } from '../../../services/api/queries';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';

const COUNT_NAMES = ['views', 'mapTaps', 'claims'] as const;
const UNKNOWN_COUNT = '–';

/** The cards of all stores share one query. */
export function TodayCounts({ storeId }: { storeId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: todayCounts } = useApiQuery('/me/analytics/today', {});
  const storeCounts = todayCounts?.data.find(counts => counts.storeId === storeId);

  return (
    <PressableScale onPress={() => navigation.navigate('Analytics', { storeId })} style={styles.row}>
      {COUNT_NAMES.map((countName, index) => (
        <View key={countName} style={[styles.count, index > 0 && styles.separated]}>
          <Text variant="title">{todayCounts ? (storeCounts?.[countName] ?? 0) : UNKNOWN_COUNT}</Text>
          <Text variant="caption" color="textSecondary" isCentered>
            {t(`myStores.today.${countName}`)}
          </Text>
        </View>
      ))}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.inputBackground,
  },
  count: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  separated: { borderStartWidth: 1, borderStartColor: colors.divider },
}));
