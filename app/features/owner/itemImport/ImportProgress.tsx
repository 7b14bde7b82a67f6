import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { isolateLtr } from '../../../i18n/bidi';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states/EmptyState';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii } from '../../../ui/theme';

interface ImportProgressProps {
  step: 'uploading' | 'analyzing' | 'importing';
  /** From 0 to 1. */
  fraction: number;
}

export function ImportProgress({ step, fraction }: ImportProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  const title = t(`itemImport.progress.${step}`);
  const message = t(step === 'importing' ? 'itemImport.progress.canLeave' : 'itemImport.previewSubtitle');

  return (
    <Screen title={t('itemImport.title')}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState illustration="package" title={title} message={message}>
          <View
            accessible
            role="progressbar"
            aria-label={title}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
          >
            <View style={[styles.bar, { width: `${percent}%` }]} />
          </View>
          <Text variant="label" color="textSecondary" isCentered>
            {isolateLtr(`${percent}%`)}
          </Text>
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { flexGrow: 1 },
  track: { flexDirection: 'row', height: 8, borderRadius: radii.pill, backgroundColor: colors.divider },
  bar: { minWidth: 8, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
