import OpenInNewOutlined from '@mui/icons-material/OpenInNewOutlined';
import PublicOutlined from '@mui/icons-material/PublicOutlined';
import { Box, Button, TextField } from '@mui/material';
import { type ReactElement, useState } from 'react';
import { useTranslate } from 'react-admin';

import { buildOverpassQuery } from '../../../src/features/operations/storeImport/osm/overpassQuery.ts';
import { IconTile } from '../ui/IconTile.tsx';
import { Section } from '../ui/Section.tsx';

const EXAMPLE_CITY = 'Berlin';

export function OverpassSection(): ReactElement {
  const translate = useTranslate();
  const [cityName, setCityName] = useState(EXAMPLE_CITY);
  const query = buildOverpassQuery(cityName);

  return (
    <Section
      tile={<IconTile icon={PublicOutlined} tone="info" />}
      title={translate('store-imports.overpass.title')}
      description={translate('store-imports.overpass.description')}
    >
      <TextField
        label={translate('store-imports.overpass.city')}
        placeholder={EXAMPLE_CITY}
        helperText={translate('store-imports.overpass.steps')}
        value={cityName}
        onChange={event => setCityName(event.target.value)}
      />
      <Box
        component="pre"
        dir="ltr"
        tabIndex={0}
        sx={{
          height: 132,
          m: 0,
          p: 1.5,
          overflow: 'auto',
          userSelect: 'all',
          fontSize: 12,
          borderRadius: 1,
          bgcolor: 'secondary.light',
        }}
      >
        {query}
      </Box>
      <Button
        variant="outlined"
        startIcon={<OpenInNewOutlined />}
        href={`https://overpass-turbo.eu/?Q=${encodeURIComponent(query)}&R`}
        target="_blank"
        rel="noreferrer"
      >
        {translate('store-imports.overpass.open')}
      </Button>
    </Section>
  );
}
