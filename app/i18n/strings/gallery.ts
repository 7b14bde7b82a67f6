import type { ArabicStrings } from '../stringTypes';

export const en = {
  photoLabel: 'Photo {{current}} of {{total}}',
  previous: 'Previous photo',
  next: 'Next photo',
  loadFailed: 'Check your connection to see this photo.',
};

export const ar: ArabicStrings<typeof en> = {
  photoLabel: 'الصورة {{current}} من {{total}}',
  previous: 'الصورة السابقة',
  next: 'الصورة التالية',
  loadFailed: 'تحقّق من الإنترنت لترى هذه الصورة.',
};
