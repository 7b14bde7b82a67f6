import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { STAR_VALUES } from '../../../ui/Stars';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';

export interface RatingValues {
  /** 0 until a star is selected. */
  stars: number;
  text: string;
}

export function StarsField({ control }: { control: Control<RatingValues> }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'stars',
    rules: { min: { value: STAR_VALUES[0], message: t('ratings.form.starsRequired') } },
  });
  const selectedValue = STAR_VALUES.find(starValue => starValue === field.value);

  return (
    <View style={styles.field}>
      <View role="radiogroup" aria-label={t('ratings.form.question')} style={styles.row}>
        {STAR_VALUES.map(starValue => (
          <PressableScale
            key={starValue}
            role="radio"
            aria-label={t('ratings.starCount', { count: starValue })}
            aria-checked={starValue === field.value}
            onPress={() => field.onChange(starValue)}
            style={styles.star}
          >
            <Icon
              name={starValue <= field.value ? 'star' : 'star-outline'}
              color={starValue <= field.value ? 'rating' : 'outline'}
              size={46}
            />
          </PressableScale>
        ))}
      </View>
      {fieldState.error ? (
        <Text role="alert" variant="label" color="error" isCentered>
          {fieldState.error.message}
        </Text>
      ) : (
        <Text variant="label" color={selectedValue ? 'text' : 'textSecondary'} isCentered>
          {selectedValue ? t(`ratings.form.verdicts.stars${selectedValue}`) : t('ratings.form.starsHint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center' },
  row: { flexDirection: 'row' },
  star: { padding: spacing.xs },
});
