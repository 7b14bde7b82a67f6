import { Box, FormHelperText, Typography } from '@mui/material';
import type { PropsWithChildren, ReactElement } from 'react';
import {
  BooleanInput,
  CheckboxGroupInput,
  NumberInput,
  required,
  SelectInput,
  TextInput,
  useTranslate,
} from 'react-admin';

import type { Schemas } from '../api/types.ts';
import { ContentForm } from '../forms/ContentForm.tsx';
import { ImageUploadInput } from '../forms/ImageUploadInput.tsx';
import { englishStoreMessages } from '../i18n/englishStoreMessages.ts';

type ChoiceGroup = 'categories' | 'halalStatuses' | 'attributes' | 'weekdays';

const CONTACT_INPUT_TYPES = { phone: 'tel', whatsapp: 'tel', website: 'url', instagram: 'url', facebook: 'url' };

/** The compiler checks that each group of messages has every value of its API type. */
function listChoices(group: ChoiceGroup): { id: string; name: string }[] {
  return Object.keys(englishStoreMessages.storeForm[group]).map(id => ({ id, name: `storeForm.${group}.${id}` }));
}

/** An emptied input holds null, whereas the API takes empty text, and no entry for a closed day. */
function toRequestBody(values: Partial<Schemas['AdminStoreDetails']>): object {
  return {
    ...values,
    specialty: values.specialty ?? '',
    description: values.description ?? '',
    address: values.address ?? '',
    hours: Object.fromEntries(Object.entries(values.hours ?? {}).filter(([, dayHours]) => dayHours?.trim())),
  };
}

function InputGrid({ children }: PropsWithChildren): ReactElement {
  return <Box sx={{ display: 'grid', gridTemplateColumns: { xs: '100%', sm: '1fr 1fr' }, gap: 2 }}>{children}</Box>;
}

function HoursInputs(): ReactElement {
  const translate = useTranslate();
  return (
    <>
      <div>
        <Typography variant="h2">{translate('storeForm.hours')}</Typography>
        <FormHelperText>{translate('storeForm.hoursHint')}</FormHelperText>
      </div>
      <InputGrid>
        {listChoices('weekdays').map(({ id, name }) => (
          <TextInput key={id} source={`hours.${id}`} label={name} helperText={false} />
        ))}
      </InputGrid>
    </>
  );
}

export function StoreForm(): ReactElement {
  const translate = useTranslate();
  return (
    <ContentForm
      transform={toRequestBody}
      isDeletable={false}
      descriptionKey="storeForm.introduction"
      sideInputs={
        <>
          <ImageUploadInput
            source="photos"
            label="storeForm.photos"
            helperText="storeForm.photosHint"
            aspectRatio={4 / 3}
            maxCount={10}
          />
          <SelectInput
            source="halal"
            label="storeForm.halal"
            helperText="storeForm.factsHint"
            choices={listChoices('halalStatuses')}
            emptyText="storeForm.unknown"
            slotProps={{ select: { displayEmpty: true } }}
          />
          <CheckboxGroupInput
            source="attributes"
            label="storeForm.features"
            helperText={false}
            choices={listChoices('attributes')}
            row={false}
          />
          <BooleanInput source="isDistinct" label="storeForm.isDistinct" helperText="storeForm.isDistinctHint" />
        </>
      }
    >
      <TextInput source="name" label="storeForm.name" helperText={false} validate={required()} />
      <InputGrid>
        <SelectInput
          source="category"
          label="storeForm.category"
          helperText={false}
          choices={listChoices('categories')}
          validate={required()}
          margin="none"
        />
        <TextInput source="specialty" label="storeForm.specialty" helperText={false} />
      </InputGrid>
      <TextInput source="address" label="storeForm.address" helperText={false} />
      <TextInput
        source="coordinates"
        label="landmarks.fields.coordinates"
        helperText="landmarks.coordinatesHint"
        validate={required()}
      />
      <NumberInput source="serviceRadiusKm" label="storeForm.serviceRadius" helperText="storeForm.serviceRadiusHint" />
      <TextInput source="description" label="storeForm.description" helperText={false} multiline minRows={3} />
      <Typography variant="h2">{translate('storeForm.contacts')}</Typography>
      <InputGrid>
        {Object.entries(CONTACT_INPUT_TYPES).map(([source, type]) => (
          <TextInput key={source} source={source} type={type} label={`storeForm.${source}`} helperText={false} />
        ))}
      </InputGrid>
      <HoursInputs />
    </ContentForm>
  );
}
