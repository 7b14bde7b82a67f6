import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, type LayoutChangeEvent, View } from 'react-native';

import { useRefreshScreen } from '../../../services/api/invalidation';
import { Divider } from '../../../ui/Divider';
import { Screen } from '../../../ui/Screen';
import type { SelectionProps } from '../../../ui/selection';
import { useRefreshControl } from '../../../ui/states/useRefreshControl';
import { TabStrip } from '../../../ui/TabStrip';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { GalleryTopBar, type GalleryTopBarProps } from './GalleryTopBar';
import { GALLERY_OVERLAP, PhotoGallery, useGallerySize } from './PhotoGallery';
import { useCollapsingHeader } from './useCollapsingHeader';

interface GalleryScreenProps<Tab> extends Pick<GalleryTopBarProps, 'renderActions'> {
  photoUrls: string[];
  /** Below the photos. */
  heading: ReactNode;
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
  heading,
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
  const { listRef, handleScroll, isPastGallery, isPastHeading } = useCollapsingHeader({
    galleryEndOffset: useGallerySize().height - GALLERY_OVERLAP - topBarHeight,
    headingEndOffset: headerHeight - topBarHeight,
    sectionKey: tabs?.value,
  });
  const hasPhotos = photoUrls.length > 0;

  const header = (
    <View onLayout={measureHeader} style={!hasPhotos && { paddingTop: topBarHeight }}>
      {hasPhotos && <PhotoGallery key={photoUrls.join()} photoUrls={photoUrls} />}
      <View style={styles.heading}>{heading}</View>
    </View>
  );
  // The minimum height lets the tabs stay pinned when a short section replaces a long one.
  const body = (
    <View style={tabs && { minHeight: listHeight - topBarHeight }}>
      <View aria-hidden={isPastHeading}>{tabs && <TabStrip {...tabs} />}</View>
      <View style={styles.section}>{children}</View>
    </View>
  );

  return (
    <Screen footer={footer}>
      <GalleryTopBar
        isSolid={isPastGallery || !hasPhotos}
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
        showsVerticalScrollIndicator={false}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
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
