import type { ArabicStrings } from '../stringTypes';

export const en = {
  promptTitle: 'Sign in to continue',
  signIn: 'Sign in',
  signUp: 'Create an account',
  draftSaved: 'You were signed out. Sign in and reopen the form to get your changes back.',
  draftRestored: 'Your unsaved changes have been restored',
};

export const ar: ArabicStrings<typeof en> = {
  promptTitle: 'سجّل الدخول للمتابعة',
  signIn: 'تسجيل الدخول',
  signUp: 'أنشئ حسابًا',
  draftSaved: 'انتهت جلستك. سجّل الدخول وافتح النموذج لتستعيد ما كتبته.',
  draftRestored: 'استعدنا تعديلاتك غير المحفوظة',
};
