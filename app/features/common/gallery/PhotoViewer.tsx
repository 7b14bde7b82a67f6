import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../ui/IconButton';
import { Overlay } from '../../../ui/Overlay';
import { Pager } from '../../../ui/Pager';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { ColorSchemeContext, darkColors, spacing } from '../../../ui/theme';
import { PhotoCounter } from './PhotoCounter';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  photoUrls: string[];
  initialIndex: number;
  onClose: () => void;
}

function ViewerContent({ photoUrls, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useSafeAreaFrame();
  const bottom = useSafeAreaInsets().bottom + spacing.lg;
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const [previousWidth, setPreviousWidth] = useState(width);
  // The pager mounts its photos again, at their original scale, when `width` changes.
  if (width !== previousWidth) {
    setPreviousWidth(width);
    setIsZoomed(false);
  }

  return (
    <View style={styles.viewer}>
      <Pager
        pages={photoUrls}
        activeIndex={activeIndex}
        onIndexChange={setActiveIndex}
        size={{ width, height }}
        isSwipeEnabled={!isZoomed}
        renderPage={(url, photoIndex) => (
          <ZoomablePhoto
            url={url}
            label={t('gallery.photoLabel', { current: photoIndex + 1, total: photoUrls.length })}
            size={{ width, height }}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
          />
        )}
      />
      <ScreenHeader style={styles.header}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        <PhotoCounter activeIndex={activeIndex} photoCount={photoUrls.length} />
      </ScreenHeader>
      {!isZoomed && activeIndex > 0 && (
        <IconButton
          icon="chevron-left"
          label={t('gallery.previous')}
          onPress={() => setActiveIndex(activeIndex - 1)}
          style={[styles.previousButton, { bottom }]}
        />
      )}
      {!isZoomed && activeIndex < photoUrls.length - 1 && (
        <IconButton
          icon="chevron-right"
          label={t('gallery.next')}
          onPress={() => setActiveIndex(activeIndex + 1)}
          style={[styles.nextButton, { bottom }]}
        />
      )}
    </View>
  );
}

/** Shows photos uncropped on the whole screen, which is dark in both colour schemes. */
export function PhotoViewer({ isVisible, ...viewerProps }: PhotoViewerProps & { isVisible: boolean }): ReactElement {
  return (
    <Overlay isVisible={isVisible} onClose={viewerProps.onClose}>
      <ColorSchemeContext value="dark">
        <ViewerContent {...viewerProps} />
      </ColorSchemeContext>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: darkColors.background },
  header: { position: 'absolute', top: 0, start: 0, end: 0, justifyContent: 'space-between' },
  previousButton: { position: 'absolute', start: spacing.lg },
  nextButton: { position: 'absolute', end: spacing.lg },
});
