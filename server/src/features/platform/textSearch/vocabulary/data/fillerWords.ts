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
    بأسعار, معقول, موثوق, محترف, خبرة, نظيف, مجاور, بجواري, هذه الليلة, الليلة, بكرة, لا يزال, حتى, أن, لو, إذا, كل, إرسال, أرسل,
    أفتش, أسأل, ساعدني, أرشدني, أرني, اعرض, أخبرني, اقترح, تنصحوني, تنصحني, رجاء, أرجو, لو سمحتم, لو تكرمت,
    مساء الخير, صباح الخير, يا إخوان, بحاجة, يقدمون, تقدم, يوفر, يتوفر, يصنع, يحضر, يجيد, يفهم, تفهم, يتكلمون,
    ناطقة, باللغة العربية, لديها, لديكم, حولنا, قريب منا, قريبة مني, قريب من البيت, قريب من بيتي, جنب البيت, جنب بيتي, الجوار, ناحيتي,
    موقعي, بعيد, غير, ليس, غالي, مضمون, شغله, أسعاره, سعره, معقولة, مناسبة, نظيفة, لذيذة, مشهور,
    مفتوحة, يفتح, متأخر, غدا صباحا, بعد, قبل, عاجل, مستعجل, لأن, لكن, أيضا, فقط, بعض,
    قليل, كيلو,
    أجرب, نجرب, أذوق, كثير, بحثت عن, زوجتي, زوجي, ضيوف, هذه الأيام, يريد, تريد, يحتاج, تحتاج, نشتري,
    أذهب, نجد, أحتاج إلى`,
  packaging: `
    تنكة, علبة, علب, كيس, شوال, كرتونة, كرتون, قنينة, قزازة, زجاجة, قارورة, مرطبان, برطمان, قطرميز, جالون, غالون, عبوة, نص كيلو, نصف كيلو, ربع كيلو, وقية, دزينة,
    kilo, kg, jar of, pack of, can of, eine dose, bottle, packet, carton, packung, flasche, kanister, beutel, bouteille, bidon, paquet, sachet, bocal`,
  situations: `
    وبدي, وأبي, وأنا, ويكون, تفتح, بتفتح, بفتح, لسا, لسه, صار, صارلي, كان, كنت, رح, راح, حابين, جاي, جاية, جايين, رايح, رايحة, ساكن, ساكنة,
    ساكنين, وصلت, إني, إنه, إنو, لأنه, لأنو, لأني, بما, كذا, هاد, هاي, هيدا, هيدي, هادا, هذي, ذا, إلي, إلنا, عليه, عليها, معه, معي, معاه, معايا,
    لصاحبي, لصديقي, لأمي, لأبوي, لأختي, لأخي, لزوجتي, لزوجي, لمرتي, لمراتي, لجوزي, للوالدة, للضيوف, مراتي, أهلي, لأهلي, صحابي, رفقاتي,
    أسوي, نسوي, أساوي, نعمل, جيب, يجيب, أجد لي, تلاقيلي, تلاقي, تقولي, قلي, قولولي, خبرني, خبروني, انصحوني, بتنصحوني, بتنصحني, ساعدوني,
    تساعدني, سؤال, بسأل, عفوا, أهلا, هلو, ألو, يسلمو, مشكور, مشكورين, جزاكم الله خير, يعطيكم العافية, يا ناس, يا جماعه الخير, يا غالي, 
    سريع, بأسرع وقت, بأقرب وقت, حالا, قوام, ثقة, محترم, فاهم, نظامي, زاكية, لذيذه, منطقتنا, حينا, حارتنا, عندهن, يتوفر عنده, المسا, الصبح, الظهر,
    حد يعرف, يا ترى, أبد, أصلا, تقريبا, شكل, نوع, أنواع, مثل, متل,
    hello, hey, i just, im craving, am craving, to grab, i grab, ich bin, mal wieder, okay, really, very, also, still, was, should, help, wanna, gonna, trying, try, going, give, got,
    us, our, they, them, their, this, these, about, anywhere, anybody, proper, quickly, asap, urgently, because, so, if, but, only,
    hallo, hätte, gern, würde, habe, hat, haben, sind, muss, müssen, soll, kannst, können, könnt, du, ihr, sie, es, uns, unser, unsere, denn, doch, auch, nur, aber, weil,
    sehr, schnell, gleich, gerade, irgendwo, was, wie, welcher, welches, kriege, bekommt, findet, benötige, empfehlen, empfehlung, lassen, machen, macht, gehen, lecker, leckere, leckeres, gegend, zu, zur nähe,
    bonjour, salut, ai, faut, il, on, me, te, tu, avez, connaissez, connais, cherchons, faire, fait, aller, prendre, sont, suis, très, vite, rapidement,
    quelque, quelquun, endroit, pas loin, notre, votre, cette, ça, mais, parce, bons, bonnes, meilleurs, stp`,
  levantine: `
    بدي, بدنا, بدو, بدها, وين, وينو, فين, فيه, فيها, فيني, شي, شو, ايش, هون, هوني, هلق, هسا, عم, بدور, بدور على, دلني على, كتير, يكون, تكون, دور, دورلي,
    بلاقي, لاقي, ألاقي, بقدر, لازمني, لازم, جنبي, جنب, حدي, حوالي, حواليي, عندي, عنا, عنده, عندو, عندها, عندهم, عندكم, منيح,
    منيحة, زاكي, شاطر, شاطرة, حدا, مين, بيبيع, ببيع, بيعمل, بيحكي, بتحكي, يحكي, تحكي, اللي, يلي, تبع, مشان,
    منشان, ع, عال, دلني, دلوني, فاتح, بالله, الله يخليك, إذا ممكن, إذا بتريد,
    بيعرف, بتعرف, بتعرفو, بيعملو, بيبيعو, جاي عبالي, عبالي, قديش, بس, كمان, لقيلي, شوفلي, ناخد, آخد, نروح, يعطيك العافية, أبعت,
    بدك, بدهم, بلاقيه, بلاقيها, منلاقي, نلاقي, فينا, بتعرفوا, بتعرفولي, بيعرفلي, بعمل, بتعمل, بيعملوا, بيبيعوا,
    بتبيع, بيساوي, بيسوي, بيقدم, بيفهم, بيحكوا, بحكي, بيفتح, فاتحة, هلأ, بكير, عالسريع,
    مشتهي, مشتهية, جاي على بالي, على بالي, إشي, اشي, هيك, هالمنطقة, بهالمنطقة, بالحارة, حوالينا,
    جنبنا, مرتب, نضيف, مظبوط, آدمي, مو, مش, شوي, شوية, دخلك, تعرفوا,
    بده, بدن, مرتي, جوزي, هالأيام, دورت على, عم دور على, بفتش على, لازمنا, بلزمني, بيلزمني, بتدلني على, يدلنا على, دلونا على`,
  egyptian: `
    عايز, عاوز, عايزة, عاوزة, عايزين, محتاج, محتاجة, نفسي في, منين, ممكن, حد, حاجة, حتة, بتاع, بتاعة, بتوع, كويس, كويسة,
    دلوقتي, النهارده, جمبي, جمب, حواليا, ليا, إيه, ده, دي, كده, أوي, بيتكلم, بتتكلم, عشان, علشان, أجيب, أروح, أعمل, هات,
    وريني, قولي, والنبي, يا ريت, ياريت,
    عاوزين, محتاجين, ألاقيه, يعملي, يعملنا, قريب مننا, قريب من هنا, جنبينا, نواحينا, بقولك, يا باشا, يا عم, يا جدعان, لو سمحتي,
    بعد إذنك, إزاي, كويسين, خالص, برضه, بقى, يعني, شغال, دلوقت, مفيش, نجيب,
    نفسي آكل, نفسي أشرب, نفسي أجرب, نفسي أروح, نفسي أشتري, نفسي أعمل, نفسي أفطر, نفسنا في, أدوق, بندور على`,
  iraqi: `
    أكو, اكو شي, وين أكو, أدور, أدور على, كلش, ألكي, ألكه, ألقى, يمي, يمنا, يم, هسة, شنو, منو, شكو, فد, خوش, مالت, هنانا,
    يحجي, تحجي, يسوي, بلا زحمة, عفية, دليني, بيه, أدز,
    ماكو, أريدلي, أندل, تندل, يندل, يمكم, قريب عليه, قريب علينا, بمنطقتنا, هسه, شلون, شكد, هواية,
    يحجون, عدهم, عدكم, رحمة لوالديك, فدوة, أشتهي`,
  maghrebi: `
    بغيت, بغينا, باغي, باغية, نبغي, نحب, حاب, حابة, حابب, خصني, خاصني, نحوس على, كنقلب على, نقلب على, نلوج على, فاين, كاين, كاينة, كاش, فما,
    ثما, واش, وقتاش, نلقى, نلقا, نشري, حدايا, قدامي, بحذايا, ليا, ليه, ديال, ديالي, تاع, متاع, نتاع, مزيان, مزيانة, مليح, باهي,
    دابا, دروك, توا, عافاك, يعيشك, بزاف, برشا, كيبيع, يهدر, كيهضر, شكون, باش, هنايا,
    قريب ليا, لي يبيع, نشرب, ندير, يدير, نصيفط, نبعث, الله يحفظك, يرحم والديك, بربي, الحومة,
    فين نلقا, كنقلب, نقلب, نحوس, نلوج, راني, راهو, خصنا, لازملي, نستحق, حاشتي, حاجتي, كيدير, كايدير,
    كيصاوب, كيبيعو, يبيعو, يخدم, يطيب, نلقاو, نقدر, تنجم, نمشي, ناخذ, كيفاش, شحال, قداش,
    شنوة, وشنو, حدانا, قراب, زوين, زوينة, مليحة, باهية, محلول, خويا, صحيت, الله يخليكم, هلبا`,
  gulf: `
    أبي, أبغى, أبغي, أبغا, ابا, نبي, نبغى, ودي, وش, وشو, أحصل, حق, حقت, الحين, صوبي, عدالي, تكفى, لاهنت, طال عمرك, عطني,
    أبغالي, أبيلي, بغيت لي, ودنا, خاطري, خاطري في, ألاقي لي, نحصل, تسوي, يضبط, وايد, مرة, تكفون, لو سمحتوا,
    الله يعافيك, يا الربع, فاتحين, دحين,
    ياخي, يبي, تبي, يبغى, تبغى, أدورلي, ندور على`,
  yemeni: `أشتي, نشتي, وينه, فينه, ذلحين`,
  sudanese: `داير, دايرة, دايرين, زول, بلقى, بلقى وين, هسي, هسع, عليك الله, بتاعت`,
  arabizi: `
    bade, badde, baddi, badi, bdi, biddi, bidi, beddi, bedi, wein, wen, wain, ween, fein, fen, fin, fi, fe, shi, 3ayez, 3ayz,
    3awez, 3ayza, ayez, abi, abgha, bghit, areed, arid, aku, kayn, 2arib, 2areeb, qarib, qareeb, a2rab, aqrab, mni, meni, menni,
    minni, hon, hena, ganbi, janbi, ma7al, 3arabi, arabi, 3and, 3ala, momken, mumkin,
    bedde, bdna, badna, 3ayzeen, 3awz, me7tag, me7taj, abghi, nheb, n7eb, fayn, kayen, mahal,
    2rib, 9rib, qrib, 7ada, mni7, kwayes, 3ndo, 3ando, law sama7t, plz, pls`,
  english: `
    i, im, or, for, to, in, on, with, my, me, is, are, there, any, some, where, what, who, that, can, do,
    want, need, find, get, buy, looking, search, show, near, nearby, nearest, closest, close, around, here, best, good, cheap,
    open, now, please, shop, shops, store, stores, place, places, office, company, center, centre, service, services, sells,
    arab, arabic, arabian, speaking, speaks,
    we, you, it, be, have, has, does, could, would, like, id, know, tell, recommend,
    anyone, someone, somewhere, something, which, how, from, by, order, serves, sell, selling, makes,
    offers, speak, local, area, great, decent, reliable, affordable, cheapest, today, tonight, late, right now,
    urgent, thanks`,
  german: `
    ich, suche, brauche, möchte, will, wo, gibt, gibt es, ist, finde, kann, man, ein, eine, einen, oder,
    für, mit, von, zum, zur, nach, bei, im, am, auf, mir, meiner, nähe, nächste, nächster, hier, beste, bester, gut, gute, guter,
    guten, günstig, bitte, kaufen, laden, geschäft, büro, firma, arabisch, arabische, arabischer, arabisches, arabischen,
    wir, suchen, brauchen, finden, bekomme, kennt, jemand, wer, welche, zeig, zeige, gibts, verkauft,
    spricht, sprechen, einem, einer, mein, meine, meinen, mich, gerne, etwas, noch, jetzt, heute, dringend,
    offen, geöffnet, nahe, nächsten, umgebung, um die ecke, gutes, besten, bestes, günstige, günstigen, günstiger, billig, arabischsprachig,
    arabischsprachige, arabischsprachiger, arabischsprachigen, bestellen`,
  french: `
    je, j, cherche, veux, voudrais, besoin, où, trouver, acheter, un, une, pour, avec, au, aux,
    en, chez, près, proche, autour, moi, ici, proximité, meilleur, bon, bonne, pas cher, magasin, agence, cabinet, arabe, arabes,
    arabophone, svp,
    nous, vous, recherche, aimerais, trouve, puis, peux, peut, est, ce, que, qui, quel, quelle,
    il y a, y a t il, dans, sur, mon, ma, mes, plus proche, à côté, quartier, parle, parlant, vend, commander,
    meilleure, ouvert, ouverte, maintenant, aujourdhui, ce soir, sil vous plaît, merci`,
};

/** Articles and conjunctions. They are dropped like filler, but names have them too, so they do not mark a request. */
export const particles = `
  و, ال, ب, ل, لل, al, el, ul, ad, ed, an, ar, er, as, es, ash, ach, ech, esh, at, az, ez, w, wa, wal, bi, bil, bel, lil,
  a, the, and, of, der, die, das, den, dem, und, gmbh, ltd, le, la, les, l, d, de, du, des, et`;

/** Beside a number, these are dropped from a query, since titles write them in many ways. Weights and volumes are sizes. */
export const units = `
  جيجا, غيغا, جيغا, انش, بوصة, مقاس, قياس, نمرة, حجم, gb, tb, cm, mm, zoll, inch, pouces, size, größe, taille`;

/** Beside a number, these make it a count of pieces, and are dropped like `units`. */
export const pieceUnits = `
  حبة, حبات, حبايه, قطعة, قطع, عدد, كعبة, pcs, piece, pieces, count, stück, stueck, stk, pièce, pièces, unités`;

/** The filler that introduces what a sentence asks for. */
export const requestWords = `
  أريد, نريد, أحتاج, نحتاج, أبحث, أين, بدي, بدنا, وين, فين, لازمني, عايز, عاوز, عايزة, عاوزة, عايزين, محتاج, محتاجة, أكو, أدور,
  بغيت, نحب, خصني, كنقلب, نحوس, أبي, أبغى, نبي, نبغى, ودي, أشتي, داير,
  want, need, looking, where, suche, suchen, brauche, brauchen, möchte, wo, cherche, veux, voudrais, besoin`;
