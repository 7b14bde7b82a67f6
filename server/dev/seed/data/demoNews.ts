import type { DemoPicture } from '../pictures/renderDemoPicture.ts';
import { pictures } from './demoPictures.ts';

export interface DemoPost {
  title: string;
  paragraphs: string[];
  picture: DemoPicture;
  ageHours: number;
  videoId?: string;
}

const FICTION_NOTICE = 'هذا خبر تجريبي: الأسماء والأحداث الواردة فيه خيالية.';

export const demoNews: DemoPost[] = [
  {
    title: 'لسهرة العائلة: فيلم الرسوم القصير «الربيع»',
    videoId: 'WhWc3b3KhnY',
    ageHours: 2,
    picture: { palette: 'plum', objects: ['television', 'deciduous-tree', 'bouquet'] },
    paragraphs: [
      'كيف يصل الربيع إلى غابة غطّاها الصقيع؟ حكاية خيالية بطلاها فتاة وكلبها، تُروى بلا حوار فلا تحتاج إلى ترجمة.',
      'فيلم Spring من إنتاج مؤسسة بلندر عام 2019، وهو منشور برخصة المشاع الإبداعي.',
    ],
  },
  {
    title: 'معرض «حبر وورق» للكتاب العربي يعود إلى برلين بمشاركة 40 دار نشر',
    ageHours: 26,
    picture: { palette: 'saffron', objects: ['books', 'scroll', 'fountain-pen'] },
    paragraphs: [
      'يفتح معرض «حبر وورق» أبوابه الشهر المقبل في دورته الثالثة، وتشارك فيه أربعون دار نشر من البلدان العربية وأوروبا.',
      'يخصّص المعرض هذا العام جناحًا كاملًا لكتب الأطفال ثنائية اللغة، إلى جانب ورش في الخط العربي وأمسيات لتوقيع الروايات الجديدة.',
      'ويقول المنظمون إن هدفهم أن يجد كل طفل نشأ في المهجر كتابًا يحبّه بلغة أهله.',
      FICTION_NOTICE,
    ],
  },
  {
    title: 'فرقة «أوتار الغربة» تحيي أمسية طربية للعائلات في كرويتسبرغ',
    ageHours: 52,
    picture: { palette: 'rose', objects: ['violin', 'long-drum', 'musical-notes'] },
    paragraphs: [
      'امتلأت القاعة قبل الموعد بنصف ساعة، وغنّى الحضور مع الفرقة قدودًا حلبية وموشحات أندلسية.',
      'تضمّ الفرقة تسعة عازفين من خمسة بلدان، وتستعدّ لافتتاح صفّ أسبوعي لتعليم العود والإيقاع.',
      FICTION_NOTICE,
    ],
  },
  {
    title: 'سوق «ليالي الحارة» يجمع 25 مطبخًا عربيًا في عطلة الأسبوع',
    ageHours: 100,
    picture: pictures.levantineTable,
    paragraphs: [
      'من المندي اليمني إلى الكسكس المغربي، يقدّم السوق أطباقًا يعدّها أصحاب مطاعم صغيرة وطهاة في بداية مشاريعهم.',
      'وفي ركن الأطفال حكواتي وورشة لصنع المعمول.',
      FICTION_NOTICE,
    ],
  },
  {
    title: 'فيلم الرسوم الكوميدي القصير «الأرنب الكبير باك»',
    videoId: 'aqz-KE-bpKQ',
    ageHours: 150,
    picture: { palette: 'mint', objects: ['television', 'chestnut', 'deciduous-tree'] },
    paragraphs: [
      'أرنب ضخم طيّب القلب يقرّر أن يلقّن ثلاثة قوارض مشاغبة درسًا لا يُنسى.',
      'فيلم Big Buck Bunny من إنتاج مؤسسة بلندر عام 2008، وهو منشور برخصة المشاع الإبداعي.',
    ],
  },
  {
    title: 'مبادرة «أول دكان» تطلق ورشًا بالعربية لأصحاب المشاريع الجديدة',
    ageHours: 220,
    picture: { palette: 'sky', objects: ['briefcase', 'light-bulb', 'laptop'] },
    paragraphs: [
      'ست ورش مسائية يقدّمها أصحاب متاجر سبقوا إلى التجربة، من اختيار الموقع إلى مسك الدفاتر وكسب الزبائن الأوائل.',
      FICTION_NOTICE,
    ],
  },
];
