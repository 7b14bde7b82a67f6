import { Router } from 'express';

import type { Dependencies } from '../../../dependencies.ts';
import { createPageHandler } from './pageHandler.ts';

const ENGLISH_TEXT = {
  title: 'Redeem this voucher in the app',
  staffMessage: 'If you work at the store, open Qareeb to see the offer and confirm it.',
  customerMessage: 'If the voucher is yours, show its code when you pay.',
};

const ARABIC_TEXT: typeof ENGLISH_TEXT = {
  title: 'اصرف هذه القسيمة من التطبيق',
  staffMessage: 'إن كنت تعمل في المتجر فافتح تطبيق قريب لترى العرض وتؤكد صرفه.',
  customerMessage: 'وإن كانت القسيمة لك فأظهر رمزها عند الدفع.',
};

/** What a claim's QR code opens on a phone without the app. The request holds neither the store nor the code. */
export function createRedeemPageRouter(dependencies: Dependencies): Router {
  return Router().get(
    '/redeem',
    createPageHandler(dependencies, 'redeemPage', ({ language }) => ({
      text: language === 'ar' ? ARABIC_TEXT : ENGLISH_TEXT,
    })),
  );
}
