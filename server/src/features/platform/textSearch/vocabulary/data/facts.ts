/** A concept that is named like a store attribute also stands for that attribute. */
export const factGroups = `
حلال, ذبح حلال, ذبح إسلامي, ذبح شرعي, ذبيحة حلال | halal, helal, hallal, halaal, 7alal, zabiha, halal certified, certified halal, halal zertifiziert, certifié halal
توصيل, دليفري, ديليفري, دلفري, ليفريزون, يوصل, بيوصل, يوصلون, توصيل طلبات, نوصل, منوصل, بنوصل, بتوصل, توصل, بيوصلوا, يوصلو, توصيل للبيت, توصيل للمنزل, توصيل للمنازل, توصيل منزلي, يوصل للبيت, بيوصل عالبيت | delivery, lieferung, lieferservice, lieferdienst, livraison, bezorging, deliver, delivers, delivered, liefern, liefert, livrons, livrer, qui livre, home delivery, livraison à domicile
تيك أواي, تيك أوي, تيكاواي, سفري | takeaway, take away, takeout, take out, mitnehmen, abholung, selbstabholung, außer haus, emporter
مصلى, مكان صلاة, مكان للصلاة, غرفة صلاة, ركن صلاة, زاوية صلاة | prayer space, prayer room, prayer area, place to pray, gebetsraum, gebetsecke, gebetsplatz, gebetsmöglichkeit, salle de prière, espace de prière, espace prière
جلسات عائلية, جلسات عوائل, قسم عائلات, قسم عوائل, قسم عائلي, صالة عائلات, ركن عائلات | family seating, family section, family area, family room, familienbereich, familienraum, espace famille, salle familiale
مدخل كرسي متحرك, مدخل كراسي متحركة, مناسب للكرسي المتحرك, مناسب للكراسي المتحركة, مهيأ للكراسي المتحركة, ذوي الاحتياجات, ذوي الاحتياجات الخاصة, ذوي الإعاقة, ذوي الهمم | wheelchair access, wheelchair accessible, wheelchair friendly, accessible, step free, barrierefrei, barrierefreie, barrierefreier, barrierefreies, rollstuhlgerecht, behindertengerecht, accès handicapé, accès fauteuil roulant, accessible en fauteuil roulant, pmr
دفع بالبطاقة, دفع بالكرت, دفع بالكارت, دفع بالفيزا, دفع إلكتروني, بطاقة ائتمان, بطاقة بنكية, يقبل بطاقة, يقبل كرت, بيقبل بطاقة, بيقبل كرت, يقبل فيزا, نقبل البطاقات, بالبطاقة, بالكرت | card payment, pay by card, pay with card, credit card, debit card, accepts cards, takes cards, cards accepted, contactless, kartenzahlung, ec karte, kreditkarte, mit karte, mit karte zahlen, paiement par carte, carte bancaire, carte bleue
يتكلم عربي, تتكلم عربي, نتكلم عربي, يتكلمون عربي, يتحدث عربي, تتحدث عربي, نتحدث عربي, بيتكلم عربي, بتتكلم عربي, بيحكي عربي, بتحكي عربي, بحكي عربي, يحكي عربي, تحكي عربي, نحكي عربي, منحكي عربي, بيحكوا عربي, يحجي عربي, تحجي عربي, يهدر عربي, كيهضر عربي, ناطق بالعربية, ناطقة بالعربية, باللغة العربية, بالعربي, بالعربية | arabic spoken, arabic speaking, speaks arabic, speak arabic, in arabic, arabischsprachig, arabischsprachige, arabischsprachiger, arabischsprachigen, arabisch sprechend, arabisch spricht, spricht arabisch, sprechen arabisch, auf arabisch, arabophone, parle arabe, parlant arabe, parlons arabe, en arabe
طاقم نسائي, كادر نسائي, فريق نسائي, موظفات, عاملات | female staff, women staff, female team, weibliches personal, weibliches team, frauenteam, mitarbeiterinnen, personnel féminin, équipe féminine
`;

/** Words that filter or order the results by something other than a store's text. */
export const filterGroups = `
مفتوح, مفتوحة, مفتوحين, فاتح, فاتحة, فاتحين, محلول, محلولة, شغال دلوقتي, شغالة دلوقتي, شغال الحين, شغال هلق, شغال الآن, مناوب, مناوبة, ما مسكرة, مش مسكرة, مو مسكرة, مش قافلة | open, opened, opens, offen, offene, offener, offenes, geöffnet, geöffnete, geöffneter, geöffnetes, hat auf, auf hat, noch auf, noch auf hat, jetzt auf, jetzt auf hat, ouvert, ouverte, ouverts, ouvertes, ouvre, de garde, maftou7, maftouh, fate7
24 ساعة, 24 على 24, 24 24, 24 7, أربع وعشرين ساعة, أربعة وعشرين ساعة, أربع وعشرون ساعة, على مدار الساعة, على مدار اليوم, ليل نهار, ليلا ونهارا, طول الليل, طوال الليل | all hours, 24 hours, 24 h, 24 hr, 24 hrs, 24 h 24, twenty four hours, twenty four seven, around the clock, all night, 24 stunden, 24 std, vierundzwanzig stunden, rund um die uhr, tag und nacht, 24 heures, 24 heures sur 24, 24 h sur 24, jour et nuit, non stop, nonstop
متأخر, لوقت متأخر, آخر الليل, بالليل, ليلا, بعد منتصف الليل, بعد نص الليل, سهران | late, late night, at night, spät, nachts, spätabends, tard, tard le soir, la nuit
عروض, عروضات, عرض خاص, خصم, خصومات, حسم, حسومات, تخفيض, تخفيضات, تنزيلات, أوكازيون, صولد, كوبون, كوبونات, برومو | offers, special offer, deals, deal, discount, discounts, on sale, on offer, coupon, coupons, angebot, angebote, angeboten, sonderangebot, sonderangebote, rabatt, rabatte, aktion, aktionen, reduziert, promo, promos, promotion, promotions, soldes, réduction, réductions, offres, bons plans
أرخص, رخيص, رخيصة, رخاص, أوفر, أقل سعر, أفضل سعر, أحسن سعر, مش غالي, مو غالي, غير غالي, ماشي غالي | cheapest, cheap, cheaper, affordable, inexpensive, lowest price, best price, not expensive, günstig, günstige, günstiger, günstiges, günstigen, günstigste, günstigster, günstigstes, günstigsten, billig, billige, billiger, billiges, billigste, billigster, billigsten, preiswert, nicht teuer, pas cher, moins cher, bon marché, meilleur prix, petit prix, arkhas, ar5as, rkhis
الاثنين, الإتنين, يوم الاثنين | monday, montag, montags, lundi
الثلاثاء, التلات, يوم الثلاثاء | tuesday, dienstag, dienstags, mardi
الأربعاء, يوم الأربعاء | wednesday, mittwoch, mittwochs, mercredi
الخميس, يوم الخميس | thursday, donnerstag, donnerstags, jeudi
الجمعة, يوم الجمعة | friday, freitag, freitags, vendredi
السبت, يوم السبت | saturday, saturdays, samstag, samstags, sonnabend, samedi
الأحد, يوم الأحد, يوم الحد | sunday, sundays, sonntag, sonntags, dimanche
ويكند, نهاية الأسبوع, عطلة الأسبوع, آخر الأسبوع | weekend, weekends, week end, wochenende
بكرة, بكرا, باجر | tomorrow, morgen, demain
`;

/** Filler that belongs to "open". */
export const nowWords = `
  الآن, حاليا, هلق, هلأ, هسا, هسة, هسع, دلوقتي, دلوقت, الحين, دحين, دابا, دروك, توا, اليوم, لسا, لسه,
  now, today, still, jetzt, gerade, heute, noch, maintenant, actuellement, encore, aujourdhui`;

/** Each feminine form of a profession, with the form that asks for anyone. German forms follow a rule. */
export const feminineForms = `
  طبيبة طبيب, طبيبات أطباء, دكتورة دكتور, دكتورات دكاترة, دختورة دكتور, حكيمة حكيم, أخصائية أخصائي, اختصاصية أخصائي, استشارية أخصائي,
  صيدلانية صيدلاني, ممرضة ممرض, محامية محامي, محاميات محامين, مترجمة مترجم, مترجمات مترجمين, مستشارة مستشار, معلمة معلم,
  معلمات معلمين, أستاذة أستاذ, مدربة مدرب, مدربات مدرب, مصورة مصور, سائقة سائق, مدلكة مدلك, خبيرة خبير,
  كوافيرة كوافير, كوافيرات كوافير, مصففة مصفف, حفافة حفاف, doktora doktor, daktora doktor, tabiba tabib,
  doctoresse docteur, docteure docteur, chirurgienne chirurgien, pharmacienne pharmacien, praticienne praticien,
  infirmière infirmier, opticienne opticien, diététicienne diététicien, avocate avocat, traductrice traducteur,
  conseillère conseiller, enseignante enseignant, professeure professeur, monitrice moniteur, formatrice formateur,
  masseuse masseur, coiffeuse coiffeur, friseuse friseur`;

/** These agree with the feminine profession before them, and lose their ة with it. نسائية names a specialty, and does not. */
export const agreeingAdjectives = `
  عامة, نفسية, محلفة, معتمدة, قانونية, خصوصية, مختصة, متخصصة, عربية, مسلمة, جيدة, ممتازة, شاطرة, كويسة, منيحة, قريبة`;

/** Beside a profession, each of these says that a woman practises it. */
export const femaleQualifiers = `
  امرأة, إمرأة, سيدة, ست, أنثى, حرمة, مرا, female, lady, woman, weiblich, weibliche, weiblicher, weiblichen, frau, femme, madame, mme`;
