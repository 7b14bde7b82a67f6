import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionalSection } from '../../../../ui/forms/OptionalSection';
import { HoursField } from '../hours/HoursField';
import { type SectionProps, useSectionState } from './sectionState';

interface HoursSectionProps extends SectionProps {
  /** The default addresses the owner. */
  title?: string;
  startsExpanded?: boolean;
}

export function HoursSection({ form, getFieldRef, title, startsExpanded }: HoursSectionProps): ReactElement {
  const { t } = useTranslation();
  const sectionState = useSectionState(form, ['hours']);

  return (
    <OptionalSection
      icon="clock-outline"
      title={title ?? t('storeForm.schedule.title')}
      summary={t('storeForm.schedule.summary')}
      startsExpanded={startsExpanded}
      {...sectionState}
    >
      <HoursField form={form} getFieldRef={getFieldRef} />
    </OptionalSection>
  );
}
