import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLanguage } from '../../../i18n/language';
import { useServices } from '../../../services/services';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { PressableScale } from '../../../ui/PressableScale';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_TARGET, spacing } from '../../../ui/theme';
import { useSearchOrigin } from '../../common/location/useSearchOrigin';

export function ExploreHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { MapView } = useServices();
  const city = useSearchOrigin()?.city;

  return (
    <ScreenHeader style={styles.header}>
      <PressableScale
        accessibilityHint={t('explore.changeCity')}
        onPress={() => navigation.navigate('CityPicker', { purpose: 'browse' })}
        style={styles.cityButton}
      >
        <Text role="heading" variant="headline" numberOfLines={1} style={styles.title}>
          {city ? t('explore.title', { city: city[language] }) : t('common.tabs.Explore')}
        </Text>
        <Icon name="chevron-down" size={24} color="primary" />
      </PressableScale>
      {MapView && (
        <IconButton
          icon="map-outline"
          label={t('landmarks.showMap')}
          onPress={() => navigation.navigate('Landmarks', { view: 'map' })}
        />
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  cityButton: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET,
  },
  title: { flexShrink: 1 },
});
