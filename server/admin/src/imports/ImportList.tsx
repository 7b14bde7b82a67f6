import { Button, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';

import type { Schemas } from '../api/types.ts';
import { useFormatters } from '../i18n/useFormatters.ts';
import { RESOURCE_ICONS } from '../layout/resourceIcons.ts';
import { ListPage } from '../lists/ListPage.tsx';
import { ListRow, RowText } from '../lists/ListRow.tsx';
import { Badge } from '../ui/Badge.tsx';
import { DownloadButton } from '../ui/DownloadButton.tsx';
import { IconTile } from '../ui/IconTile.tsx';
import { Section } from '../ui/Section.tsx';
import { getPhase } from './importApi.ts';
import { OUTCOMES, PHASE_TONES } from './tones.ts';

function ImportRow({ entry }: { entry: Schemas['StoreImportSummary'] }): ReactElement {
  const translate = useTranslate();
  const { formatDateTime, formatNumber } = useFormatters();
  const phase = getPhase(entry);
  const counts = OUTCOMES.filter(outcome => entry.counts[outcome] > 0).map(
    outcome => `${translate(`store-imports.outcomes.${outcome}`)}: ${formatNumber(entry.counts[outcome])}`,
  );
  return (
    <ListRow
      tile={<IconTile icon={RESOURCE_ICONS['store-imports']} tone={PHASE_TONES[phase]} />}
      title={entry.fileName}
      badges={<Badge labelKey={`store-imports.phases.${phase}`} tone={PHASE_TONES[phase]} />}
      facts={[translate(`store-imports.formats.${entry.format}`), formatDateTime(entry.createdAt)]}
      actions={
        <Button component={Link} to={`/store-imports/${entry.id}/show`}>
          {translate('store-imports.open')}
        </Button>
      }
    >
      <RowText text={counts.join(' • ')} />
    </ListRow>
  );
}

export function ImportList(): ReactElement {
  const translate = useTranslate();
  return (
    <>
      <ListPage resource="store-imports" row={ImportRow} />
      <Stack sx={{ mt: 3 }}>
        <Section
          title={translate('store-imports.export.title')}
          description={translate('store-imports.export.description')}
          actions={
            <DownloadButton path="/admin/api/openstreetmap-export" fileName="openstreetmap-listings.csv">
              {translate('store-imports.export.download')}
            </DownloadButton>
          }
        />
      </Stack>
    </>
  );
}
