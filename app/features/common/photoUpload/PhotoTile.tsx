import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isolateLtr } from '../../../i18n/bidi';
import { LIMITED_FONT_SCALE } from '../../../ui/fontScale';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { Photo } from '../../../ui/Photo';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { applyOpacity, createThemedStyles, radii, spacing } from '../../../ui/theme';
import type { FormPhoto } from './formPhotos';
import { usePhotoUpload } from './usePhotoUpload';

interface PhotoTileProps {
  photo: FormPhoto;
  index: number;
  onChange: (photo: FormPhoto) => void;
  onRemove: (photo: FormPhoto) => void;
  onMakeCover: (photo: FormPhoto) => void;
}

export function PhotoTile({ photo, index, onChange, onRemove, onMakeCover }: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const percentage = Math.round(usePhotoUpload(photo, onChange) * 100);
  const number = index + 1;
  const isCover = index === 0;

  return (
    <>
      <PressableScale
        aria-label={isCover ? t('photos.cover') : t('photos.makeCover', { number })}
        disabled={isCover || photo.status !== 'uploaded'}
        onPress={() => onMakeCover(photo)}
      >
        <Photo url={photo.previewUrl} style={styles.photo}>
          {isCover && photo.status === 'uploaded' && (
            <View style={styles.coverLabel}>
              <OverlayText>{t('photos.cover')}</OverlayText>
            </View>
          )}
        </Photo>
      </PressableScale>

      {photo.status === 'queued' && (
        <View style={styles.overlay}>
          <OverlayText>{t('photos.queued')}</OverlayText>
          <View style={styles.progressTrack} />
        </View>
      )}
      {photo.status === 'uploading' && (
        <View
          accessible
          role="progressbar"
          aria-label={t('photos.uploading', { number })}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          style={styles.overlay}
        >
          <OverlayText>{isolateLtr(`${percentage}%`)}</OverlayText>
          <View style={styles.progressTrack}>
            <View style={[styles.progressFill, { width: `${percentage}%` }]} />
          </View>
        </View>
      )}
      {photo.status === 'failed' && (
        <PressableScale
          aria-label={t('photos.retryUpload', { number })}
          onPress={() => onChange({ ...photo, status: 'queued' })}
          style={[styles.overlay, styles.failedOverlay]}
        >
          <Icon name="refresh" color="onInverseSurface" />
          <OverlayText>{t('photos.retry')}</OverlayText>
        </PressableScale>
      )}

      <IconButton
        icon="close"
        label={t('photos.remove', { number })}
        variant="floating"
        size={24}
        onPress={() => onRemove(photo)}
        style={styles.removeButton}
      />
    </>
  );
}

function OverlayText({ children }: { children: string }): ReactElement {
  return (
    <Text
      variant="labelSmall"
      weight="semiBold"
      color="onInverseSurface"
      isCentered
      numberOfLines={1}
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
    >
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  photo: { aspectRatio: 1, borderRadius: radii.control },
  coverLabel: { position: 'absolute', start: 0, end: 0, bottom: 0, paddingVertical: 2, backgroundColor: colors.scrim },
  overlay: {
    position: 'absolute',
    inset: spacing.xs,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.scrim,
  },
  failedOverlay: { paddingHorizontal: 0, borderWidth: 2, borderColor: colors.error },
  progressTrack: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    height: 4,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.onInverseSurface, 0.35),
  },
  progressFill: { backgroundColor: colors.accent },
  removeButton: { position: 'absolute', top: spacing.sm, end: spacing.sm },
}));
