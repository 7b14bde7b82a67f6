import type { ArabicStrings } from '../stringTypes';

export const en = {
  label: 'Photos',
  add: 'Add photo',
  required: 'Add at least one photo.',
  cover: 'Cover',
  coverHint: 'Tap a photo to make it the cover.',
  makeCover: 'Make photo {{number}} the cover',
  remove: 'Remove photo {{number}}',
  retry: 'Retry',
  retryUpload: 'Retry photo {{number}}',
  uploading: 'Uploading photo {{number}}',
  queued: 'Waiting',
  uploadFailed: 'The upload failed. {{reason}}',
  uploadUnfinished: 'Wait until the photos have finished uploading.',
  pickerFailed: 'Your photos could not be opened. Try again.',
};

export const ar: ArabicStrings<typeof en> = {
  label: 'الصور',
  add: 'أضف صورة',
  required: 'أضف صورة واحدة على الأقل.',
  cover: 'الغلاف',
  coverHint: 'اضغط على صورة لتجعلها الغلاف.',
  makeCover: 'اجعل الصورة {{number}} الغلاف',
  remove: 'احذف الصورة {{number}}',
  retry: 'أعد الرفع',
  retryUpload: 'أعد رفع الصورة {{number}}',
  uploading: 'جارٍ رفع الصورة {{number}}',
  queued: 'في الانتظار',
  uploadFailed: 'لم يكتمل الرفع. {{reason}}',
  uploadUnfinished: 'انتظر حتى يكتمل رفع الصور.',
  pickerFailed: 'تعذّر فتح صورك. أعد المحاولة.',
};
