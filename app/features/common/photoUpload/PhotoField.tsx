import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Field } from '../../../ui/forms/Field';
import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { type FormPhoto, toPhotoUrls } from './formPhotos';
import { PhotoTile } from './PhotoTile';
import { usePhotoActions } from './usePhotoActions';

const MIN_COLUMN_WIDTH = 90;
const MIN_COLUMN_COUNT = 2;

interface PhotoFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, FormPhoto[]>;
  maxCount: number;
  label?: string;
}

function describeFailure(t: TFunction, photos: FormPhoto[]): string | undefined {
  const reasons = new Set(photos.flatMap(photo => (photo.status === 'failed' ? [photo.errorMessage] : [])));
  return reasons.size > 0 ? t('photos.uploadFailed', { reason: [...reasons].join(' ') }) : undefined;
}

/** Uploads each photo as soon as it is picked. The form cannot be submitted until every photo is uploaded or removed. */
export function PhotoField<Values extends FieldValues>({
  control,
  name,
  maxCount,
  label,
}: PhotoFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: (value: FormPhoto[]) =>
        value.every(photo => photo.status === 'uploaded') || t('photos.uploadUnfinished'),
    },
  });
  const photos: FormPhoto[] = field.value;
  const { pickPhotos, replacePhoto, removePhoto, makeCover } = usePhotoActions(photos, field.onChange, maxCount);
  const isMissing = fieldState.invalid && photos.length === 0;

  const { width: windowWidth, fontScale } = useWindowDimensions();
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(windowWidth / (MIN_COLUMN_WIDTH * fontScale)));
  const cellStyle = [styles.cell, { width: `${Math.floor(100 / columnCount)}%` as const }];

  return (
    <Field
      label={label ?? t('photos.label')}
      hint={t('common.countOfTotal', { current: photos.length, total: maxCount })}
      errorMessage={isMissing ? t('photos.required') : (describeFailure(t, photos) ?? fieldState.error?.message)}
    >
      <View style={styles.grid}>
        {photos.length < maxCount && (
          <View style={[cellStyle, photos.length === 0 && styles.onlyCell]}>
            <PressableScale
              aria-label={t('photos.add')}
              onPress={pickPhotos}
              style={[styles.addButton, isMissing && styles.invalidAddButton]}
            >
              <Icon name="camera-plus-outline" size={26} color="primary" />
              <Text variant="caption" weight="semiBold" color="primary" isCentered>
                {t('photos.add')}
              </Text>
            </PressableScale>
          </View>
        )}
        {photos.map((photo, index) => (
          <View key={photo.id} style={cellStyle}>
            <PhotoTile
              photo={photo}
              index={index}
              onChange={replacePhoto}
              onRemove={removePhoto}
              onMakeCover={makeCover}
            />
          </View>
        ))}
      </View>
      {toPhotoUrls(photos).length > 1 && (
        <Text variant="caption" color="textSecondary">
          {t('photos.coverHint')}
        </Text>
      )}
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  onlyCell: { flexGrow: 1, minHeight: MIN_COLUMN_WIDTH },
  addButton: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
  invalidAddButton: { borderWidth: 2, borderColor: colors.error },
}));
