import type { Request } from 'express';

import { getIdParameter, type PageContext } from './pageHandler.ts';

const ENGLISH_TEXT = {
  title: 'You are invited to a store’s staff',
  message:
    'Get Qareeb, then sign in or create an account with the e-mail address that received this link. The invitation is on your Account tab.',
  getApp: 'Get the app',
};

const ARABIC_TEXT: typeof ENGLISH_TEXT = {
  title: 'لديك دعوة إلى فريق متجر',
  message: 'حمّل تطبيق قريب، ثم سجّل الدخول أو أنشئ حسابًا بالبريد الذي وصله هذا الرابط. تجد الدعوة في صفحة حسابك.',
  getApp: 'حمّل التطبيق',
};

/** It reads nothing from the database, so the page tells a stranger neither the store nor whether the link is valid. */
export function loadInvitationPage({ language }: PageContext, request: Request): object {
  return { text: language === 'ar' ? ARABIC_TEXT : ENGLISH_TEXT, invitationId: getIdParameter(request) };
}
