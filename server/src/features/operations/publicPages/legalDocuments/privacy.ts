import type { LegalDocument } from './legalDocument.ts';

export const privacy: LegalDocument = {
  revisionDate: '2027-01-11',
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
          'Your position, if you allow it, and your search words are sent to us to find what is nearby, including your area’s news and ads. We neither store nor log them. Recent searches stay on your phone.',
          'Voice search uses your phone’s speech recognition, which may send the audio to Apple or Google. We receive only the text.',
          'To count a store’s visitors, and an ad’s views and taps, once a day, the app sends a device identifier. We store it only as a hash, and delete that once the day is over. Owners and advertisers see totals, never who you are.',
          'To limit abuse, we count some requests under a hash of your IP or e-mail address. A counter expires within a day.',
          'We store the reports and feedback that you send, linked to your account if you are signed in, and any address that you give for a reply.',
          'If you report something as illegal, we also store your name and e-mail address, to tell you our decision.',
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
          'Your stores’ contact details and opening hours, and the catalogue files that you import, with their names and rows.',
          'Your requests to own a store, with their photos, or to publish one that resembles another. Only administrators see the phone number and the note, which are deleted after the decision.',
          'Your reviews, suggested places and edits, vouchers, favourites, notifications, and the people and stores that you block.',
          'Your coin transactions and promotions, and our corrections to your balance with their reasons. Apple or Google takes the payment, and we never see your card.',
        ],
      },
      {
        heading: 'What we store for moderation',
        listTag: 'ul',
        entries: [
          'A copy of a reported text as it was, even if its author edits or deletes it, and a log of our decisions with their reasons.',
          'The reports that our automatic check raises for a link, a listed offensive word, a copy of hidden content or a sudden run of ratings. A person decides each one.',
          'The name and position of a store that we hid, even if you delete it, so that it is not published again.',
          'Your appeals and our answers.',
          'If we suspend your account: the time, the reason, and a hash of your e-mail address that keeps it from signing up again.',
          'For an administrator: the key of their authenticator app, and a log of their actions.',
        ],
      },
      {
        heading: 'What others see',
        entries: [
          'Your published stores are public, and so are your reviews, with your name. A store’s owner and staff see your name when checking your voucher.',
          'Published stores, with their items, offers and replies, also have public web pages. A store’s page shows recent reviews, each with its author’s name and date. Anyone can read these pages without the app, and search engines can list them.',
          'Your review shows whether you have used a voucher at that store. A store with a service area shows only an approximate position, and no address.',
          'A store’s owner and managers see the edit that you suggest, but not who sent it. An accepted suggestion becomes part of the directory, without your name.',
          'If you join a store’s staff, its owner sees your name and e-mail address, and we record your edits of the store, and which of its items, offers and replies you saved. An address that an owner invites is kept until the invitation is accepted or withdrawn, or 30 days after it expires.',
          'Otherwise, only our administrators see your e-mail address, purchases, reports, appeals and feedback.',
        ],
      },
      {
        heading: 'Why we may use your data',
        listTag: 'ul',
        entries: [
          'To perform our contract with you: your account, listings, vouchers and coins.',
          'With your consent, which you can withdraw at any time: your position, the microphone, and notifications about offers and news.',
          'For our legitimate interest in a safe and useful directory: preventing abuse, moderation, business details from public sources, and counts for owners and advertisers.',
          'To meet legal obligations: reports of illegal content, and records of payments.',
        ],
      },
      {
        heading: 'Other companies',
        entries: [
          'Our hosting and e-mail providers process data on our behalf. Apple or Google supplies the map and sees which area you view, and handles sign-in and purchases if you use them.',
          'On Android, Google’s map also collects crash data, your IP address and an identifier of its own.',
          'YouTube’s player loads only when you tap a video, and YouTube then receives your IP address. Advertisers receive nothing about you from us.',
          'These companies may process data outside your country, including in the United States. Write to us to learn which safeguards apply.',
        ],
      },
      {
        heading: 'How long we keep it',
        entries: [
          'We keep your account’s data until you delete it, and notifications for 180 days. The account deletion page lists the few records that remain afterwards.',
          'An import that you do not confirm is deleted after two days. A confirmed one loses its file at once, and its record after 90 days.',
        ],
      },
      {
        heading: 'Your choices and rights',
        entries: [
          'In the Account tab you can change your name, switch notifications off, export your data and delete your account. Your phone’s settings control the location and microphone permissions.',
          'You have the right to see, correct, erase and take away your data, to restrict its use, and to object to uses that rest on our legitimate interest. Write to us for any of these. You can also complain to the data protection authority where you live.',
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
          'يُرسَل إلينا موقعك، إن أذنت بذلك، وكلمات بحثك لنجد ما حولك، ومنه أخبار منطقتك وإعلاناتها. لا نخزّنها ولا نسجّلها، وتبقى عمليات البحث الأخيرة على هاتفك.',
          'يعتمد البحث الصوتي على خدمة التعرّف على الكلام في هاتفك، وقد ترسل الصوت إلى Apple أو Google. ولا يصلنا إلا النص.',
          'يرسل التطبيق معرّف الجهاز لنحصي زوّار المتجر ومشاهدات الإعلان ونقراته مرة واحدة في اليوم. نحفظ بصمته الرقمية فقط ونحذفها بعد انتهاء اليوم. يرى أصحاب المتاجر والمعلنون الأعداد ولا يعرفون من أنت.',
          'للحدّ من إساءة الاستخدام نحصي بعض الطلبات ببصمة رقمية لعنوان IP أو للبريد. وتنتهي صلاحية كل عدّاد خلال يوم.',
          'نحفظ ما ترسله من بلاغات وملاحظات، مرتبطًا بحسابك إن كنت قد سجّلت الدخول، ونحفظ البريد الذي تتركه للردّ عليك.',
          'إن أبلغت عن محتوى غير قانوني حفظنا أيضًا اسمك وبريدك لنبلغك بقرارنا.',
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
          'وسائل التواصل مع متاجرك وساعات عملها، وملفات المنتجات التي تستوردها بأسمائها وصفوفها.',
          'طلباتك لملكية المتاجر مع صورها، أو لنشر متجر يشبه غيره. لا ترى رقم الهاتف والملاحظة إلا الإدارة، ويُحذفان بعد البتّ في الطلب.',
          'تقييماتك وما اقترحته من أماكن وتعديلات، وقسائمك ومفضلتك وإشعاراتك وما حظرته من أشخاص ومتاجر.',
          'عمليات العملات والترويج، وتصحيحاتنا لرصيدك مع أسبابها. تتولّى Apple أو Google الدفع، ولا نطّلع على بطاقتك أبدًا.',
        ],
      },
      {
        heading: 'ما نحفظه لأغراض الإشراف',
        listTag: 'ul',
        entries: [
          'نسخة من النص المُبلَّغ عنه كما كان، ولو عدّله كاتبه أو حذفه، وسجلّ بقراراتنا وأسبابها.',
          'البلاغات التي يرفعها الفحص التلقائي عند وجود رابط أو كلمة مسيئة أو نسخة من محتوى مخفي، أو عند توالي التقييمات فجأة. ويبتّ في كل منها إنسان.',
          'اسم المتجر الذي أخفيناه وموقعه، ولو حذفته، كي لا يُنشر من جديد.',
          'اعتراضاتك وردودنا عليها.',
          'إن أوقفنا حسابك: وقت الإيقاف وسببه، وبصمة رقمية لبريدك تمنع التسجيل به من جديد.',
          'للمشرف: مفتاح تطبيق المصادقة، وسجلّ إجراءاته.',
        ],
      },
      {
        heading: 'ما يراه الآخرون',
        entries: [
          'متاجرك المنشورة ظاهرة للجميع، وكذلك تقييماتك مع اسمك. ويرى صاحب المتجر وفريقه اسمك عند التحقّق من قسيمتك.',
          'للمتاجر المنشورة، بمنتجاتها وعروضها وردودها، صفحات عامة على الويب أيضًا. وتعرض صفحة المتجر أحدث التقييمات مع اسم كاتب كل منها وتاريخه. يستطيع أي شخص قراءة هذه الصفحات من دون التطبيق، وقد تظهر في محركات البحث.',
          'يظهر على تقييمك إن كنت قد استخدمت قسيمة في المتجر. والمتجر الذي له نطاق خدمة يظهر موقعه التقريبي فقط، دون عنوان.',
          'يرى صاحب المتجر ومديروه التعديل الذي تقترحه ولا يعرفون من أرسله. ويصبح الاقتراح المقبول جزءًا من الدليل من دون اسمك.',
          'إن انضممت إلى فريق متجر رأى صاحبه اسمك وبريدك، وسجّلنا تعديلاتك على المتجر وما حفظته من منتجاته وعروضه وردوده. ونحتفظ بالبريد الذي يدعوه صاحب متجر حتى تُقبل الدعوة أو تُسحب، أو 30 يومًا بعد انتهاء صلاحيتها.',
          'وفي ما عدا ذلك لا يطّلع على بريدك ومشترياتك وبلاغاتك واعتراضاتك وملاحظاتك إلا المشرفون لدينا.',
        ],
      },
      {
        heading: 'الأساس القانوني لاستخدام بياناتك',
        listTag: 'ul',
        entries: [
          'تنفيذ عقدنا معك: حسابك ومتاجرك وقسائمك وعملاتك.',
          'موافقتك، ولك سحبها متى شئت: موقعك والميكروفون وإشعارات العروض والأخبار.',
          'مصلحتنا المشروعة في دليل آمن ونافع: منع إساءة الاستخدام، والإشراف، وبيانات المتاجر من المصادر العامة، والإحصاءات لأصحاب المتاجر والمعلنين.',
          'الوفاء بالتزاماتنا القانونية: البلاغات عن المحتوى غير القانوني، وسجلات الدفع.',
        ],
      },
      {
        heading: 'جهات أخرى',
        entries: [
          'يعالج مزوّدو الاستضافة والبريد البيانات نيابة عنا. وتوفّر Apple أو Google الخريطة فتعرف المنطقة التي تعرضها، وتتولّى تسجيل الدخول والشراء إن استخدمتهما.',
          'وعلى أندرويد تجمع خريطة Google أيضًا بيانات الأعطال وعنوان IP ومعرّفًا خاصًا بها.',
          'لا يُحمَّل مشغّل يوتيوب إلا عندما تضغط على مقطع فيديو، وعندها يصل عنوان IP الخاص بك إلى يوتيوب. ولا نعطي المعلنين أي معلومة عنك.',
          'قد تعالج هذه الجهات البيانات خارج بلدك، ومن ذلك الولايات المتحدة. راسلنا لتعرف الضمانات المطبَّقة.',
        ],
      },
      {
        heading: 'مدة الحفظ',
        entries: [
          'نحتفظ ببيانات حسابك إلى أن تحذفه، وبالإشعارات 180 يومًا. وتذكر صفحة حذف الحساب السجلات القليلة التي تبقى بعد ذلك.',
          'يُحذف الاستيراد الذي لم تؤكّده بعد يومين. أما المؤكَّد فيُحذف ملفه فورًا، وسجلّه بعد 90 يومًا.',
        ],
      },
      {
        heading: 'خياراتك وحقوقك',
        entries: [
          'من تبويب «حسابي» يمكنك تعديل اسمك وإيقاف الإشعارات وتصدير بياناتك وحذف حسابك. وتتحكّم في إذن الموقع والميكروفون من إعدادات هاتفك.',
          'لك حق الاطلاع على بياناتك وتصحيحها ومحوها ونقلها وتقييد استخدامها، والاعتراض على ما يستند منه إلى مصلحتنا المشروعة. راسلنا في أي من ذلك. ويحقّ لك أيضًا تقديم شكوى إلى هيئة حماية البيانات في بلد إقامتك.',
        ],
      },
    ],
  },
};
