import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

import { useLayoutDirection } from '../../i18n/language';
import { useServices } from '../../services/services';
import { TUTORIAL_TOPICS, TutorialCard } from './TutorialCard';

const SLIDE_ANIMATION = { type: 'timing', duration: 280 } as const;

interface TutorialCarouselProps {
  /** In reading order. */
  cardIndex: number;
  onCardIndexChange: (cardIndex: number) => void;
}

/** Converts between an index in reading order and one counted from the left, in either direction. */
function mirrorIndex(index: number, direction: 'rtl' | 'ltr'): number {
  return direction === 'rtl' ? TUTORIAL_TOPICS.length - 1 - index : index;
}

/** Carousel reads I18nManager.isRTL, which is always false, so it runs left to right and Arabic reverses its data. */
export function TutorialCarousel({ cardIndex, onCardIndexChange }: TutorialCarouselProps): ReactElement {
  const { DirectionContainer } = useServices();
  const direction = useLayoutDirection();
  const { width } = useWindowDimensions();
  const carouselRef = useRef<CarouselRef>(null);
  const topics = useMemo(() => (direction === 'rtl' ? [...TUTORIAL_TOPICS].reverse() : TUTORIAL_TOPICS), [direction]);
  const slideIndex = mirrorIndex(cardIndex, direction);

  useEffect(() => {
    if (carouselRef.current?.getCurrentIndex() !== slideIndex) {
      carouselRef.current?.scrollTo({ index: slideIndex, animated: true });
    }
  }, [slideIndex]);

  return (
    <DirectionContainer direction="ltr">
      <Carousel
        key={direction}
        ref={carouselRef}
        data={topics}
        defaultIndex={mirrorIndex(0, direction)}
        loop={false}
        overscrollEnabled={false}
        animation={SLIDE_ANIMATION}
        onConfigurePanGesture={gesture => gesture.activeOffsetX([-10, 10])}
        onSnapToItem={index => onCardIndexChange(mirrorIndex(index, direction))}
        renderItem={({ item: topic }) => (
          <DirectionContainer direction={direction}>
            <TutorialCard topic={topic} />
          </DirectionContainer>
        )}
        style={[styles.carousel, { width }]}
      />
    </DirectionContainer>
  );
}

const styles = StyleSheet.create({
  carousel: { flex: 1 },
});
