import type { LegalDocument } from './legalDocument.ts';

export const terms: LegalDocument = {
  revisionDate: '2027-01-09',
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
          'A member can claim an offer once, and its voucher can be used once before the offer ends. A voucher lapses if its store or item is deleted.',
        ],
      },
      {
        heading: 'What you publish',
        entries: [
          'Your texts and photos stay yours. You allow us to store them, resize them and show them in Qareeb and on its shared pages until you delete them.',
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
        heading: 'Reports and moderation',
        entries: [
          'Anyone can report a store, an item, a review or an ad in the app, and members can block a review’s author.',
          'We may hide a store or a review that breaks these terms. Its author sees the reason in the app, and can write to us to contest the decision.',
        ],
      },
      {
        heading: 'Coins',
        listTag: 'ul',
        entries: [
          'Coins are bought through the App Store or Google Play, and pay only for promoting your own stores and items. They cannot be transferred or exchanged for money.',
          'Refunds are handled by the app store. The coins of a refunded purchase are taken off your balance, even if it falls below zero.',
          'Promotion days are not refunded when a listing is unpublished, hidden or deleted.',
          'Deleting your account forfeits its coins.',
        ],
      },
      {
        heading: 'Ranking and ads',
        entries: [
          'Promoted listings that match your search come first and are labelled. The others are ordered by distance, then by rating. Offers are ordered by distance, then by which ends first. Ads are labelled too, and open the advertiser’s own site.',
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
          'يحصل العضو على العرض مرة واحدة، وتُستخدم قسيمته مرة واحدة قبل انتهاء العرض. وتسقط القسيمة إذا حُذف متجرها أو منتجها.',
        ],
      },
      {
        heading: 'ما تنشره',
        entries: [
          'تبقى نصوصك وصورك ملكًا لك. وتأذن لنا بحفظها وتغيير مقاسها وعرضها في قريب وفي صفحات المشاركة إلى أن تحذفها.',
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
        heading: 'البلاغات والإشراف',
        entries: [
          'يستطيع أي شخص الإبلاغ عن متجر أو منتج أو تقييم أو إعلان من التطبيق، ويستطيع الأعضاء حظر كاتب التقييم.',
          'قد نُخفي متجرًا أو تقييمًا يخالف هذه الشروط. يرى صاحبه السبب في التطبيق، ويمكنه مراسلتنا للاعتراض على القرار.',
        ],
      },
      {
        heading: 'العملات',
        listTag: 'ul',
        entries: [
          'تُشترى العملات عبر App Store أو Google Play، وتُستخدم لترويج متاجرك ومنتجاتك فقط. لا يمكن نقلها ولا تحويلها إلى نقود.',
          'يتولّى متجر التطبيقات ردّ المبالغ. وتُخصم عملات العملية المستردّة من رصيدك ولو صار دون الصفر.',
          'لا تُعوَّض أيام الترويج عند إلغاء نشر المتجر أو المنتج أو إخفائه أو حذفه.',
          'بحذف حسابك تخسر ما فيه من عملات.',
        ],
      },
      {
        heading: 'ترتيب النتائج والإعلانات',
        entries: [
          'تظهر النتائج المروَّجة المطابقة لبحثك أولًا وعليها علامة تميّزها، ثم تُرتَّب البقية حسب المسافة فالتقييم. أما العروض فتُرتَّب حسب المسافة فالأقرب انتهاءً. وللإعلانات علامتها أيضًا، وهي تفتح موقع المعلن.',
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
