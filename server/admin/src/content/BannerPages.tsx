import BarChartOutlined from '@mui/icons-material/BarChartOutlined';
import { Button, Link } from '@mui/material';
import type { ReactElement } from 'react';
import { required, TextInput, useTranslate } from 'react-admin';
import { Link as RouterLink } from 'react-router-dom';

import type { Schemas } from '../api/types.ts';
import { ChoiceInput } from '../forms/ChoiceInput.tsx';
import { ContentForm } from '../forms/ContentForm.tsx';
import { ImageUploadInput } from '../forms/ImageUploadInput.tsx';
import { TimestampInput } from '../forms/TimestampInput.tsx';
import { useFormatters } from '../i18n/useFormatters.ts';
import { RESOURCE_ICONS } from '../layout/resourceIcons.ts';
import { ListPage } from '../lists/ListPage.tsx';
import { ListRow } from '../lists/ListRow.tsx';
import { StatusBadge } from '../ui/Badge.tsx';
import { EditLink } from '../ui/EditLink.tsx';
import { IconTile } from '../ui/IconTile.tsx';
import { TargetAreaInputs, TargetAreaNote } from './TargetArea.tsx';

const IMAGE_ASPECT_RATIO = 1200 / 420;
const PLACEMENTS: Schemas['BannerPlacement'][] = ['home', 'search', 'map'];
const PLACEMENT_CHOICES = { source: 'placement', values: PLACEMENTS, labelPrefix: 'banners.placements' };

function BannerRow({ entry: banner }: { entry: Schemas['AdminBanner'] }): ReactElement {
  const translate = useTranslate();
  const { formatDateTime } = useFormatters();
  const period = translate('banners.period', {
    start: formatDateTime(banner.startsAt),
    end: formatDateTime(banner.endsAt),
  });
  return (
    <ListRow
      tile={<IconTile icon={RESOURCE_ICONS.banners} imageUrl={banner.imageUrl} aspectRatio={IMAGE_ASPECT_RATIO} />}
      title={banner.title ?? translate('banners.untitled')}
      badges={<StatusBadge status={banner.status} />}
      facts={[banner.advertiser, translate(`banners.placements.${banner.placement}`), period]}
      actions={
        <>
          <Button
            component={RouterLink}
            to={`/banners/${banner.id}/show`}
            state={{ _scrollToTop: true }}
            color="secondary"
            startIcon={<BarChartOutlined />}
          >
            {translate('advertising.statistics')}
          </Button>
          <EditLink path={`/banners/${banner.id}`} />
        </>
      }
    >
      <Link dir="ltr" variant="body2" href={banner.targetUrl} target="_blank" rel="noreferrer">
        {banner.targetUrl}
      </Link>
      <TargetAreaNote entry={banner} />
    </ListRow>
  );
}

export function BannerList(): ReactElement {
  return <ListPage resource="banners" row={BannerRow} tabs={PLACEMENT_CHOICES} />;
}

export function BannerForm(): ReactElement {
  return (
    <ContentForm
      sideInputs={
        <>
          <ChoiceInput label="banners.fields.placement" {...PLACEMENT_CHOICES} />
          <TimestampInput source="startsAt" label="banners.fields.startsAt" helperText="form.startHint" />
          <TimestampInput source="endsAt" label="banners.fields.endsAt" helperText={false} validate={required()} />
          <TargetAreaInputs />
        </>
      }
    >
      <ImageUploadInput
        source="imageUrl"
        label="banners.fields.imageUrl"
        helperText="banners.imageHint"
        validate={required()}
        aspectRatio={IMAGE_ASPECT_RATIO}
      />
      <TextInput
        source="targetUrl"
        type="url"
        label="banners.fields.targetUrl"
        helperText="banners.targetUrlHint"
        validate={required()}
      />
      <TextInput
        source="advertiser"
        label="advertising.advertiser"
        helperText="advertising.bannerAdvertiserHint"
        validate={required()}
      />
      <TextInput source="title" label="banners.fields.title" helperText="banners.titleHint" />
      <TextInput source="subtitle" label="banners.fields.subtitle" helperText={false} />
    </ContentForm>
  );
}
