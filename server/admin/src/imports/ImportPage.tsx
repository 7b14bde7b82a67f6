import { Card, LinearProgress, Stack, Typography } from '@mui/material';
import { type ReactElement, useState } from 'react';
import { useTranslate } from 'react-admin';
import { useParams } from 'react-router-dom';

import { useFormatters } from '../i18n/useFormatters.ts';
import { RESOURCE_ICONS } from '../layout/resourceIcons.ts';
import { ListSkeleton } from '../lists/ListRows.tsx';
import { ErrorState } from '../ui/EmptyState.tsx';
import { ErrorNotice } from '../ui/ErrorNotice.tsx';
import { IconTile } from '../ui/IconTile.tsx';
import { PageHeader } from '../ui/PageHeader.tsx';
import { Section } from '../ui/Section.tsx';
import { ColumnSettings, type Settings } from './ColumnSettings.tsx';
import { PreviewActions, ResultActions } from './ImportActions.tsx';
import { getPhase, isRunning, type StoreImport, useStoreImport } from './importApi.ts';
import { PreviewRows } from './PreviewRows.tsx';
import { PHASE_TONES } from './tones.ts';

function getHintName(storeImport: StoreImport): string {
  const { format, mapping, category } = storeImport;
  const phase = getPhase(storeImport);
  const hasCategories = format === 'openstreetmap' || 'category' in mapping || Boolean(category);
  return phase === 'ready' && !hasCategories ? 'categoryMissing' : phase;
}

function StatusSection({ storeImport, isOutdated }: { storeImport: StoreImport; isOutdated: boolean }): ReactElement {
  const translate = useTranslate();
  const { formatNumber } = useFormatters();
  const { processedCount, totalCount, retainedCount, confirmedAt } = storeImport;
  const phase = getPhase(storeImport);
  const actions = confirmedAt ? (
    <ResultActions storeImport={storeImport} />
  ) : (
    <PreviewActions storeImport={storeImport} isOutdated={isOutdated} />
  );

  return (
    <Section
      tile={<IconTile icon={RESOURCE_ICONS['store-imports']} tone={PHASE_TONES[phase]} />}
      title={translate(`store-imports.phases.${phase}`)}
      description={translate(`store-imports.phaseHints.${isOutdated ? 'outdated' : getHintName(storeImport)}`, {
        count: formatNumber(retainedCount ?? 0),
      })}
      actions={!isRunning(storeImport) && phase !== 'undone' && actions}
    >
      {isRunning(storeImport) && (
        <Stack direction="row" sx={{ alignItems: 'center', gap: 2 }}>
          <LinearProgress
            variant="determinate"
            value={(100 * processedCount) / Math.max(totalCount, 1)}
            aria-label={translate(`store-imports.phases.${phase}`)}
            sx={{ flexGrow: 1, height: 8, borderRadius: 1, bgcolor: 'primary.light' }}
          />
          <Typography variant="body2">
            {translate('store-imports.progress', {
              processed: formatNumber(processedCount),
              total: formatNumber(totalCount),
            })}
          </Typography>
        </Stack>
      )}
    </Section>
  );
}

function ImportDetails({ storeImport }: { storeImport: StoreImport }): ReactElement {
  const [draft, setDraft] = useState<Settings>();
  const hasSettings = storeImport.status === 'ready' && storeImport.format !== 'openstreetmap';
  return (
    <Stack sx={{ gap: 2 }}>
      <StatusSection storeImport={storeImport} isOutdated={hasSettings && draft !== undefined} />
      {hasSettings && <ColumnSettings storeImport={storeImport} draft={draft} onDraftChange={setDraft} />}
      {['ready', 'completed'].includes(getPhase(storeImport)) && <PreviewRows storeImport={storeImport} />}
    </Stack>
  );
}

export function ImportPage(): ReactElement {
  const translate = useTranslate();
  const { formatDateTime } = useFormatters();
  const { id = '' } = useParams();
  const { data: storeImport, error, refetch } = useStoreImport(id);

  if (!storeImport) {
    return <Card>{error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />}</Card>;
  }
  const { fileName, format, sheetName, createdAt } = storeImport;
  const facts = [
    formatDateTime(createdAt),
    translate(`store-imports.formats.${format}`),
    sheetName && translate('store-imports.sheet', { name: sheetName }),
  ];
  return (
    <Stack sx={{ overflowWrap: 'anywhere' }}>
      <PageHeader title={fileName} description={facts.filter(Boolean).join(' • ')} />
      {error && <ErrorNotice error={error} />}
      <ImportDetails key={id} storeImport={storeImport} />
    </Stack>
  );
}
