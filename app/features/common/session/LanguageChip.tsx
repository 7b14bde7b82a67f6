import type { ReactElement } from 'react';

import { LANGUAGE_NAMES, useLanguage } from '../../../i18n/language';
import { useAppDispatch } from '../../../state/hooks';
import { Chip } from '../../../ui/Chip';
import { updatePreferences } from './preferencesSlice';

/** Offers the language that is not the current one. */
export function LanguageChip(): ReactElement {
  const dispatch = useAppDispatch();
  const language = useLanguage() === 'ar' ? 'en' : 'ar';

  return <Chip icon="web" label={LANGUAGE_NAMES[language]} onPress={() => dispatch(updatePreferences({ language }))} />;
}
