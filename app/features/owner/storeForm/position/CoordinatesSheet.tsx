import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isolateLtr } from '../../../../i18n/bidi';
import type { Coordinates } from '../../../../services/device/geolocation/geolocation';
import { Button } from '../../../../ui/Button';
import { TextField } from '../../../../ui/forms/TextField';
import { Sheet } from '../../../../ui/sheets/Sheet';
import { Text } from '../../../../ui/Text';
import { formatCoordinates } from '../../../common/location/formatCoordinates';
import { parseCoordinates } from './coordinatesText';
import { LocateButton } from './LocateButton';

const EXAMPLE_COORDINATES = isolateLtr('52.4865,\u00A013.4394');

interface CoordinatesSheetProps {
  initialPosition: Coordinates | null;
  onConfirm: (position: Coordinates) => void;
  onClose: () => void;
}

/** Sets the store's position in a build that has no map. */
export function CoordinatesSheet({ initialPosition, onConfirm, onClose }: CoordinatesSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialPosition ? formatCoordinates(initialPosition) : '');
  const [rejectedText, setRejectedText] = useState<string>();

  function confirmText(): void {
    const position = parseCoordinates(text);
    if (position) {
      onConfirm(position);
    } else {
      setRejectedText(text);
    }
  }

  return (
    <Sheet
      isVisible
      title={t('storeForm.position.label')}
      footer={<Button label={t('storeForm.position.confirm')} onPress={confirmText} />}
      onClose={onClose}
    >
      {/* The field comes first, so that it stays visible above the keyboard in a short window. */}
      <TextField
        label={t('storeForm.position.coordinates')}
        value={text}
        placeholder={EXAMPLE_COORDINATES}
        errorMessage={
          text === rejectedText
            ? t('storeForm.position.coordinatesInvalid', { example: EXAMPLE_COORDINATES })
            : undefined
        }
        isLeftToRight
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={confirmText}
      />
      <Text color="textSecondary">{t('storeForm.position.instructionsWithoutMap')}</Text>
      <LocateButton onLocated={position => setText(formatCoordinates(position))} />
    </Sheet>
  );
}
