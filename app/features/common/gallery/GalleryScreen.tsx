import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, type LayoutChangeEvent, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshScreen } from '../../../services/api/invalidation';
import { Divider } from '../../../ui/Divider';
import { Screen } from '../../../ui/Screen';
import type { SelectionProps } from '../../../ui/selection';
import { useRefreshControl } from '../../../ui/states/useRefreshControl';
import { TabStrip } from '../../../ui/TabStrip';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import type { Category } from '../categories/categories';
import { PatternHeader } from '../categories/PatternHeader';
import { GalleryTopBar, type GalleryTopBarProps } from './GalleryTopBar';
import { GALLERY_OVERLAP, PhotoGallery, useGallerySize } from './PhotoGallery';
import { CollapseHeaderContext, useCollapsingHeader } from './useCollapsingHeader';

/** Below the status bar. */
const PATTERN_HEIGHT = 128;
/** How much of the pattern a heading card covers. */
const CARD_OVERLAP = 64;

interface GalleryScreenProps<Tab> extends Pick<GalleryTopBarProps, 'renderActions'> {
  photoUrls: string[];
  /** Its pattern replaces the photos if there are none. */
  category?: Category;
  /** Below the photos. */
  heading: ReactNode;
  /** `heading` is a card, which floats over the photos instead of standing on a panel. */
  isHeadingCard?: boolean;
  /** Appears in the top bar once `heading` has scrolled away. */
  title: string;
  /** They follow `heading`, and then stay below the top bar. */
  tabs?: SelectionProps<Tab>;
  footer?: ReactNode;
  /** May hold a PaginatedList, which scrolls with the screen and stays virtualized. */
  children: ReactNode;
}

function useMeasuredHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  return [height, event => setHeight(event.nativeEvent.layout.height)];
}

/** A screen that starts with photos. Its floating buttons become a solid top bar as it scrolls. */
export function GalleryScreen<Tab>({
  photoUrls,
  category,
  heading,
  isHeadingCard,
  title,
  tabs,
  renderActions,
  footer,
  children,
}: GalleryScreenProps<Tab>): ReactElement {
  const styles = useStyles();
  const [listHeight, measureList] = useMeasuredHeight();
  const [topBarHeight, measureTopBar] = useMeasuredHeight();
  const [headerHeight, measureHeader] = useMeasuredHeight();
  const refreshControl = useRefreshControl(useRefreshScreen(), topBarHeight);
  const hasPhotos = photoUrls.length > 0;
  const hasCover = hasPhotos || category !== undefined;
  const galleryHeight = useGallerySize().height;
  const patternHeight = useSafeAreaInsets().top + PATTERN_HEIGHT;
  const patternOverlap = isHeadingCard ? CARD_OVERLAP : GALLERY_OVERLAP;
  const { listRef, handleScroll, collapseHeader, isPastGallery, isPastHeading } = useCollapsingHeader({
    galleryEndOffset: (hasPhotos ? galleryHeight : patternHeight) - GALLERY_OVERLAP - topBarHeight,
    headingEndOffset: headerHeight - topBarHeight,
    sectionKey: tabs?.value,
  });

  const header = (
    <View onLayout={measureHeader} style={!hasCover && { paddingTop: topBarHeight }}>
      {hasPhotos && <PhotoGallery key={photoUrls.join()} photoUrls={photoUrls} />}
      {!hasPhotos && category && (
        <View style={{ marginBottom: -patternOverlap }}>
          <PatternHeader category={category} height={patternHeight + patternOverlap - GALLERY_OVERLAP} />
        </View>
      )}
      <View style={isHeadingCard ? styles.headingCard : styles.heading}>{heading}</View>
    </View>
  );
  // The minimum height lets the tabs stay pinned when a short section replaces a long one.
  const body = (
    <View style={tabs && { minHeight: listHeight - topBarHeight }}>
      <View aria-hidden={isPastHeading}>{tabs && <TabStrip {...tabs} />}</View>
      <View style={styles.section}>
        <CollapseHeaderContext value={collapseHeader}>{children}</CollapseHeaderContext>
      </View>
    </View>
  );

  return (
    <Screen footer={footer}>
      <GalleryTopBar
        isSolid={isPastGallery || !hasCover}
        title={isPastHeading ? title : undefined}
        renderActions={renderActions}
        onLayout={measureTopBar}
      >
        {isPastHeading && (tabs ? <TabStrip {...tabs} /> : <Divider />)}
      </GalleryTopBar>
      {/* A FlatList passes its scroll position to the lists nested in it, which a ScrollView does not. */}
      <FlatList
        ref={listRef}
        data={null}
        renderItem={null}
        ListHeaderComponent={header}
        ListFooterComponent={body}
        onLayout={measureList}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  headingCard: { paddingHorizontal: spacing.lg },
  heading: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  section: { paddingVertical: spacing.md },
}));
