import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { HorizontalRow } from '../../../ui/HorizontalRow';
import { SectionHeader } from '../../../ui/SectionHeader';
import { spacing } from '../../../ui/theme';
import { LandmarkCard } from './LandmarkCard';

export function SavedGuidesSection({ landmarks }: { landmarks: Schemas['Landmark'][] }): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.section}>
      <SectionHeader title={t('landmarks.savedGuides')} />
      <HorizontalRow>
        {landmarks.map(landmark => (
          <LandmarkCard key={landmark.id} landmark={landmark} />
        ))}
      </HorizontalRow>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
