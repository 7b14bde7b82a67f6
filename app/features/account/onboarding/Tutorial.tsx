import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/Button';
import { PageDots } from '../../../ui/PageDots';
import { Screen } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { TextLink } from '../../../ui/TextLink';
import { spacing } from '../../../ui/theme';
import { LanguageChip } from '../../common/session/LanguageChip';
import { Wordmark } from '../../discovery/home/Wordmark';
import { TUTORIAL_TOPICS } from './TutorialCard';
import { TutorialCarousel } from './TutorialCarousel';

export function Tutorial({ onFinish }: { onFinish: () => void }): ReactElement {
  const { t } = useTranslation();
  const [cardIndex, setCardIndex] = useState(0);
  const isLastCard = cardIndex === TUTORIAL_TOPICS.length - 1;

  return (
    <Screen>
      <ScreenHeader style={styles.header}>
        <Wordmark />
        {cardIndex === 0 && <LanguageChip />}
        {!isLastCard && <TextLink label={t('onboarding.skip')} color="textSecondary" onPress={onFinish} />}
      </ScreenHeader>
      <TutorialCarousel cardIndex={cardIndex} onCardIndexChange={setCardIndex} />
      <View style={styles.footer}>
        <PageDots pageCount={TUTORIAL_TOPICS.length} activeIndex={cardIndex} />
        {isLastCard ? (
          <Button label={t('common.done')} icon="check" onPress={onFinish} />
        ) : (
          <Button
            label={t('onboarding.next')}
            icon="arrow-right"
            onPress={() => setCardIndex(cardIndex + 1)}
            style={styles.nextButton}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
  footer: { gap: spacing.xl, padding: spacing.lg },
  nextButton: { flexDirection: 'row-reverse' },
});
