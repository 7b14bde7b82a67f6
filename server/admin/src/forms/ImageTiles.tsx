import AddAPhotoOutlined from '@mui/icons-material/AddAPhotoOutlined';
import CloseOutlined from '@mui/icons-material/CloseOutlined';
import { Box, ButtonBase, CircularProgress, IconButton, Stack } from '@mui/material';
import type { ChangeEvent, PropsWithChildren, ReactElement } from 'react';
import { useTranslate } from 'react-admin';

import { getToneStyle } from '../appearance/palettes.ts';

interface UploadedImageProps extends PropsWithChildren {
  imageUrl: string;
  onRemove: () => void;
}

export function UploadedImage({ imageUrl, onRemove, children }: UploadedImageProps): ReactElement {
  const translate = useTranslate();
  return (
    <Box sx={{ position: 'relative', overflow: 'hidden', borderRadius: 1 }}>
      <Box
        component="img"
        src={imageUrl}
        alt=""
        sx={{ position: 'absolute', width: 1, height: 1, objectFit: 'cover' }}
      />
      <IconButton
        aria-label={translate('form.removeImage')}
        onClick={onRemove}
        sx={{ position: 'absolute', insetInlineEnd: 0 }}
      >
        <CloseOutlined
          sx={{ p: 0.5, fontSize: 28, borderRadius: '50%', bgcolor: 'background.paper', color: 'text.primary' }}
        />
      </IconButton>
      {children}
    </Box>
  );
}

export function CoverButton({ isCover, onClick }: { isCover: boolean; onClick: () => void }): ReactElement {
  const translate = useTranslate();
  const colors = isCover ? { bgcolor: 'text.primary', color: 'background.paper' } : getToneStyle('secondary');
  return (
    <ButtonBase
      disabled={isCover}
      onClick={onClick}
      sx={{ ...colors, typography: 'body2', position: 'absolute', bottom: 0, width: 1, py: 0.25 }}
    >
      {translate(isCover ? 'form.cover' : 'form.makeCover')}
    </ButtonBase>
  );
}

interface FilePickerProps {
  isMultiple: boolean;
  isUploading: boolean;
  onPick: (files: File[]) => void;
}

export function FilePicker({ isMultiple, isUploading, onPick }: FilePickerProps): ReactElement {
  const translate = useTranslate();

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    onPick([...(target.files ?? [])]);
    // Otherwise picking the same file again, as after a failed upload, fires no change event.
    target.value = '';
  }

  return (
    <Stack
      component="label"
      sx={{
        ...getToneStyle('primary'),
        position: 'relative',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 0.5,
        border: '1.5px dashed',
        borderRadius: 1,
        fontWeight: 600,
        '&:focus-within': { outline: '2px solid' },
      }}
    >
      {isUploading ? <CircularProgress size={24} aria-hidden /> : <AddAPhotoOutlined />}
      {translate(isUploading ? 'form.uploading' : 'form.addImage')}
      {/* The transparent input covers the tile, which makes the tile a drop target too. */}
      <Box
        component="input"
        type="file"
        accept="image/jpeg,image/png,image/webp"
        multiple={isMultiple}
        disabled={isUploading}
        onChange={handleChange}
        sx={{ position: 'absolute', width: 1, height: 1, opacity: 0, cursor: 'pointer' }}
      />
    </Stack>
  );
}
