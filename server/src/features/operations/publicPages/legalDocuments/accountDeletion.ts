import type { LegalDocument } from './legalDocument.ts';

export const accountDeletion: LegalDocument = {
  revisionDate: '2027-01-11',
  en: {
    title: 'Account deletion',
    summary: 'You can delete your Qareeb account at any time. It takes effect at once and cannot be undone.',
    contactHeading: 'Write to us',
    sections: [
      {
        heading: 'In the app',
        listTag: 'ol',
        entries: [
          'Sign in and open the Account tab.',
          'Choose “Delete account”. You can export your data from there first.',
          'Tap “Delete my account” and confirm.',
        ],
      },
      {
        heading: 'Without the app',
        entries: ['Write to the address below from your account’s e-mail address, and we will delete it for you.'],
      },
      {
        heading: 'What is deleted',
        listTag: 'ul',
        entries: [
          'Your profile and settings, your sign-ins on every device, and the link to your Google or Apple account.',
          'Your stores, with their items, imports, offers, reviews, statistics and promotions.',
          'Your photos, which are erased from storage shortly afterwards.',
          'Your reviews, unused vouchers, favourites, notifications, feedback and list of blocked members and stores.',
          'Your suggestions, requests about stores and appeals.',
          'Your remaining coins, which are not refunded.',
        ],
      },
      {
        heading: 'What we keep, with no link to you',
        listTag: 'ul',
        entries: [
          'Coin transactions with the app store’s payment reference, so that no purchase is credited twice.',
          'The fact that a voucher was used, for the store’s totals.',
          'A store that was listed before you took it over, with its reviews and without anything that you added.',
          'Places and edits that you suggested and that were accepted.',
          'What you added to someone else’s store as its manager, including photos and replies.',
          'The title, discount and dates on your customers’ vouchers, without your store’s name. Unused ones are cancelled.',
          'What you reported and the reason that you chose, without your note.',
        ],
      },
      {
        heading: 'If you were reported or suspended',
        entries: [
          'The copy of a text of yours that someone reported stays until we decide that report, and is then erased.',
          'If your account is suspended when you delete it, we keep a hash of its e-mail address, so that the address cannot sign up again.',
          'If we have hidden a store of yours, we keep its position and a hash of its name, so that it is not published again.',
        ],
      },
      {
        heading: 'If you are an administrator',
        entries: [
          'The news, landmarks and ads that you published remain, and the log of your actions keeps your e-mail address. The key of your authenticator app is deleted.',
        ],
      },
    ],
  },
  ar: {
    title: 'حذف الحساب',
    summary: 'يمكنك حذف حسابك في قريب متى شئت. يسري الحذف فورًا ولا يمكن التراجع عنه.',
    contactHeading: 'راسلنا',
    sections: [
      {
        heading: 'من التطبيق',
        listTag: 'ol',
        entries: [
          'سجّل الدخول وافتح تبويب «حسابي».',
          'اختر «حذف الحساب». ويمكنك من هناك تصدير بياناتك أولًا.',
          'اضغط «احذف حسابي» ثم أكّد.',
        ],
      },
      {
        heading: 'دون التطبيق',
        entries: ['راسلنا على العنوان أدناه من البريد المسجَّل في حسابك، وسنحذفه لك.'],
      },
      {
        heading: 'ما يُحذف',
        listTag: 'ul',
        entries: [
          'ملفك الشخصي وإعداداتك، وتسجيل دخولك على كل الأجهزة، والربط بحسابك في Google أو Apple.',
          'متاجرك مع منتجاتها وملفاتها المستوردة وعروضها وتقييماتها وإحصاءاتها وترويجها.',
          'صورك، وتُمحى من التخزين بعد وقت قصير.',
          'تقييماتك وقسائمك غير المستخدمة ومفضلتك وإشعاراتك وملاحظاتك وقائمة ما حظرته من أعضاء ومتاجر.',
          'اقتراحاتك وطلباتك بشأن المتاجر واعتراضاتك.',
          'ما بقي من عملاتك، ولا يُردّ ثمنها.',
        ],
      },
      {
        heading: 'ما نحتفظ به دون أي صلة بك',
        listTag: 'ul',
        entries: [
          'عمليات العملات مع مرجع الدفع لدى متجر التطبيقات، كي لا تُحتسب عملية شراء مرتين.',
          'سجلّ استخدام القسائم، لتبقى أعداد المتجر صحيحة.',
          'المتجر الذي كان مُدرجًا قبل أن تملكه، مع تقييماته ودون أي شيء أضفته.',
          'ما قُبل من الأماكن والتعديلات التي اقترحتها.',
          'ما أضفته إلى متجر غيرك بصفتك مديرًا له، ومنه الصور والردود.',
          'عنوان العرض وخصمه ومدته في قسائم زبائنك، دون اسم متجرك. وتُلغى القسائم غير المستخدمة.',
          'ما أبلغت عنه والسبب الذي اخترته، دون التفاصيل التي كتبتها.',
        ],
      },
      {
        heading: 'إن أُبلغ عنك أو أُوقف حسابك',
        entries: [
          'تبقى نسخة نصّك المُبلَّغ عنه إلى أن نبتّ في البلاغ، ثم تُمحى.',
          'إن حذفت حسابك وهو موقوف احتفظنا ببصمة رقمية لبريده، كي لا يُسجَّل به من جديد.',
          'إن كنا قد أخفينا متجرًا لك احتفظنا بموقعه وببصمة رقمية لاسمه، كي لا يُنشر من جديد.',
        ],
      },
      {
        heading: 'إن كنت مشرفًا',
        entries: ['يبقى ما نشرته من أخبار ومعالم وإعلانات، ويحتفظ سجل إجراءاتك ببريدك. ويُحذف مفتاح تطبيق المصادقة.'],
      },
    ],
  },
};
