import type { SizeUnit } from '../../../../database/tables.js';
import { normalizeText } from './normalization.ts';

export interface UnitDefinition {
  unit: SizeUnit;
  /** The number of `unit` in one written unit. */
  factor: number;
}

function mapWords<Value>(words: string, value: Value): [string, Value][] {
  return words.split(' ').map(word => [word, value]);
}

function createWordSet(words: string): Set<string> {
  return new Set(normalizeText(words).split(' '));
}

export const unitsByWord = new Map<string, UnitDefinition>([
  ...mapWords<UnitDefinition>(
    'kg kgs kilo kilos kilogram kilograms kilogramm kilogramme كيلوغرام كيلوجرام كيلو كليو كغم كغ كجم كج كلغ كلغم ك',
    { unit: 'kg', factor: 1 },
  ),
  ...mapWords<UnitDefinition>(
    'g gr grs gm gms grm gram grams gramm gramme grammes غرام غرامات غرم غم غر غ جرام جرامات جرم جم',
    {
      unit: 'kg',
      factor: 0.001,
    },
  ),
  ...mapWords<UnitDefinition>('l lt ltr liter liters litre litres لتر ليتر لترات ل', { unit: 'l', factor: 1 }),
  ...mapWords<UnitDefinition>('cl سل', { unit: 'l', factor: 0.01 }),
  ...mapWords<UnitDefinition>('ml milliliter millilitre مل ملل ملي مللي مليلتر ملليلتر', { unit: 'l', factor: 0.001 }),
]);

export const quantitiesByWord = new Map([
  ...mapWords('ربع viertel quarter', 0.25),
  ...mapWords('نص نصف half halbes halber demi', 0.5),
  ...mapWords('واحد one ein un', 1),
  ...mapWords('اثنين اتنين two zwei deux', 2),
  ...mapWords('ثلاث ثلاثه تلات تلاته three drei trois', 3),
  ...mapWords('اربع اربعه four vier quatre', 4),
  ...mapWords('خمس خمسه five funf cinq', 5),
  ...mapWords('ست سته six sechs', 6),
  ...mapWords('سبع سبعه', 7),
  ...mapWords('ثمانيه تمانيه', 8),
  ...mapWords('تسع تسعه', 9),
  ...mapWords('عشره ten zehn dix', 10),
]);

/** Beside one of these, ملم is the Levantine spelling of millilitres. Elsewhere it means millimetres. */
export const LIQUID_WORDS = createWordSet(`
  عصير مشروب شراب حليب لبن ماء مياه زيت خل صوص شامبو بلسم سائل غسول عطر معطر منظف
  كولا كوكاكولا بيبسي ميرندا سفن سبرايت فانتا`);

/** The weight or volume in such a title is a capacity, a rating or an ingredient, and not the quantity sold. */
export const CAPACITY_WORDS = createWordSet(`
  غسالة نشافة ثلاجة سخان فرن ميكروويف قلاية خلاط عجانة غلاية ميزان ترمس ترموس حافظة ابريق دلة قدر طنجرة سطل سلة وعاء
  مطارة كاسات اكواب كوب حقيبة شنطة اكياس نفايات زبالة قمامة حفاضات حفاظات حفائض بامبرز سعة حمولة شحن حتى ملغ ملغم مجم
  washing washer dryer fridge oven microwave fryer blender kettle scale thermos flask bucket mug backpack bin trash
  diapers nappies pampers capacity shipping waschmaschine trockner kühlschrank mikrowelle fritteuse wasserkocher waage
  topf kochtopf kanne teekanne rucksack müllbeutel windeln versand bis couches poubelle bouilloire marmite
  mg gb tb ram usb sim lte router iphone samsung galaxy xiaomi ايفون سامسونج راوتر ذاكرة شريحة a4`);

/** The title leaves the number of packages open, or states a quantity that is not read. */
export const UNKNOWN_QUANTITY_WORDS = createWordSet(`
  كرتون كرتونة صندوق شد شدة دزينة درزن حبتين علبتين قطعتين عبوتين كيسين ارباع ثلث ثمن عشر عشرين وعشرين ثلاثين اربعين خمسين
  karton kiste kasten sixpack doppelpack multipack dozen case tray lot`);

/** After a number, these count pieces. A size beside them can be that of one piece or of all. */
export const PIECE_WORDS = createWordSet(`
  حبة حبات قطعة قطع علبة علب عبوة عبوات كيس ظرف اظرف قنينة قناني زجاجة زجاجات باكيت
  pack packs pk pc pcs pieces cans bottles bags stück stk dosen flaschen beutel sachets bouteilles boîtes`);
