import { Box, Button } from '@mui/material';
import type { ReactNode } from 'react';
import { useGetList, useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';

import { RESOURCE_ICONS } from '../layout/resourceIcons.ts';
import { IconTile } from '../ui/IconTile.tsx';
import { Section } from '../ui/Section.tsx';

/** It renders nothing once the directory has a store. */
export function FirstImportPrompt(): ReactNode {
  const translate = useTranslate();
  const { data: stores } = useGetList('stores', { pagination: { page: 1, perPage: 1 } });
  return (
    stores?.length === 0 && (
      <Box sx={{ mb: 3 }}>
        <Section
          tile={<IconTile icon={RESOURCE_ICONS['store-imports']} />}
          title={translate('overview.firstImport')}
          description={translate('store-imports.description')}
          actions={
            <Button variant="contained" component={Link} to="/store-imports/create">
              {translate('store-imports.create')}
            </Button>
          }
        />
      </Box>
    )
  );
}
