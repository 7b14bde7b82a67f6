import { Box, FormControl, FormHelperText, FormLabel } from '@mui/material';
import { type ReactElement, useState } from 'react';
import { FieldTitle, InputHelperText, type InputProps, useEvent, useInput, useTranslate } from 'react-admin';

import { CoverButton, FilePicker, UploadedImage } from './ImageTiles.tsx';
import { useImageUpload } from './useImageUpload.ts';

interface ImageUploadInputProps extends Pick<InputProps, 'source' | 'label' | 'helperText' | 'validate'> {
  aspectRatio: number;
  /** The field's value is one URL or null if this is 1, and otherwise an array of URLs with the cover first. */
  maxCount?: number;
}

export function ImageUploadInput({
  source,
  label,
  helperText,
  validate,
  aspectRatio,
  maxCount = 1,
}: ImageUploadInputProps): ReactElement {
  const translate = useTranslate();
  const [omittedFileNames, setOmittedFileNames] = useState<string[]>([]);
  const { field, fieldState, isRequired } = useInput({ source, validate });
  const isMultiple = maxCount > 1;
  const imageUrls: string[] = field.value ? [field.value].flat() : [];

  function setImageUrls(nextUrls: string[]): void {
    field.onChange(isMultiple ? nextUrls : (nextUrls[0] ?? null));
  }

  const upload = useImageUpload(useEvent((imageUrl: string) => setImageUrls([...imageUrls, imageUrl])));
  const omissionMessage =
    omittedFileNames.length > 0
      ? translate('form.imagesOmitted', { maxCount, fileNames: omittedFileNames.join(', ') })
      : undefined;
  const errorMessage = upload.error?.message ?? fieldState.error?.message ?? omissionMessage;

  function uploadFiles(files: File[]): void {
    const remainingCount = maxCount - imageUrls.length;
    setOmittedFileNames(files.slice(remainingCount).map(file => file.name));
    upload.mutate(files.slice(0, remainingCount));
  }

  return (
    <FormControl component="fieldset" error={errorMessage !== undefined}>
      <FormLabel component="legend" focused={false}>
        <FieldTitle label={label} isRequired={isRequired} />
      </FormLabel>
      <Box
        sx={{
          display: 'grid',
          gridTemplateColumns: isMultiple ? 'repeat(auto-fill, minmax(130px, 1fr))' : '1fr',
          gap: 1,
          '& > *': { aspectRatio },
        }}
      >
        {imageUrls.map((imageUrl, index) => (
          <UploadedImage
            key={imageUrl}
            imageUrl={imageUrl}
            onRemove={() => setImageUrls(imageUrls.toSpliced(index, 1))}
          >
            {isMultiple && (
              <CoverButton
                isCover={index === 0}
                onClick={() => setImageUrls([imageUrl, ...imageUrls.toSpliced(index, 1)])}
              />
            )}
          </UploadedImage>
        ))}
        {imageUrls.length < maxCount && (
          <FilePicker isMultiple={isMultiple} isUploading={upload.isPending} onPick={uploadFiles} />
        )}
      </Box>
      <FormHelperText aria-live="polite">
        <InputHelperText error={errorMessage} helperText={helperText} />
      </FormHelperText>
    </FormControl>
  );
}
