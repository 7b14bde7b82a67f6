import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { isolateLtr } from '../../../../i18n/bidi';
import type { Coordinates } from '../../../../services/device/geolocation/geolocation';
import { useServices } from '../../../../services/services';
import { Field } from '../../../../ui/forms/Field';
import { PickerField } from '../../../../ui/forms/PickerField';
import { formatCoordinates } from '../../../common/location/formatCoordinates';
import type { StoreFormValues } from '../storeFormValues';
import { CoordinatesSheet } from './CoordinatesSheet';
import { MapPickerSheet } from './MapPickerSheet';
import { MapPreview } from './MapPreview';

interface PositionFieldProps {
  control: Control<StoreFormValues>;
  /** The server will round the position. */
  isApproximate: boolean;
}

/** The store's position, which changes only when the owner confirms one in a sheet. */
export function PositionField({ control, isApproximate }: PositionFieldProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  // The position gives the country of a local number, so a new one outdates the errors of `deps`.
  const { field, fieldState } = useController({ control, name: 'position', rules: { deps: ['phone', 'whatsapp'] } });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const position = field.value;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function confirmPosition(confirmedPosition: Coordinates): void {
    field.onChange(confirmedPosition);
    setIsSheetVisible(false);
  }

  const fieldProps = { label: t('storeForm.position.label'), errorMessage: fieldState.error?.message };
  const sheetProps = { initialPosition: position, onConfirm: confirmPosition, onClose: () => setIsSheetVisible(false) };

  if (!MapView) {
    return (
      <>
        <PickerField
          {...fieldProps}
          valueLabel={position ? isolateLtr(formatCoordinates(position)) : undefined}
          onPress={openSheet}
        />
        {isSheetVisible && <CoordinatesSheet {...sheetProps} />}
      </>
    );
  }
  return (
    <Field {...fieldProps} hint={position ? t('storeForm.position.changeHint') : undefined}>
      <MapPreview MapView={MapView} position={position} hasError={fieldState.invalid} onPress={openSheet} />
      {isSheetVisible && <MapPickerSheet MapView={MapView} isApproximate={isApproximate} {...sheetProps} />}
    </Field>
  );
}
