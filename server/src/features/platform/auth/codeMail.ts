import type { EmailCodePurpose } from '../../../database/tables.js';
import type { Mail } from '../../../integrations/mailer.ts';
import { renderTemplate } from '../../../templates.ts';
import type { Language } from '../users/schemas.ts';
import { CODE_LIFETIME_MINUTES } from './emailCodes.ts';

const MAIL_STRINGS = {
  ar: {
    appName: 'قريب',
    verify: { subject: 'رمز تأكيد بريدك في قريب', instruction: 'أدخل هذا الرمز في التطبيق لتأكيد بريدك الإلكتروني:' },
    reset: { subject: 'رمز استعادة حسابك في قريب', instruction: 'أدخل هذا الرمز في التطبيق لتعيين كلمة مرور جديدة:' },
    footer: `الرمز صالح لمدة ${CODE_LIFETIME_MINUTES} دقيقة. إن لم تطلبه فتجاهل هذه الرسالة.`,
  },
  en: {
    appName: 'Qareeb',
    verify: {
      subject: 'Your Qareeb verification code',
      instruction: 'Enter this code in the app to verify your e-mail:',
    },
    reset: {
      subject: 'Your Qareeb password reset code',
      instruction: 'Enter this code in the app to set a new password:',
    },
    footer: `The code is valid for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this message.`,
  },
};

export function composeCodeMail(
  recipient: { email: string; language: Language },
  purpose: EmailCodePurpose,
  code: string,
): Mail {
  const { email, language } = recipient;
  const { appName, footer } = MAIL_STRINGS[language];
  const { subject, instruction } = MAIL_STRINGS[language][purpose];

  return {
    to: email,
    subject,
    text: [instruction, code, footer].join('\n\n'),
    html: renderTemplate('codeMail', { language, appName, subject, instruction, code, footer }),
  };
}
