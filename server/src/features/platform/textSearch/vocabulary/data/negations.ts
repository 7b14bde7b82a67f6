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
    no, not, non, never, neither, nor, dont, doesnt, isnt, arent, cannot, unavailable, prohibited, forbidden,
    nicht, kein, keine, keinen, keinem, keiner, keinerlei, nie, niemals, weder, nein, verboten,
    pas, nest pas, aucun, aucune, jamais, ni, interdit, interdite, geen, niet`,
};

/** Filler that stands between a negator and what it negates, or that only looks like a negation. */
export const negationFillerWords = `
  نقدم, نبيع, نستخدم, نستعمل, نوفر, نقبل, نسمح, يحتوي, تحتوي, يحتوي على, تحتوي على, لدينا, عندنا, متاح, متاحة, متوفرة, موجودة, مسموح, إضافة, مضاف, داعي,
  ليس فقط, مش بس, مو بس, لا غير,
  serve, served, serving, sold, use, contain, contains, added, accept, accepted, accepts, available, allowed, needed,
  required, necessary, possible, not only, not just,
  servieren, serviert, verkaufen, führen, bieten, verwenden, enthält, zugesetzt, zugesetzten, zusatz, möglich, verfügbar, erlaubt,
  nötig, notwendig, erforderlich, vorherige, vorherigen, leider, nicht nur,
  ne, servons, sert, vendons, proposons, faisons, contient, ajouté, ajoutés, disponible, nécessaire, non seulement, pas seulement`;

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
