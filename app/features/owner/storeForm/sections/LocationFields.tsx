import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '../../../../ui/forms/Field';
import { SelectField } from '../../../../ui/forms/SelectField';
import { Notice } from '../../../../ui/Notice';
import { SegmentedControl } from '../../../../ui/SegmentedControl';
import { AddressField } from '../position/AddressField';
import { PositionField } from '../position/PositionField';
import type { SectionProps } from './sectionState';

const RADIUS_CHOICES_KM = [2, 5, 10, 15, 20, 30, 50];
const DEFAULT_RADIUS_KM = 10;

/** Where the store is: at an address that customers visit, or in an area that it serves. */
export function LocationFields({ form, getFieldRef }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { field: radius } = useController({ control, name: 'serviceRadiusKm' });
  const isServiceArea = radius.value !== null;
  const radiusOptions = [...new Set([...RADIUS_CHOICES_KM, radius.value ?? DEFAULT_RADIUS_KM])]
    .sort((first, second) => first - second)
    .map(value => ({ value, label: t('storeForm.location.radiusOption', { radiusKm: value }) }));

  function changeLocationKind(becomesServiceArea: boolean): void {
    if (becomesServiceArea === isServiceArea) {
      return;
    }
    const savedRadiusKm = form.formState.defaultValues?.serviceRadiusKm;
    radius.onChange(becomesServiceArea ? (savedRadiusKm ?? DEFAULT_RADIUS_KM) : null);

    // The saved position of a service-area store is rounded, so it cannot become the pin of an address.
    if (savedRadiusKm && becomesServiceArea) {
      form.resetField('position');
    } else if (savedRadiusKm) {
      form.setValue('position', null, { shouldDirty: true });
    }
  }

  return (
    <>
      <Field label={t('storeForm.location.question')}>
        <SegmentedControl
          options={[
            { value: false, label: t('storeForm.location.atAddress') },
            { value: true, label: t('storeForm.location.serviceArea') },
          ]}
          value={isServiceArea}
          onChange={changeLocationKind}
        />
      </Field>
      {isServiceArea ? (
        <>
          <Notice tone="success" icon="shield-lock-outline" message={t('storeForm.location.privacyNotice')} />
          <SelectField
            label={t('storeForm.location.radius')}
            options={radiusOptions}
            value={radius.value}
            onChange={radius.onChange}
          />
        </>
      ) : (
        <View ref={getFieldRef('address')}>
          <AddressField control={control} />
        </View>
      )}
      <View ref={getFieldRef('position')}>
        <PositionField control={control} isApproximate={isServiceArea} />
      </View>
    </>
  );
}
