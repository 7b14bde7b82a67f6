import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLayoutDirection } from '../../../i18n/language';
import { useServices } from '../../../services/services';
import { Pager } from '../../../ui/Pager';
import { TUTORIAL_TOPICS, TutorialCard } from './TutorialCard';

interface TutorialCarouselProps {
  cardIndex: number;
  onCardIndexChange: (cardIndex: number) => void;
}

export function TutorialCarousel({ cardIndex, onCardIndexChange }: TutorialCarouselProps): ReactElement {
  const { DirectionContainer } = useServices();
  const direction = useLayoutDirection();
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);

  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} style={styles.frame}>
      <Pager
        // Without the key, a change of language would scroll through every card to the mirrored position.
        key={direction}
        pages={TUTORIAL_TOPICS}
        activeIndex={cardIndex}
        onIndexChange={onCardIndexChange}
        size={{ width, height }}
        renderPage={topic => (
          <DirectionContainer direction={direction}>
            <TutorialCard topic={topic} />
          </DirectionContainer>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
