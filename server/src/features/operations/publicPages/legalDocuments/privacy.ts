import type { LegalDocument } from './legalDocument.ts';

export const privacy: LegalDocument = {
  revisionDate: '2027-01-09',
  en: {
    title: 'Privacy policy',
    summary:
      'You can use Qareeb without an account. We keep no history of your location or your searches, and the app contains no advertising trackers.',
    contactHeading: 'Who is responsible for your data',
    sections: [
      {
        heading: 'When you browse',
        listTag: 'ul',
        entries: [
          'Your position, if you allow it, and your search words are sent to us to find what is nearby. We neither store nor log them. Recent searches stay on your phone.',
          'Voice search uses your phone’s speech recognition, which may send the audio to Apple or Google. We receive only the text.',
          'To count a store’s visitors once a day, the app sends a device identifier. We store it only as a hash, and delete that once the day is over. Owners see totals, never who visited.',
          'To limit abuse, we count some requests under a hash of your IP or e-mail address. A counter expires within a day.',
          'We store the reports and feedback that you send, linked to your account if you are signed in, and any address that you give for a reply.',
        ],
      },
      {
        heading: 'What we store to run your account',
        listTag: 'ul',
        entries: [
          'Your name, e-mail address, chosen city, language and settings.',
          'A hash of your password, or the identifier from your Google or Apple sign-in, and a token for each signed-in device.',
          'A token for each device that receives notifications and, if you sign in with Apple, one that lets us revoke that sign-in when you delete your account.',
          'Your stores, items, offers and photos. Location and camera details are removed from photos.',
          'Your requests to own a store. Only administrators see the phone number and the note, which are deleted after the decision.',
          'Your reviews, suggested places and edits, vouchers, favourites, notifications and blocked users.',
          'Your coin transactions and promotions. Apple or Google takes the payment, and we never see your card.',
        ],
      },
      {
        heading: 'What others see',
        entries: [
          'Your published stores are public, and so are your reviews, with your name. A store’s owner sees your name when checking your voucher.',
          'A store’s owner sees the edit that you suggest, but not who sent it. An accepted suggestion becomes part of the directory, without your name.',
          'Only our administrators see your e-mail address, reports and feedback.',
        ],
      },
      {
        heading: 'Other companies',
        entries: [
          'Our hosting and e-mail providers process data on our behalf. Apple or Google supplies the map and sees which area you view, and handles sign-in and purchases if you use them.',
          'YouTube’s player loads only when you tap a video, and YouTube then receives your IP address. Advertisers receive nothing about you from us.',
        ],
      },
      {
        heading: 'How long we keep it',
        entries: [
          'We keep your account’s data until you delete it, and notifications for 180 days. The account deletion page lists the few records that remain afterwards.',
        ],
      },
      {
        heading: 'Your choices and rights',
        entries: [
          'In the Account tab you can change your name, switch notifications off, export your data and delete your account. Your phone’s settings control the location and microphone permissions.',
          'For any other request about your data, write to us. You can also complain to the data protection authority where you live.',
        ],
      },
    ],
  },
  ar: {
    title: 'سياسة الخصوصية',
    summary: 'يمكنك استخدام قريب دون حساب. لا نحتفظ بسجل لمواقعك ولا لعمليات بحثك، وليس في التطبيق أدوات تتبّع إعلانية.',
    contactHeading: 'الجهة المسؤولة عن بياناتك',
    sections: [
      {
        heading: 'عندما تتصفّح',
        listTag: 'ul',
        entries: [
          'يُرسَل إلينا موقعك، إن أذنت بذلك، وكلمات بحثك لنجد ما حولك. لا نخزّنها ولا نسجّلها، وتبقى عمليات البحث الأخيرة على هاتفك.',
          'يعتمد البحث الصوتي على خدمة التعرّف على الكلام في هاتفك، وقد ترسل الصوت إلى Apple أو Google. ولا يصلنا إلا النص.',
          'يرسل التطبيق معرّف الجهاز لنحصي زوّار المتجر مرة واحدة في اليوم. نحفظ بصمته الرقمية فقط ونحذفها بعد انتهاء اليوم. يرى أصحاب المتاجر الأعداد ولا يعرفون من زارهم.',
          'للحدّ من إساءة الاستخدام نحصي بعض الطلبات ببصمة رقمية لعنوان IP أو للبريد. وتنتهي صلاحية كل عدّاد خلال يوم.',
          'نحفظ ما ترسله من بلاغات وملاحظات، مرتبطًا بحسابك إن كنت قد سجّلت الدخول، ونحفظ البريد الذي تتركه للردّ عليك.',
        ],
      },
      {
        heading: 'ما نحفظه لتشغيل حسابك',
        listTag: 'ul',
        entries: [
          'اسمك وبريدك والمدينة التي اخترتها ولغتك وإعداداتك.',
          'بصمة رقمية لكلمة مرورك، أو معرّف دخولك عبر Google أو Apple، ورمز لكل جهاز سجّلت الدخول منه.',
          'رمز لكل جهاز يستقبل الإشعارات، وإن دخلت عبر Apple فرمز نلغي به هذا الربط عند حذف حسابك.',
          'متاجرك ومنتجاتك وعروضك وصورك. ونزيل من الصور بيانات الموقع والكاميرا.',
          'طلباتك لملكية المتاجر. لا ترى رقم الهاتف والملاحظة إلا الإدارة، ويُحذفان بعد البتّ في الطلب.',
          'تقييماتك وما اقترحته من أماكن وتعديلات، وقسائمك ومفضلتك وإشعاراتك ومن حظرتهم.',
          'عمليات العملات والترويج. تتولّى Apple أو Google الدفع، ولا نطّلع على بطاقتك أبدًا.',
        ],
      },
      {
        heading: 'ما يراه الآخرون',
        entries: [
          'متاجرك المنشورة ظاهرة للجميع، وكذلك تقييماتك مع اسمك. ويرى صاحب المتجر اسمك عندما يتحقّق من قسيمتك.',
          'يرى صاحب المتجر التعديل الذي تقترحه ولا يعرف من أرسله. ويصبح الاقتراح المقبول جزءًا من الدليل من دون اسمك.',
          'لا يطّلع على بريدك وبلاغاتك وملاحظاتك إلا المشرفون لدينا.',
        ],
      },
      {
        heading: 'جهات أخرى',
        entries: [
          'يعالج مزوّدو الاستضافة والبريد البيانات نيابة عنا. وتوفّر Apple أو Google الخريطة فتعرف المنطقة التي تعرضها، وتتولّى تسجيل الدخول والشراء إن استخدمتهما.',
          'لا يُحمَّل مشغّل يوتيوب إلا عندما تضغط على مقطع فيديو، وعندها يصل عنوان IP الخاص بك إلى يوتيوب. ولا نعطي المعلنين أي معلومة عنك.',
        ],
      },
      {
        heading: 'مدة الحفظ',
        entries: [
          'نحتفظ ببيانات حسابك إلى أن تحذفه، وبالإشعارات 180 يومًا. وتذكر صفحة حذف الحساب السجلات القليلة التي تبقى بعد ذلك.',
        ],
      },
      {
        heading: 'خياراتك وحقوقك',
        entries: [
          'من تبويب «حسابي» يمكنك تعديل اسمك وإيقاف الإشعارات وتصدير بياناتك وحذف حسابك. وتتحكّم في إذن الموقع والميكروفون من إعدادات هاتفك.',
          'راسلنا في أي طلب آخر يخصّ بياناتك. ويحقّ لك أيضًا تقديم شكوى إلى هيئة حماية البيانات في بلد إقامتك.',
        ],
      },
    ],
  },
};
