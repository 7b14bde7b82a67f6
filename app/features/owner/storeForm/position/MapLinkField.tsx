import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '../../../../services/device/geolocation/geolocation';
import { Button } from '../../../../ui/Button';
import { TextField } from '../../../../ui/forms/TextField';
import { EXAMPLE_COORDINATES, usePastedPosition } from './usePastedPosition';

interface MapLinkFieldProps {
  initialText?: string;
  submitLabel: string;
  onParsed: (position: Coordinates) => void;
}

/** A field for a map link or coordinates, and the button that reads it. */
export function MapLinkField({ initialText = '', submitLabel, onParsed }: MapLinkFieldProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const { parseText, isPending, failure } = usePastedPosition(onParsed);

  return (
    <>
      <TextField
        label={t('storeForm.position.coordinates')}
        value={text}
        placeholder={EXAMPLE_COORDINATES}
        icon="link-variant"
        errorMessage={failure?.text === text ? failure.message : undefined}
        isLeftToRight
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={() => parseText(text)}
      />
      <Button
        label={submitLabel}
        isLoading={isPending}
        isDisabled={text.trim() === ''}
        onPress={() => parseText(text)}
      />
    </>
  );
}
