import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import fieldLimits from '../../../services/api/fieldLimits.json';
import { Text } from '../../../ui/Text';
import { PhotoField } from '../../common/photoUpload/PhotoField';
import { SpecialHoursSection } from './hours/SpecialHoursSection';
import { ContactSection } from './sections/ContactSection';
import { DescriptionSection } from './sections/DescriptionSection';
import { FactsSection } from './sections/FactsSection';
import { HoursSection } from './sections/HoursSection';
import { IdentityFields } from './sections/IdentityFields';
import { LocationFields } from './sections/LocationFields';
import type { SectionProps } from './sections/sectionState';

const limits = fieldLimits.createStore;

interface StoreFieldsProps extends SectionProps {
  isDraft: boolean;
  /** Opens the hours, and receives their offset from the first field. */
  onHoursLayout?: (y: number) => void;
}

export function StoreFields({ form, getFieldRef, isDraft, onHoursLayout }: StoreFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;

  return (
    <>
      <View ref={getFieldRef('photos')}>
        <PhotoField control={control} name="photos" maxCount={limits.photos.maxItems} />
      </View>
      <IdentityFields form={form} getFieldRef={getFieldRef} />
      <LocationFields form={form} getFieldRef={getFieldRef} />
      {isDraft && (
        <Text variant="caption" color="textSecondary">
          {t('storeForm.optionalSections')}
        </Text>
      )}
      <ContactSection form={form} getFieldRef={getFieldRef} />
      <DescriptionSection form={form} getFieldRef={getFieldRef} />
      <FactsSection form={form} />
      <View onLayout={event => onHoursLayout?.(event.nativeEvent.layout.y)}>
        <HoursSection form={form} getFieldRef={getFieldRef} startsExpanded={onHoursLayout !== undefined} />
      </View>
      <SpecialHoursSection form={form} getFieldRef={getFieldRef} />
    </>
  );
}
