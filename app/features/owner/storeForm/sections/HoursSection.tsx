import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionalSection } from '../../../../ui/forms/OptionalSection';
import { HoursField } from '../hours/HoursField';
import { type SectionProps, useSectionState } from './sectionState';

/** The default `title` addresses the owner. */
export function HoursSection({ form, getFieldRef, title }: SectionProps & { title?: string }): ReactElement {
  const { t } = useTranslation();
  const sectionState = useSectionState(form, ['hours']);

  return (
    <OptionalSection
      icon="clock-outline"
      title={title ?? t('storeForm.schedule.title')}
      summary={t('storeForm.schedule.summary')}
      {...sectionState}
    >
      <HoursField form={form} getFieldRef={getFieldRef} />
    </OptionalSection>
  );
}
