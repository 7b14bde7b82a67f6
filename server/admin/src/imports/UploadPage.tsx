import TableChartOutlined from '@mui/icons-material/TableChartOutlined';
import { Box, Button, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, use, useState } from 'react';
import { useLogoutIfAccessDenied, useTranslate } from 'react-admin';
import { useNavigate } from 'react-router-dom';

import { sendRequest } from '../api/httpClient.ts';
import { LanguageContext } from '../i18n/languages.ts';
import { DownloadButton } from '../ui/DownloadButton.tsx';
import { ErrorNotice } from '../ui/ErrorNotice.tsx';
import { IconTile } from '../ui/IconTile.tsx';
import { PageHeader } from '../ui/PageHeader.tsx';
import { Section } from '../ui/Section.tsx';
import { DefaultCategoryField } from './DefaultCategoryField.tsx';
import { FileDropZone } from './FileDropZone.tsx';
import { IMPORTS_PATH, type StoreImport } from './importApi.ts';
import { OverpassSection } from './OverpassSection.tsx';

const TEMPLATE_HINTS = ['required', 'position', 'hours', 'id', 'titles'];

function UploadSection(): ReactElement {
  const translate = useTranslate();
  const navigate = useNavigate();
  const logoutIfAccessDenied = useLogoutIfAccessDenied();
  const [file, setFile] = useState<File>();
  const [category, setCategory] = useState('');
  const upload = useMutation({
    mutationFn(chosenFile: File) {
      const body = new FormData();
      body.set('category', category);
      body.set('file', chosenFile);
      return sendRequest<StoreImport>('POST', IMPORTS_PATH, { body });
    },
    onSuccess: ({ id }) => navigate(`/store-imports/${id}/show`),
    onError: error => logoutIfAccessDenied(error),
  });

  function chooseFile(chosenFile: File): void {
    setFile(chosenFile);
    upload.reset();
  }

  return (
    <Section title={translate('store-imports.upload.title')}>
      <FileDropZone file={file} onChange={chooseFile} />
      <Box>
        {upload.error && <ErrorNotice error={upload.error} />}
        <Stack
          direction="row"
          sx={{ alignItems: 'flex-end', justifyContent: 'space-between', flexWrap: 'wrap', gap: 2 }}
        >
          <Box sx={{ flex: '0 1 360px' }}>
            <DefaultCategoryField value={category} onChange={setCategory} />
          </Box>
          <Button
            variant="contained"
            disabled={!file}
            loading={upload.isPending}
            onClick={() => file && upload.mutate(file)}
          >
            {translate('store-imports.upload.submit')}
          </Button>
        </Stack>
      </Box>
    </Section>
  );
}

function TemplateSection(): ReactElement {
  const translate = useTranslate();
  const { language } = use(LanguageContext);
  return (
    <Section
      tile={<IconTile icon={TableChartOutlined} tone="success" />}
      title={translate('store-imports.template.title')}
      description={translate('store-imports.template.description')}
    >
      <Stack component="ul" sx={{ flexGrow: 1, gap: 1, m: 0, paddingInlineStart: 2.5, typography: 'body1' }}>
        {TEMPLATE_HINTS.map(hint => (
          <li key={hint}>{translate(`store-imports.template.hints.${hint}`)}</li>
        ))}
      </Stack>
      <DownloadButton path={`/admin/api/store-import-template?language=${language}`} fileName="qareeb-stores.xlsx">
        {translate('store-imports.template.download')}
      </DownloadButton>
    </Section>
  );
}

export function UploadPage(): ReactElement {
  const translate = useTranslate();
  return (
    <>
      <PageHeader
        title={translate('store-imports.create')}
        description={translate('store-imports.upload.description')}
      />
      <UploadSection />
      <Box
        sx={{ display: 'grid', gridTemplateColumns: 'repeat(auto-fit, minmax(min(100%, 380px), 1fr))', gap: 2, mt: 2 }}
      >
        <OverpassSection />
        <TemplateSection />
      </Box>
    </>
  );
}
