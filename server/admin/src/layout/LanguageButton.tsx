import LanguageOutlined from '@mui/icons-material/LanguageOutlined';
import { Button } from '@mui/material';
import { type ReactElement, use } from 'react';

import { LanguageContext } from '../i18n/languages.ts';

const LANGUAGE_NAMES = { ar: 'العربية', en: 'English' };

export function LanguageButton(): ReactElement {
  const { language, changeLanguage } = use(LanguageContext);
  const otherLanguage = language === 'ar' ? 'en' : 'ar';
  return (
    <Button
      color="secondary"
      lang={otherLanguage}
      startIcon={<LanguageOutlined />}
      onClick={() => changeLanguage(otherLanguage)}
    >
      {LANGUAGE_NAMES[otherLanguage]}
    </Button>
  );
}
