import type { ArabicStrings } from '../stringTypes';

export const en = {
  promptTitle: 'Sign in to continue',
  signIn: 'Sign in',
  signUp: 'Create an account',
};

export const ar: ArabicStrings<typeof en> = {
  promptTitle: 'سجّل الدخول للمتابعة',
  signIn: 'تسجيل الدخول',
  signUp: 'أنشئ حسابًا',
};
