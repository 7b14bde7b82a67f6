import TaskOutlined from '@mui/icons-material/TaskOutlined';
import UploadFileOutlined from '@mui/icons-material/UploadFileOutlined';
import { Box, Stack, Typography } from '@mui/material';
import type { ChangeEvent, ReactElement } from 'react';
import { useTranslate } from 'react-admin';

export function FileDropZone({ file, onChange }: { file?: File; onChange: (file: File) => void }): ReactElement {
  const translate = useTranslate();
  const Icon = file ? TaskOutlined : UploadFileOutlined;

  function chooseFile({ target }: ChangeEvent<HTMLInputElement>): void {
    if (target.files?.[0]) {
      onChange(target.files[0]);
    }
    // Otherwise a corrected file of the same name would cause no change event.
    target.value = '';
  }

  return (
    <Stack
      sx={{
        position: 'relative',
        alignItems: 'center',
        p: 3,
        textAlign: 'center',
        overflowWrap: 'anywhere',
        border: '1.5px dashed',
        borderColor: 'primary.main',
        borderRadius: 1,
        bgcolor: 'primary.light',
        '&:hover, &:focus-within': { borderStyle: 'solid' },
      }}
    >
      <Icon color="primary" sx={{ fontSize: 36, mb: 1 }} />
      <Typography variant="h3">
        <bdi>{file?.name ?? translate('store-imports.upload.choose')}</bdi>
      </Typography>
      <Typography variant="body2" color="textSecondary">
        {translate('store-imports.upload.limits')}
      </Typography>
      <Box
        component="input"
        type="file"
        accept=".json,.geojson,.csv,.tsv,.txt,.xlsx"
        aria-label={translate('store-imports.upload.choose')}
        onChange={chooseFile}
        sx={{ position: 'absolute', inset: 0, width: '100%', opacity: 0, cursor: 'pointer' }}
      />
    </Stack>
  );
}
