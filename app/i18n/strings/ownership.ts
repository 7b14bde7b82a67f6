import type { ArabicStrings } from '../stringTypes';

export const en = {
  question: 'Is this your business?',
  invitation: 'Nobody manages it yet. Add your photos and items and answer your customers, for free.',
  request: 'Request ownership',
  communityQuestion: 'Do you run this place?',
  communityInvitation: 'Nobody manages its page yet. Add photos, hours and contact details, for free.',
  communityRequest: 'Ask to manage it',
  signInReason: 'Sign in to manage your store on Qareeb.',
  pending: 'We are checking your request to own “{{name}}”, and will notify you.',
  formTitle: 'Ownership request',
  steps: {
    photo: { title: 'Add a photo of the shop', details: 'With its sign in view. It becomes the cover.' },
    check: { title: 'We check that it is yours', details: 'We may call you or the shop.' },
    manage: { title: 'Manage it for free', details: 'Its reviews and favourites stay.' },
  },
  ownedNotice: 'This store has an owner. We tell them of your request, but not who sent it.',
  unverifiedNotice: 'Verify your e-mail to send a request.',
  phone: 'Your phone number',
  phonePrivacy: 'Only our administrators see it, and it is deleted after the decision.',
  note: 'Note (optional)',
  notePlaceholder: 'Your role, and a good time to call',
  send: 'Send request',
  sent: 'Request sent. We will notify you.',
  duplicate: {
    title: 'Is this the same store?',
    mine: 'This is my business',
    different: 'It is a different one',
    hint: 'Either way, an administrator checks it and notifies you.',
    pending: 'We are checking that “{{name}}” differs from the store beside it, and will notify you.',
  },
  draft: {
    title: 'Delete your draft?',
    message:
      'Your request is sent. Once it is approved, you no longer need the draft “{{name}}”, unless you want to copy its details or items.',
    delete: 'Delete the draft',
    keep: 'Keep the draft',
  },
  deleteMessage:
    'Everything you added to “{{name}}” is deleted for good: details, photos, items, offers and replies. Its earlier listing returns without an owner, and keeps its reviews.',
  deleted: 'The store is listed without an owner again',
  accountDeletionNotice:
    'A store that was listed before you took it over stays listed with its reviews, without anything that you added.',
};

export const ar: ArabicStrings<typeof en> = {
  question: 'هل هذا نشاطك التجاري؟',
  invitation: 'لا يديره أحد بعد. أضف صورك ومنتجاتك وردّ على زبائنك، مجانًا.',
  request: 'اطلب ملكية المتجر',
  communityQuestion: 'هل تشرف على هذا المكان؟',
  communityInvitation: 'لا يدير صفحته أحد بعد. أضف الصور والمواعيد ووسائل التواصل، مجانًا.',
  communityRequest: 'اطلب إدارة الصفحة',
  signInReason: 'سجّل الدخول لتدير متجرك في قريب.',
  pending: 'نراجع طلبك لملكية «{{name}}»، وسنبلغك بالنتيجة.',
  formTitle: 'طلب ملكية',
  steps: {
    photo: { title: 'أضف صورة للمحل', details: 'تظهر فيها لافتته، وتصبح صورة الغلاف.' },
    check: { title: 'نتأكد أنه متجرك', details: 'قد نتصل بك أو بالمحل.' },
    manage: { title: 'أدِره مجانًا', details: 'تبقى تقييماته ويبقى في مفضلة زبائنه.' },
  },
  ownedNotice: 'لهذا المتجر مالك. سنبلغه بطلبك دون أن نذكر اسمك.',
  unverifiedNotice: 'أكّد بريدك لترسل الطلب.',
  phone: 'رقم هاتفك',
  phonePrivacy: 'لا تراه إلا الإدارة، ويُحذف بعد البتّ في الطلب.',
  note: 'ملاحظة (اختياري)',
  notePlaceholder: 'صفتك، والوقت المناسب للاتصال',
  send: 'أرسل الطلب',
  sent: 'وصل طلبك، وسنبلغك بالنتيجة.',
  duplicate: {
    title: 'هل هو المتجر نفسه؟',
    mine: 'هذا نشاطي التجاري',
    different: 'إنه متجر مختلف',
    hint: 'في الحالتين تراجع الإدارة طلبك وتبلغك بالنتيجة.',
    pending: 'نتأكد أن «{{name}}» غير المتجر المجاور، وسنبلغك بالنتيجة.',
  },
  draft: {
    title: 'هل تحذف مسودتك؟',
    message: 'وصل طلبك. بعد قبوله لن تحتاج إلى مسودة «{{name}}»، إلا إن أردت نقل بياناتها أو منتجاتها.',
    delete: 'احذف المسودة',
    keep: 'احتفظ بالمسودة',
  },
  deleteMessage:
    'سيُحذف نهائيًا كل ما أضفته إلى «{{name}}» من بيانات وصور ومنتجات وعروض وردود، ويعود مُدرجًا كما كان، بلا مالك ومع تقييماته.',
  deleted: 'عاد المتجر مُدرجًا بلا مالك',
  accountDeletionNotice: 'المتجر الذي كان مُدرجًا قبل أن تملكه يبقى مُدرجًا مع تقييماته، دون أي شيء أضفته.',
};
