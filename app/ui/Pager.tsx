import { type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

import { useIsRtl } from '../i18n/language';
import { useServices } from '../services/services';

const SWIPE_THRESHOLD = 10;

interface PagerProps<Page> {
  pages: Page[];
  renderPage: (page: Page, pageIndex: number) => ReactElement;
  activeIndex: number;
  onIndexChange: (pageIndex: number) => void;
  size: { width: number; height: number };
  isSwipeEnabled?: boolean;
}

/** Pages that advance in the reading direction. The carousel is always left to right, so Arabic reverses its data. */
export function Pager<Page>({
  pages,
  renderPage,
  activeIndex,
  onIndexChange,
  size,
  isSwipeEnabled = true,
}: PagerProps<Page>): ReactElement {
  const { DirectionContainer } = useServices();
  const isRtl = useIsRtl();
  const carouselRef = useRef<CarouselRef>(null);
  const [isDraggedPastHalf, setIsDraggedPastHalf] = useState(false);
  const halfWidth = size.width / 2;

  function configurePanGesture(gesture: CarouselPanGesture): void {
    // Vertical drags belong to the enclosing list, and two-finger gestures to the page.
    gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]).maxPointers(1);
    gesture.onUpdate(({ translationX }) => {
      'worklet';
      scheduleOnRN(setIsDraggedPastHalf, Math.abs(translationX) > halfWidth);
    });
  }

  /** Converts a page index to a carousel index, or the reverse. */
  function mirrorIndex(index: number): number {
    return isRtl ? pages.length - 1 - index : index;
  }

  const carouselIndex = mirrorIndex(activeIndex);
  useEffect(() => {
    if (carouselRef.current?.getCurrentIndex() !== carouselIndex) {
      carouselRef.current?.scrollTo({ index: carouselIndex, animated: true });
    }
  }, [carouselIndex]);

  return (
    <View style={size}>
      <DirectionContainer direction="ltr">
        <Carousel
          // A resize during an animation would leave the carousel between two pages.
          key={size.width}
          ref={carouselRef}
          data={isRtl ? [...pages].reverse() : pages}
          renderItem={({ item, index }) => renderPage(item, mirrorIndex(index))}
          defaultIndex={carouselIndex}
          onSnapToItem={index => onIndexChange(mirrorIndex(index))}
          onConfigurePanGesture={configurePanGesture}
          scrollEnabled={isSwipeEnabled && pages.length > 1}
          // 'page' advances for a flick only, and would undo a long drag that stops before its release.
          snapMode={isDraggedPastHalf ? 'nearest' : 'page'}
          snapMomentum={0}
          loop={false}
          renderWindowSize={3}
          style={size}
        />
      </DirectionContainer>
    </View>
  );
}
