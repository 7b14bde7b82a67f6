import type { ArabicStrings } from '../stringTypes';

export const en = {
  title: 'Send feedback',
  heading: 'Help us improve Qareeb',
  introduction: 'Your message goes straight to the Qareeb team.',
  topics: { suggestion: 'Idea', problem: 'Problem', other: 'Other' },
  messageLabel: 'Your message',
  placeholders: {
    suggestion: 'What would make Qareeb more useful to you?',
    problem: 'What were you doing, and what went wrong?',
    other: 'What would you like to tell us?',
  },
  contactLabel: 'E-mail for a reply',
  memberContact: 'If we need to reply, we will write to {{email}}',
  submit: 'Send',
  sent: 'Thank you. Your message has reached us.',
};

export const ar: ArabicStrings<typeof en> = {
  title: 'أرسل ملاحظاتك',
  heading: 'ساعدنا في تحسين «قريب»',
  introduction: 'تصل رسالتك إلى فريق «قريب» مباشرة.',
  topics: { suggestion: 'اقتراح', problem: 'مشكلة', other: 'أمر آخر' },
  messageLabel: 'رسالتك',
  placeholders: {
    suggestion: 'ما الذي يجعل «قريب» أنفع لك؟',
    problem: 'ماذا كنت تفعل، وما الذي حدث؟',
    other: 'بماذا تودّ أن تخبرنا؟',
  },
  contactLabel: 'بريدك لنردّ عليك',
  memberContact: 'إن احتجنا إلى الردّ فسنكتب إلى {{email}}',
  submit: 'إرسال',
  sent: 'شكرًا لك. وصلتنا رسالتك.',
};
