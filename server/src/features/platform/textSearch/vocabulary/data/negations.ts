/** An exclusion says that what follows is absent. A denial negates a sentence, which need not be about an offering. */
export const negators = {
  exclusion: `
    بدون, وبدون, دون, ودون, من دون, بلا, وبلا, من غير, بغير, بلاش, خالي من, خالية من, خال من, خالي, خالية, منزوع, منزوعة,
    bidun, bidoun, bdoun, bedon, bedoun, bdon,
    without, free from, free of, ohne, frei von, sans, exempt de, zonder, utan`,
  denial: `
    لا, ولا, ليس, وليس, ليست, وليست, لسنا, غير, وغير, مش, ومش, مو, ومو, مب, موش, ماشي, مفيش, مافيش, مافي, مافيه, ماكو,
    ماكاينش, ماكانش, مفيهوش, مافيهش, معندناش, ما في, ما فيه, ما فيها, ما فيهوش, ما فيهش, ما بيه, ما عنا, ما عندنا,
    ما عنده, ما عندو, ما عندهم, ما عندناش, ما يقدم, ما بيقدم, ما بقدم, ما منقدم, ما بنقدم, ما نقدم, ما يبيع, ما بيبيع,
    ما نبيع, ما منبيع, ما بنبيع, مبيقدمش, ممنوع, ممنوعة, وممنوع, يمنع, عدم,
    لم نعد, لم يعد, ما عدنا, ما نعمل, ما منعمل, ما بنعمل, ما نسوي, ما نتعامل, ما منتعامل, ما بنتعامل, ما نستخدم,
    ما منستخدم, ما بنستخدم, ما نستعمل, ما منستعمل, مبنبيعش, مابنبيعش, مبنقدمش, مابنقدمش, مبنعملش, مابنعملش,
    مبنستخدمش, مانبيعوش, ماكنبيعوش, مانديروش, ماكنديروش,
    no, not, non, never, neither, nor, dont, doesnt, isnt, arent, cannot, unavailable, prohibited, forbidden,
    nicht, kein, keine, keinen, keinem, keiner, keinerlei, nie, niemals, weder, nein, verboten,
    pas, nest pas, aucun, aucune, jamais, ni, interdit, interdite,
    ne servons plus, ne vendons plus, ne proposons plus, ne faisons plus, geen, niet`,
};

/** Filler that stands between a negator and what it negates, or that only looks like a negation. */
export const negationFillerWords = `
  نقدم, نبيع, نستخدم, نستعمل, نوفر, نقبل, نسمح, يحتوي, تحتوي, يحتوي على, تحتوي على, لدينا, عندنا, متاح, متاحة, متوفرة, موجودة, مسموح, إضافة, مضاف, داعي,
  ليس فقط, مش بس, مو بس, لا غير, ولا أطيب, ولا ألذ, ولا أحلى, ولا أروع, ولا أزكى,
  serve, served, serving, sold, use, contain, contains, added, accept, accepted, accepts, available, allowed, needed,
  required, necessary, possible, longer, anymore, not only, not just,
  servieren, serviert, verkaufen, führen, bieten, verwenden, enthält, zugesetzt, zugesetzten, zusatz, möglich, verfügbar, erlaubt,
  nötig, notwendig, erforderlich, vorherige, vorherigen, leider, eigene, eigenen, mehr, nicht nur,
  ne, servons, sert, vendons, proposons, faisons, contient, ajouté, ajoutés, disponible, nécessaire, non seulement, pas seulement`;

/** Words that say that a store offers something. A denial is about that thing: "we do not stock cigarettes". */
export const offeringWords = `
  نقوم, نتعامل, نملك, نعمل, نجري, نطبخ, نضيف, نضع, نقدم, نبيع, نوفر, يتم, متوفر, متوفرة, متاح, متاحة, موجود, موجودة,
  offer, provide, stock, carry, cook, work, deal, add, make, available, offered, provided, sold, served,
  machen, führen, verkaufen, möglich, verfügbar, erhältlich, disponible, disponibles`;

/** After a negator or an offering word, each introduces what is negated: "nicht mit Alkohol". */
export const objectPrepositions = 'مع, with, mit, avec';

/** Each negates the word before it: zuckerfrei, gluten free. */
export const absenceSuffixes = 'free, frei, freie, freier, freies, freien, freiem';

/** Each negates the weekday beside it: Sonntag geschlossen. */
export const closingWords = 'مغلق, مسكر, مقفول, عدا, ماعدا, closed, except, geschlossen, ruhetag, außer, fermé, sauf';

/** Words at which a negation ends. */
export const negationBoundaries = `
  لكن, ولكن, بل, بس, فقط, إلا, مع, but, only, except, with, for, aber, sondern, nur, außer, mit, für, dafür,
  mais, seulement, uniquement, sauf, avec, pour`;

/** Filler that a denial can be about. */
export const drawbacks = 'غالي, بعيد';

export const disjunctions = 'أو, or, oder, noch, ou';
export const conjunctions = 'و, and, und, sowie, et, w, wa';

/** The concepts that people ask to do without. */
export const avoidedConcepts = `
  alcohol, pork, shisha, smoking, music, live_music, sugar, gluten, lactose, gelatin, preservatives, additives, caffeine, nicotine,
  stunning, palm_oil, fat, salt, nuts, peanut, egg, milk, dairy, meat, yeast, ammonia, interest, commission`;

/** The concepts that a store affirms or denies. */
export const deniableConcepts = `
  halal, delivery, takeaway, booking, card_payment, prayer_space, wheelchair_access, family_seating, arabic_spoken, parking`;
