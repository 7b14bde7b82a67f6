// Each pattern matches the beginning of a value of `cuisine`, in JavaScript and in an Overpass query.

/** By the adjective that follows مطبخ in a specialty. */
export const ARAB_CUISINES = {
  لبناني: 'leban|liban',
  سوري: 'syri',
  فلسطيني: 'palestin',
  أردني: 'jordan',
  عراقي: 'iraq|irak',
  مصري: 'egypt',
  سوداني: 'sudan',
  يمني: 'yemen|jemen',
  سعودي: 'saudi',
  خليجي: 'gulf|khaleeji|emirati|kuwaiti|qatari|bahraini|omani',
  مغربي: 'morocc|maroc|marokk',
  جزائري: 'algeri',
  تونسي: 'tunis|tunes',
  ليبي: 'liby',
  موريتاني: 'mauritani',
  مغاربي: 'maghreb|north.african',
  شامي: 'levant',
  عربي: 'arab',
  'شرق أوسطي': 'middle.east',
};

export const ARAB_DISHES = {
  فلافل: 'falafel',
  شاورما: 's?c?haw[ae]rma',
  مناقيش: 'mana[kq](ee|i)sh',
  مندي: 'mandi',
  كسكس: 'couscous',
  كشري: 'koshar[iy]',
};

/** "Oriental" is Middle Eastern in Germany, and East Asian in Britain. */
export const UNCERTAIN_CUISINES = 'oriental|hummus|mezze|somali';
