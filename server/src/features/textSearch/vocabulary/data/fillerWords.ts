/** Words and phrases that surround a spoken request without narrowing it, by dialect or language. */
export const fillerWords = {
  standardArabic: `
    أريد, نريد, أود, أحتاج, أبحث, ابحث لي, بحث, أين, أجد, يوجد, توجد, هل, هناك, من هنا, عن, في, من, إلى, مع, عند,
    أو, يا, ما, أي, لي, لنا, أنا, هو, هي, هذا, هذه, الذي, التي, لديه, لديهم, يمكن, يمكنني, قريب, قريبة, قريبين, أقرب,
    بالقرب, قرب, بقربي, قريب مني, بالقرب مني, قريب علي, منا, حولي, بجانبي, بجانب, بجوار, المنطقة, منطقتي, الحي, أفضل, أحسن, أطيب, أرخص, رخيص, رخيصة,
    جيد, جيدة, ممتاز, ممتازة, مناسب, لذيذ, الآن, اليوم, مفتوح, من فضلك, لو سمحت, ضروري, بسرعة, فورا, حاليا, جدا, شكرا, مرحبا, السلام عليكم, محل,
    محلات, متجر, متاجر, مكان, أماكن, مكتب, مكاتب, شركة, شركات, مركز, خدمة, خدمات, يبيع, تبيع, بيع, بائع, أشتري, شراء,
    عربي, عربية, عرب, يتكلم, تتكلم, يتحدث, تتحدث, ناطق, شيء, شخص, أحد, يقدم, يعمل, عنوان, رقم, سعر, أسعار, مختص, متخصص,
    أخصائي, أخصائية, واحد, أشرب, أحصل على, أعطني, أقدر, ألقا, يبيعون, يسوون, أعطيني, تدلني على, يدلني على, دلوني على, يعرف, تعرف,
    يا جماعة, يا شباب, يا أخي, أستطيع, نبحث, نحتاج, يلزمني, أرغب, مطلوب, متوفر, موجود, أطلب, آخذ, كيف, كم, بكم,
    بأسعار, معقول, موثوق, محترف, خبرة, نظيف, مجاور, بجواري, هذه الليلة, الليلة, بكرة, لا يزال, حتى, أن, لو, إذا, كل, إرسال, أرسل`,
  levantine: `
    بدي, بدنا, بدو, بدها, وين, وينو, فين, فيه, فيها, فيني, شي, شو, ايش, هون, هوني, هلق, هسا, عم, بدور, بدور على, دلني على, كتير, يكون, تكون, دور, دورلي,
    بلاقي, لاقي, ألاقي, بقدر, لازمني, لازم, جنبي, جنب, حدي, حوالي, حواليي, عندي, عنا, عنده, عندو, عندها, عندهم, عندكم, منيح,
    منيحة, زاكي, شاطر, شاطرة, حدا, مين, بيبيع, ببيع, بيعمل, بيحكي, بتحكي, يحكي, تحكي, اللي, يلي, تبع, مشان,
    منشان, ع, عال, دلني, دلوني, فاتح, بالله, الله يخليك, إذا ممكن, إذا بتريد,
    بيعرف, بتعرف, بتعرفو, بيعملو, بيبيعو, جاي عبالي, عبالي, قديش, بس, كمان, لقيلي, شوفلي, ناخد, آخد, نروح, يعطيك العافية, أبعت`,
  egyptian: `
    عايز, عاوز, عايزة, عاوزة, عايزين, محتاج, محتاجة, نفسي في, منين, ممكن, حد, حاجة, حتة, بتاع, بتاعة, بتوع, كويس, كويسة,
    دلوقتي, النهارده, جمبي, جمب, حواليا, ليا, إيه, ده, دي, كده, أوي, بيتكلم, بتتكلم, عشان, علشان, أجيب, أروح, أعمل, هات,
    وريني, قولي, والنبي, يا ريت, ياريت`,
  iraqi: `
    أكو, اكو شي, وين أكو, أدور, أدور على, كلش, ألكي, ألكه, ألقى, يمي, يمنا, يم, هسة, شنو, منو, شكو, فد, خوش, مالت, هنانا,
    يحجي, تحجي, يسوي, بلا زحمة, عفية, دليني, بيه, أدز`,
  maghrebi: `
    بغيت, بغينا, باغي, باغية, نبغي, نحب, حاب, حابة, حابب, خصني, خاصني, نحوس على, كنقلب على, نقلب على, نلوج على, فاين, كاين, كاينة, كاش, فما,
    ثما, واش, وقتاش, نلقى, نلقا, نشري, حدايا, قدامي, بحذايا, ليا, ليه, ديال, ديالي, تاع, متاع, نتاع, مزيان, مزيانة, مليح, باهي,
    دابا, دروك, توا, عافاك, يعيشك, بزاف, برشا, كيبيع, يهدر, كيهضر, شكون, باش, هنايا,
    قريب ليا, لي يبيع, نشرب, ندير, يدير, نصيفط, نبعث, الله يحفظك, يرحم والديك, بربي, الحومة`,
  gulf: `
    أبي, أبغى, أبغي, أبغا, ابا, نبي, نبغى, ودي, وش, وشو, أحصل, حق, حقت, الحين, صوبي, عدالي, تكفى, لاهنت, طال عمرك, عطني`,
  yemeni: `أشتي, نشتي, وينه, فينه, ذلحين`,
  arabizi: `
    bade, badde, baddi, badi, bdi, biddi, bidi, beddi, bedi, wein, wen, wain, ween, fein, fen, fin, fi, fe, shi, 3ayez, 3ayz,
    3awez, 3ayza, ayez, abi, abgha, bghit, areed, arid, aku, kayn, 2arib, 2areeb, qarib, qareeb, a2rab, aqrab, mni, meni, menni,
    minni, hon, hena, ganbi, janbi, ma7al, 3arabi, arabi, 3and, 3ala, momken, mumkin`,
  english: `
    i, im, or, for, to, in, on, with, my, me, is, are, there, any, some, where, what, who, that, can, do,
    want, need, find, get, buy, looking, search, show, near, nearby, nearest, closest, close, around, here, best, good, cheap,
    open, now, please, shop, shops, store, stores, place, places, office, company, center, centre, service, services, sells,
    arab, arabic, arabian, speaking, speaks`,
  german: `
    ich, suche, brauche, möchte, will, wo, gibt, gibt es, ist, finde, kann, man, ein, eine, einen, oder,
    für, mit, von, zum, zur, nach, bei, im, am, auf, mir, meiner, nähe, nächste, nächster, hier, beste, bester, gut, gute, guter,
    guten, günstig, bitte, kaufen, laden, geschäft, büro, firma, arabisch, arabische, arabischer, arabisches, arabischen`,
  french: `
    je, j, cherche, veux, voudrais, besoin, où, trouver, acheter, un, une, pour, avec, au, aux,
    en, chez, près, proche, autour, moi, ici, proximité, meilleur, bon, bonne, pas cher, magasin, agence, cabinet, arabe, arabes,
    arabophone, svp`,
};

/** Articles and conjunctions. They are dropped like filler, but names have them too, so they do not mark a request. */
export const particles = `
  و, ال, ب, ل, لل, al, el, ul, ad, ed, an, ar, er, as, es, ash, ach, ech, esh, at, az, ez, w, wa, wal, bi, bil, bel, lil,
  a, the, and, of, der, die, das, den, dem, und, gmbh, ltd, le, la, les, l, d, de, du, des, et`;
