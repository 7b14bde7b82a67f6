import type { StaffRole } from '../../../database/tables.js';
import type { Mail } from '../../../integrations/mailer.ts';
import { renderTemplate } from '../../../templates.ts';
import type { Language } from '../../platform/users/schemas.ts';
import { INVITATION_LIFETIME_DAYS } from './invitationRows.ts';

const MAIL_STRINGS = {
  ar: {
    appName: 'قريب',
    composeSubject: (storeName: string) => `دعوة للانضمام إلى فريق «${storeName}» في قريب`,
    introduction: 'دُعيت للانضمام إلى فريق هذا المتجر:',
    manager: 'دورك: مدير. تعدّل المتجر ومنتجاته وعروضه، وتردّ على التقييمات، وتصرف قسائم الزبائن.',
    cashier: 'دورك: كاشير. تصرف قسائم الزبائن من هاتفك.',
    action: 'اعرض الدعوة',
    footer: `لقبولها سجّل الدخول إلى «قريب» أو أنشئ حسابًا بهذا البريد خلال ${INVITATION_LIFETIME_DAYS} أيام. إن كنت لا تعرف هذا المتجر فتجاهل هذه الرسالة.`,
  },
  en: {
    appName: 'Qareeb',
    composeSubject: (storeName: string) => `Join the staff of “${storeName}” on Qareeb`,
    introduction: 'You are invited to join the staff of this store:',
    manager: 'Your role: manager. You edit the store, its items and offers, reply to reviews and redeem vouchers.',
    cashier: 'Your role: cashier. You redeem customers’ vouchers with your own phone.',
    action: 'View the invitation',
    footer: `To accept, sign in to Qareeb or create an account with this e-mail address within ${INVITATION_LIFETIME_DAYS} days. If you do not know this store, ignore this message.`,
  },
};

interface MailFacts {
  email: string;
  language: Language;
  storeName: string;
  role: StaffRole;
  url: string;
}

export function composeInvitationMail({ email, language, storeName, role, url }: MailFacts): Mail {
  const { composeSubject, appName, introduction, action, footer, [role]: roleText } = MAIL_STRINGS[language];
  const subject = composeSubject(storeName);

  return {
    to: email,
    subject,
    text: [introduction, storeName, roleText, `${action}:\n${url}`, footer].join('\n\n'),
    html: renderTemplate('invitationMail', {
      language,
      appName,
      subject,
      introduction,
      storeName,
      roleText,
      action,
      url,
      footer,
    }),
  };
}
