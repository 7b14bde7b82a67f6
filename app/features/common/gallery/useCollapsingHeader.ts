import { createContext, type RefObject, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { FlatList, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** A scroll offset is rounded to device pixels, so it can stop just short of the requested one. */
const OFFSET_TOLERANCE = 1;

/** Scrolls a GalleryScreen past its heading, to make room above the keyboard. It is absent on other screens. */
export const CollapseHeaderContext = createContext<(() => void) | undefined>(undefined);

interface CollapseOptions {
  /** The scroll offset at which the top bar covers the last of the gallery. */
  galleryEndOffset: number;
  /** The scroll offset at which the top bar covers the last of the heading. */
  headingEndOffset: number;
  /** When it changes, a list that is scrolled past the heading returns to the start of the section. */
  sectionKey: unknown;
}

interface CollapsingHeader {
  listRef: RefObject<FlatList | null>;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  collapseHeader: () => void;
  isPastGallery: boolean;
  isPastHeading: boolean;
}

export function useCollapsingHeader({
  galleryEndOffset,
  headingEndOffset,
  sectionKey,
}: CollapseOptions): CollapsingHeader {
  const listRef = useRef<FlatList>(null);
  const scrollOffsetRef = useRef<number>(null);
  const [isPastGallery, setIsPastGallery] = useState(false);
  const [isPastHeading, setIsPastHeading] = useState(false);

  function collapseHeader(): void {
    listRef.current?.scrollToOffset({ offset: headingEndOffset, animated: false });
  }

  const scrollToSectionStart = useEffectEvent(() => {
    if (isPastHeading) {
      collapseHeader();
    }
  });
  useLayoutEffect(() => scrollToSectionStart(), [sectionKey]);

  function compareScrollOffset(): void {
    if (scrollOffsetRef.current !== null) {
      const offset = scrollOffsetRef.current + OFFSET_TOLERANCE;
      setIsPastGallery(offset >= galleryEndOffset);
      setIsPastHeading(offset >= headingEndOffset);
    }
  }

  // A change of the text size or of the window resizes the header without a scroll event.
  const handleHeaderResize = useEffectEvent(compareScrollOffset);
  useLayoutEffect(() => handleHeaderResize(), [galleryEndOffset, headingEndOffset]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
    compareScrollOffset();
  }

  return { listRef, handleScroll, collapseHeader, isPastGallery, isPastHeading };
}
