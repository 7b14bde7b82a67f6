import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '../../../ui/Text';
import { spacing, typography } from '../../../ui/theme';
import { useIsExtraNarrowLayout } from '../../../ui/useIsNarrowLayout';
import { NearbyIllustration } from './illustrations/NearbyIllustration';
import { OffersIllustration } from './illustrations/OffersIllustration';
import { OwnersIllustration } from './illustrations/OwnersIllustration';
import { SearchIllustration } from './illustrations/SearchIllustration';

/** In display order. */
const ILLUSTRATIONS = {
  nearby: NearbyIllustration,
  search: SearchIllustration,
  offers: OffersIllustration,
  owners: OwnersIllustration,
};

type TutorialTopic = keyof typeof ILLUSTRATIONS;

export const TUTORIAL_TOPICS = Object.keys(ILLUSTRATIONS) as TutorialTopic[];

export function TutorialCard({ topic }: { topic: TutorialTopic }): ReactElement {
  const { t } = useTranslation();
  const isExtraNarrow = useIsExtraNarrowLayout();
  const Illustration = ILLUSTRATIONS[topic];

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.card}>
      {!isExtraNarrow && <Illustration />}
      <View style={styles.caption}>
        <Text role="heading" variant="headline" isCentered>
          {t(`onboarding.${topic}.title`)}
        </Text>
        <Text variant="bodyLarge" color="textSecondary" isCentered>
          {t(`onboarding.${topic}.message`)}
        </Text>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  // Room for three lines gives every card's illustration the same height.
  caption: {
    alignSelf: 'center',
    maxWidth: 330,
    gap: spacing.xs,
    minHeight: typography.headline.lineHeight + spacing.xs + 3 * typography.bodyLarge.lineHeight,
  },
});
