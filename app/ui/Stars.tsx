import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

function selectStarIcon(starValue: number, value: number): IconName {
  const roundedValue = Math.round(value * 2) / 2;
  if (roundedValue >= starValue) {
    return 'star';
  }
  return roundedValue > starValue - 1 ? 'star-half-full' : 'star-outline';
}

/** Shows `value` to the nearest half star. */
export function Stars({ value }: { value: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t('ratings.starCount', { count: value })} style={styles.row}>
      {STAR_VALUES.map(starValue => {
        const icon = selectStarIcon(starValue, value);
        return <Icon key={starValue} name={icon} size={17} color={icon === 'star-outline' ? 'outline' : 'rating'} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
