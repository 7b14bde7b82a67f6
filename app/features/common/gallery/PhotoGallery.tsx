import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Pager } from '../../../ui/Pager';
import { Photo } from '../../../ui/Photo';
import { radii, spacing } from '../../../ui/theme';
import { PhotoCounter } from './PhotoCounter';
import { PhotoViewer } from './PhotoViewer';
import { StatusBarScrim } from './StatusBarScrim';

const HEIGHT_TO_WIDTH_RATIO = 0.55;

/** The height of the gallery's lower edge that the rounded top of the following content covers. */
export const GALLERY_OVERLAP = radii.sheet;

export function useGallerySize(): { width: number; height: number } {
  const { width } = useSafeAreaFrame();
  return { width, height: useSafeAreaInsets().top + Math.round(width * HEIGHT_TO_WIDTH_RATIO) };
}

/** One or more swipeable photos at the top of a screen, under the status bar. A tap opens the viewer. */
export function PhotoGallery({ photoUrls }: { photoUrls: string[] }): ReactElement {
  const { t } = useTranslation();
  const size = useGallerySize();
  const [activeIndex, setActiveIndex] = useState(0);
  const [isViewerVisible, setIsViewerVisible] = useState(false);

  return (
    <View style={styles.gallery}>
      <Pager
        pages={photoUrls}
        activeIndex={activeIndex}
        onIndexChange={setActiveIndex}
        size={size}
        renderPage={(url, photoIndex) => (
          <Pressable
            role="button"
            // This Pressable does not convert aria-label.
            accessibilityLabel={t('gallery.photoLabel', { current: photoIndex + 1, total: photoUrls.length })}
            onPress={() => setIsViewerVisible(true)}
          >
            <Photo url={url} style={size} />
          </Pressable>
        )}
      />
      <StatusBarScrim />
      <PhotoCounter activeIndex={activeIndex} photoCount={photoUrls.length} style={styles.counter} />
      <PhotoViewer
        isVisible={isViewerVisible}
        photoUrls={photoUrls}
        initialIndex={activeIndex}
        onClose={() => setIsViewerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { marginBottom: -GALLERY_OVERLAP },
  counter: { position: 'absolute', end: spacing.lg, bottom: GALLERY_OVERLAP + 10, pointerEvents: 'none' },
});
