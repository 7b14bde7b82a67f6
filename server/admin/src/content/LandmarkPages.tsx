import { Button } from '@mui/material';
import type { ReactElement } from 'react';
import { required, TextInput, useTranslate } from 'react-admin';

import type { Schemas } from '../api/types.ts';
import { ContentForm } from '../forms/ContentForm.tsx';
import { ImageUploadInput } from '../forms/ImageUploadInput.tsx';
import { useFormatters } from '../i18n/useFormatters.ts';
import { RESOURCE_ICONS } from '../layout/resourceIcons.ts';
import { ListPage } from '../lists/ListPage.tsx';
import { ListRow } from '../lists/ListRow.tsx';
import { EditLink } from '../ui/EditLink.tsx';
import { IconTile } from '../ui/IconTile.tsx';
import { buildMapUrl } from '../ui/mapUrl.ts';

function LandmarkRow({ entry: landmark }: { entry: Schemas['AdminLandmark'] }): ReactElement {
  const translate = useTranslate();
  const { formatCountry } = useFormatters();
  return (
    <ListRow
      tile={<IconTile icon={RESOURCE_ICONS.landmarks} tone="info" imageUrl={landmark.thumbnailUrl} />}
      title={landmark.name}
      facts={[formatCountry(landmark.country), landmark.coordinates]}
      actions={
        <>
          <Button color="secondary" href={buildMapUrl(landmark)} target="_blank" rel="noreferrer">
            {translate('landmarks.showOnMap')}
          </Button>
          <EditLink path={`/landmarks/${landmark.id}`} />
        </>
      }
    />
  );
}

export function LandmarkList(): ReactElement {
  return <ListPage resource="landmarks" row={LandmarkRow} isSearchable />;
}

export function LandmarkForm(): ReactElement {
  return (
    <ContentForm
      sideInputs={
        <>
          <ImageUploadInput
            source="photos"
            label="landmarks.fields.photos"
            helperText="landmarks.photosHint"
            aspectRatio={4 / 3}
            maxCount={10}
          />
          <TextInput
            source="countryOverride"
            label="landmarks.fields.countryOverride"
            helperText="landmarks.countryHint"
          />
        </>
      }
    >
      <TextInput source="name" label="landmarks.fields.name" helperText={false} validate={required()} />
      <TextInput
        source="coordinates"
        label="landmarks.fields.coordinates"
        helperText="landmarks.coordinatesHint"
        validate={required()}
      />
      <TextInput
        source="guide"
        label="landmarks.fields.guide"
        helperText="form.paragraphsHint"
        validate={required()}
        multiline
        minRows={9}
      />
    </ContentForm>
  );
}
