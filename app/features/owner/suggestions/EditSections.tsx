import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isolateLtr } from '../../../i18n/bidi';
import { OptionalSection } from '../../../ui/forms/OptionalSection';
import { HoursField } from '../storeForm/hours/HoursField';
import { PhoneField } from '../storeForm/PhoneField';
import { AddressField } from '../storeForm/position/AddressField';
import { PositionField } from '../storeForm/position/PositionField';
import type { SectionProps } from '../storeForm/sections/sectionState';

export function EditSections({ form, getFieldRef }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { dirtyFields, errors } = useFormState({ control });
  const [phone, address, serviceRadiusKm] = useWatch({ control, name: ['phone', 'address', 'serviceRadiusKm'] });

  return (
    <>
      <OptionalSection
        icon="clock-outline"
        title={t('suggestions.kinds.hours')}
        summary={t('suggestions.hoursSummary')}
        hasValues={Boolean(dirtyFields.hours)}
        needsAttention={Boolean(errors.hours)}
      >
        <HoursField form={form} getFieldRef={getFieldRef} />
      </OptionalSection>
      <OptionalSection
        icon="phone-outline"
        title={t('suggestions.kinds.phone')}
        summary={phone ? isolateLtr(phone) : t('suggestions.unknownValue')}
        hasValues={Boolean(dirtyFields.phone)}
        needsAttention={Boolean(errors.phone)}
      >
        <View ref={getFieldRef('phone')}>
          <PhoneField control={control} name="phone" label={t('storeForm.phone')} icon="phone-outline" />
        </View>
      </OptionalSection>
      {serviceRadiusKm === null && (
        <OptionalSection
          icon="map-marker-outline"
          title={t('suggestions.kinds.position')}
          summary={address || t('suggestions.positionSummary')}
          hasValues={Boolean(dirtyFields.address || dirtyFields.position)}
          needsAttention={Boolean(errors.address || errors.position)}
        >
          <View ref={getFieldRef('address')}>
            <AddressField control={control} />
          </View>
          <View ref={getFieldRef('position')}>
            <PositionField control={control} isApproximate={false} />
          </View>
        </OptionalSection>
      )}
    </>
  );
}
