import type { LegalDocument } from './legalDocument.ts';

export const terms: LegalDocument = {
  revisionDate: '2027-01-11',
  en: {
    title: 'Terms of use',
    summary:
      'Qareeb helps you find Arabic stores, services and offers nearby. By using it you accept these terms, which are between you and the operator named below.',
    contactHeading: 'Who operates Qareeb',
    sections: [
      {
        heading: 'Your account',
        entries: [
          'You can browse without an account. You need one to rate, claim offers and save favourites, and a verified e-mail address to publish a store or buy coins.',
          'Keep your password to yourself. You can delete your account in the app at any time.',
        ],
      },
      {
        heading: 'Stores and offers',
        entries: [
          'Listing a store is free. Owners write their own listings and are responsible for their accuracy and for honouring their offers. What you buy, you buy from the store and not from Qareeb.',
          'Some stores have no owner in Qareeb yet. Their details come from us, from members’ suggestions or from OpenStreetMap, and their real owner can ask to take them over. We do not certify that anything is halal.',
          'A member can claim an offer once, and its voucher can be used once before the offer ends. A voucher keeps the terms on which it was claimed. If it is cancelled, as when its store is deleted, you are told.',
        ],
      },
      {
        heading: 'What you publish',
        entries: [
          'Your texts and photos stay yours. You allow us to store them, resize them and show them in Qareeb and on its shared pages until you delete them.',
          'A place or an edit that you suggest stays in the directory once it is accepted.',
        ],
      },
      {
        heading: 'What is not tolerated',
        listTag: 'ul',
        entries: [
          'Unlawful, hateful, threatening or sexual content, and abuse of other people.',
          'Fake stores, misleading offers, scams and spam.',
          'Paid reviews, reviews that do not reflect a real experience, and reviews of your own store.',
          'Other people’s photos or personal details without their permission.',
        ],
      },
      {
        heading: 'How reviews are checked',
        entries: [
          'Any member can rate, and we do not check that they bought anything. A review says so when its author has used a voucher at that store.',
          'Accounts without a verified e-mail address can give only a few ratings, and claim only a few vouchers, from one network in a day.',
        ],
      },
      {
        heading: 'Reports and moderation',
        entries: [
          'Anyone can report a store, an item, an offer, a review, a reply, a member or an ad in the app. Members can block a member or a store.',
          'A report that something is illegal needs your name, your e-mail address and a statement that you make it in good faith. We tell you our decision.',
          'A review or a reply with a link or a listed offensive word waits for an administrator. The same in a store, an item or an offer, a copy of hidden content and a sudden run of ratings are reported to us automatically. A person takes every decision.',
          'We may hide content that breaks these terms, and suspend an account for serious or repeated breaches. A suspension hides the account’s stores and reviews, stops it from publishing, and keeps its e-mail address from signing up again. It can still export its data and be deleted.',
          'You see the reason for such a decision in the app, and can appeal there. We answer every appeal. You remain free to go to court.',
        ],
      },
      {
        heading: 'Coins',
        listTag: 'ul',
        entries: [
          'Coins are bought through your phone’s app store, where the app offers them, and pay only for promoting your own stores and items. They cannot be transferred or exchanged for money.',
          'Refunds are handled by the app store. The coins of a refunded purchase are taken off your balance, even if it falls below zero.',
          'Promotion days are not refunded when a listing is unpublished, hidden or deleted.',
          'We may correct your balance, for example after a complaint. Your Wallet shows each correction and its reason.',
          'Deleting your account forfeits its coins.',
        ],
      },
      {
        heading: 'Ranking and ads',
        entries: [
          'Promoted listings that match your search come first and are labelled. The others are ordered by distance, then by rating. Offers are ordered by distance, then by which ends first. Ads are labelled too, and open the advertiser’s own site.',
          'An ad or a sponsored post names its advertiser. It can be limited to an area, and is never chosen from your behaviour.',
        ],
      },
      {
        heading: 'Changes to these terms',
        entries: [
          'We e-mail store owners at least 15 days before a change that affects them, unless the law or an urgent danger requires it sooner. You can delete your store or account before it takes effect.',
        ],
      },
      {
        heading: 'Our responsibility',
        entries: [
          'We cannot guarantee that Qareeb is always available, or that what others publish in it is correct. Nothing in these terms limits the rights that the law of your country gives you.',
        ],
      },
    ],
  },
  ar: {
    title: 'شروط الاستخدام',
    summary:
      'يساعدك قريب في العثور على المتاجر والخدمات والعروض العربية من حولك. باستخدامك له توافق على هذه الشروط، وهي بينك وبين الجهة المشغّلة المذكورة أدناه.',
    contactHeading: 'الجهة المشغّلة لقريب',
    sections: [
      {
        heading: 'حسابك',
        entries: [
          'يمكنك التصفّح دون حساب. تحتاج إلى حساب للتقييم والحصول على العروض وحفظ المفضلة، وإلى بريد مؤكَّد لنشر متجر أو شراء العملات.',
          'لا تشارك كلمة مرورك مع أحد. يمكنك حذف حسابك من التطبيق متى شئت.',
        ],
      },
      {
        heading: 'المتاجر والعروض',
        entries: [
          'إضافة المتجر مجانية. يكتب أصحاب المتاجر بياناتهم بأنفسهم، وهم المسؤولون عن صحتها وعن الوفاء بعروضهم. وما تشتريه فإنما تشتريه من المتجر لا من قريب.',
          'بعض المتاجر لا مالك لها في قريب بعد، وبياناتها منّا أو من اقتراحات الأعضاء أو من OpenStreetMap، ولصاحبها أن يطلب ملكيتها. ونحن لا نمنح شهادات حلال.',
          'يحصل العضو على العرض مرة واحدة، وتُستخدم قسيمته مرة واحدة قبل انتهاء العرض. وتحتفظ القسيمة بشروطها وقت الحصول عليها، ونبلغك إن أُلغيت، كما يحدث عند حذف متجرها.',
        ],
      },
      {
        heading: 'ما تنشره',
        entries: [
          'تبقى نصوصك وصورك ملكًا لك. وتأذن لنا بحفظها وتغيير مقاسها وعرضها في قريب وفي صفحات المشاركة إلى أن تحذفها.',
          'وما تقترحه من أماكن أو تعديلات يبقى في الدليل بعد قبوله.',
        ],
      },
      {
        heading: 'ما لا نتسامح معه',
        listTag: 'ul',
        entries: [
          'المحتوى المخالف للقانون أو الجنسي، وخطاب الكراهية والتهديد والإساءة إلى الآخرين.',
          'المتاجر الوهمية والعروض المضلّلة والاحتيال والمحتوى المزعج.',
          'التقييمات المدفوعة أو التي لا تعبّر عن تجربة حقيقية، وتقييمك لمتجرك.',
          'نشر صور الآخرين أو بياناتهم الشخصية دون إذنهم.',
        ],
      },
      {
        heading: 'كيف نتحقّق من التقييمات',
        entries: [
          'يستطيع كل عضو أن يقيّم، ولا نتحقّق من أنه اشترى شيئًا. وإذا استخدم كاتب التقييم قسيمة في المتجر ظهر ذلك على تقييمه.',
          'للحسابات التي لم تؤكّد بريدها عدد محدود من التقييمات والقسائم في اليوم من الشبكة الواحدة.',
        ],
      },
      {
        heading: 'البلاغات والإشراف',
        entries: [
          'يستطيع أي شخص الإبلاغ من التطبيق عن متجر أو منتج أو عرض أو تقييم أو ردّ أو عضو أو إعلان. ويستطيع الأعضاء حظر عضو أو متجر.',
          'يتطلّب الإبلاغ عن محتوى غير قانوني اسمك وبريدك وإقرارًا بحسن النية. ونبلغك بقرارنا.',
          'ينتظر التقييم أو الرد مراجعة مشرف إذا احتوى على رابط أو كلمة من قائمة الكلمات المسيئة. ويصلنا بلاغ تلقائي إن ورد ذلك في متجر أو منتج أو عرض، أو أُعيد نشر محتوى مخفي، أو توالت التقييمات فجأة. وكل قرار يتخذه إنسان.',
          'قد نُخفي ما يخالف هذه الشروط، ونوقف الحساب عند المخالفة الجسيمة أو المتكررة. يُخفي الإيقاف متاجر الحساب وتقييماته، ويمنعه من النشر، ويمنع التسجيل ببريده من جديد. ويبقى لصاحبه تصدير بياناته وحذف حسابه.',
          'ترى سبب القرار في التطبيق ويمكنك الاعتراض عليه من هناك، ونردّ على كل اعتراض. ويبقى لك حق اللجوء إلى القضاء.',
        ],
      },
      {
        heading: 'العملات',
        listTag: 'ul',
        entries: [
          'تُشترى العملات عبر متجر تطبيقات هاتفك حيث يتيحها التطبيق، وتُستخدم لترويج متاجرك ومنتجاتك فقط. لا يمكن نقلها ولا تحويلها إلى نقود.',
          'يتولّى متجر التطبيقات ردّ المبالغ. وتُخصم عملات العملية المستردّة من رصيدك ولو صار دون الصفر.',
          'لا تُعوَّض أيام الترويج عند إلغاء نشر المتجر أو المنتج أو إخفائه أو حذفه.',
          'قد نصحّح رصيدك، بعد شكوى مثلًا. ويظهر كل تصحيح مع سببه في محفظتك.',
          'بحذف حسابك تخسر ما فيه من عملات.',
        ],
      },
      {
        heading: 'ترتيب النتائج والإعلانات',
        entries: [
          'تظهر النتائج المروَّجة المطابقة لبحثك أولًا وعليها علامة تميّزها، ثم تُرتَّب البقية حسب المسافة فالتقييم. أما العروض فتُرتَّب حسب المسافة فالأقرب انتهاءً. وللإعلانات علامتها أيضًا، وهي تفتح موقع المعلن.',
          'يحمل الإعلان أو المنشور المدفوع اسم المعلن. وقد يقتصر على منطقة معيّنة، ولا يُختار أبدًا بناءً على سلوكك.',
        ],
      },
      {
        heading: 'تعديل هذه الشروط',
        entries: [
          'نراسل أصحاب المتاجر بالبريد قبل 15 يومًا على الأقل من أي تعديل يمسّهم، ما لم يقتضِ القانون أو خطر عاجل غير ذلك. ويمكنك حذف متجرك أو حسابك قبل سريانه.',
        ],
      },
      {
        heading: 'مسؤوليتنا',
        entries: [
          'لا نضمن أن يكون قريب متاحًا على الدوام، ولا صحة ما ينشره الآخرون فيه. وليس في هذه الشروط ما ينتقص من الحقوق التي يكفلها لك قانون بلدك.',
        ],
      },
    ],
  },
};
