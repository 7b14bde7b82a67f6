export const otherGroups = `
(أخرى), متفرقات | miscellaneous, (other), sonstiges
مجوهرات, صائغ, صايغ, صاغة, (صياغة), جواهرجي, جوهرجي, مصوغات, (حلي), ذهايبي, بيجوتري, جواهر, جواهري, صياغ, مصاغ, صيغة, محل ذهب, مجوهراتي | jewellery, jewelry, jeweller, jeweler, goldsmith, juwelier, schmuck, goldschmied, bijouterie, bijoux, bijoutier, kuyumcu, sieraden, smycken, joaillerie
  ذهب, دهب, سبائك, ليرات ذهب | gold, altın, goud, guld, en or, plaqué or
  فضة, فضيات, (نقرة) | silver, silber, gümüş, en argent, argent massif, zilver
  خاتم, خواتم, دبلة, (دبل), (محبس), محابس | (ring), trauring, ehering, bague, (alliance)
  أساور, إسوارة, سوار, غوايش, غويشة | bracelet, armband
  قلادة, قلائد, سلسال, (سلاسل), (عقد), سلسلة, سنسال, طوق, (عقود), تعليقة | necklace, halskette, collier, pendant, kette, pendentif
  أقراط, حلقان, تراجي, (حلق) | earring, ohrring, boucles d'oreilles
  ألماس, الماظ | diamond, diamant
  خلخال, خلاخيل | anklet
(ساعات), ساعاتي, ساعة يد | watches, uhren, uhrmacher, montre
مكتبة, مكتبات, كتبي, دار نشر, دار كتب | bookshop, bookstore, library, buchhandlung, buchladen, bücherei, librairie, kitapçı, boekhandel, bokhandel, bouquiniste
  كتب, (كتاب) | book, buch, bücher, livre, kitap, boek
    رواية, روايات, قصص, (قصة) | novel, (roman)
    قاموس, قواميس, معجم, معاجم | dictionary, wörterbuch, dictionnaire
    جريدة, جرائد, صحف, مجلة, مجلات | newspaper, zeitung
    مصحف, مصاحف | mushaf
    ديوان شعر, دواوين | poetry, gedichte, poésie
  قرطاسية, أدوات مدرسية, دفاتر, وراقة, أقلام, لوازم مدرسية, كراسات, كراريس | stationery, schreibwaren, papeterie, fournitures scolaires
مطبعة, مطابع, طباعة, فوتوكوبي, دعاية وإعلان, لافتات, أطبع, يطبع, تصوير مستندات, كروت شخصية, بطاقات دعوة, بروشورات, استنساخ | printing, print, copyshop, druckerei, (druck), imprimerie, matbaa, flyer, visitenkarten, business cards, photocopy, impression
مصور, تصوير, استوديو تصوير, فوتوغرافي, مصوراتي, (صور), فوتوغراف, يصور, فيديو أعراس, مصورة, مصورين, (استوديو), (ستوديو), جلسة تصوير, فوتوسيشن, أتصور, مونتاج | photographer, photography, photo, fotograf, fotografie, fotostudio, foto, photographe, videographer, fotoshooting, vidéaste
  صور جواز, صور باسبور, صور شخصية, صور بيومترية | passport photo, passbilder, passfoto, photo d'identité
أثاث, مفروشات, موبيليا, عفش, (فرش), موبل, موبيليات, أثاث منزلي, مفروشات منزلية | furniture, möbel, möbelhaus, meuble, ameublement, mobilya, meubels, möbler, furnishings, einrichtung
  كنب, كنبة, كنبايات, قنفات, أنتريه, (مجالس), (مجلس), جلسات عربية, صالون مغربي, سداري, صوفا, صوفاية, أريكة, أرائك, قنفة, فوتوي | sofa, couch, majlis, canapé, salon marocain, sedari
  غرف نوم, غرفة نوم, سرير, (تخت), (مراتب), فرشات, دوشك | bedroom, bed, mattress, schlafzimmer, bett, matratze, matelas
  طاولات, ترابيزة, كراسي, كرسي | (table), chair, tisch, stühle, chaise
  خزانة, خزائن, كبت, كنتور, (دولاب) | wardrobe, schrank, armoire
سجاد, سجادة, سجاجيد, زرابي, زربية, زولية, زوالي, موكيت, (بساط) | carpet, rug, rugs, teppich, tapis, halı, tapijt, mattor
ستائر, ستارة, ستاير, برادي, بردات, خوامي | curtain, gardine, vorhang, vorhänge, rideau, rideaux, perde
بطانية, بطانيات, حرامات, لحاف, شراشف, ملايات, مخدات, وسائد | bedding, blanket, pillow, bettwäsche, couverture
سجادة صلاة, مصلية, صلاية | prayer mat, gebetsteppich, tapis de prière
أدوات منزلية, أواني, مواعين, طناجر, (صحون), فناجين, (دلة), دلال قهوة, طنجرة, حلل, قدور, كاسات, أباريق, إبريق, ركوة, كنكة, كسكاس, استكانات | housewares, kitchenware, haushaltswaren, geschirr, vaisselle, cookware, töpfe, teapot, théière, couscoussier
هدايا, (هدية), كادو, تحف, تذكارات, أنتيكات, (شرقيات), توزيعات, تذكار, هدايه | (gift), souvenir, geschenk, cadeau, cadeaux, hediye, geschenkartikel
  فوانيس, فانوس, زينة رمضان | lantern, laterne
  مسابح, سبحة, (سبح) | prayer beads, tasbih
محل ورد, محل ورود, محل زهور, بائع ورد, (ورد), (ورود), (زهور), (أزهار), بوكيه, باقة ورد, مشتل, ورود طبيعية, باقات ورد, (باقة), (باقات), فلاورز, (نباتات), شتلات, (نوار) | florist, flower shop, (flower), (flowers), (bouquet), (blume), (blumen), blumenladen, blumengeschäft, fleuriste, (fleur), (fleurs), çiçekçi, (bloemen), (blommor), (roses), (rosen), blumenstrauß, (plants), (pflanzen)
زهور, أزهار | flower, flowers, blume, blumen, fleur, fleurs, bloemen, blommor
ورد, ورود | roses, rosen
نباتات | plants, pflanzen, plantes
ألعاب, (لعب), (لعبة), ألعاب أطفال, لعب أطفال | toy, toys, spielzeug, spielwaren, jouet, oyuncak
عقارات, عقار, عقاري, سمسار, سماسرة, مكتب عقاري, دلالية, مكتب عقارات, وسيط عقاري, (دلال), شقق للإيجار, شقة للإيجار | real estate, estate agent, realtor, (property), immobilien, makler, immobilier, emlak, makelaar, letting agent, immobilienmakler, agence immobilière
صالة أفراح, قاعة أفراح, صالة أعراس, قاعة أعراس, قاعة حفلات, صالة حفلات, (قاعة), قاعات, (صالات), صالات أفراح, قاعات أفراح, قصر أفراح, صالة مناسبات, قاعة مناسبات | wedding hall, venue, banquet hall, hochzeitssaal, festsaal, eventhalle, salle des fêtes, düğün salonu, eventlocation, salle de mariage
زفة, عراضة, دبكة, دي جي, (فرقة), مطرب, دقايقية | zaffa, zaffe, dabke, dj
تنظيم حفلات, تنسيق حفلات, كوشة أفراح, بالونات | event planner, wedding planner, eventplanung
دفن, جنازة, جنائز, تغسيل, نقل جثامين, مقبرة | funeral, burial, bestattung, bestatter, pompes funèbres, cenaze
نادي رياضي, (جيم), صالة رياضة, رياضة, لياقة, فتنس, كمال أجسام, نوادي رياضية, (نادي), قاعة رياضة, صالة رياضية, مدرب شخصي, (حديد), أتمرن, فيتنس | gym, fitness, (sport), fitnessstudio, salle de sport, musculation, personal trainer, bodybuilding, sportstudio
  ملاكمة, كيك بوكسينغ, بوكس | boxing, boxen, boxe, kickboxing, kickboxen
  فنون قتالية, كاراتيه, تايكوندو, جودو | martial arts, karate, judo, kampfsport
  كرة قدم, فوتبول | football, soccer, fußball
  تنس | tennis
  غولف, جولف | golf
  كرة سلة | basketball
  تسلق | climbing, klettern, escalade
  شطرنج | chess, schach
  يوغا, يوجا | yoga
  تزلج | ski, skiing, skating
  فروسية, ركوب خيل, خيل, خيول | horse riding, reiten, équitation
  رقص, باليه | dance, ballet, tanzen, danse
  غوص, غطس | diving, tauchen, plongée
  سباحة, مسبح | swimming, schwimmen, natation
مصبغة, (مغسلة), مغسلة ملابس, دراي كلين, تنظيف جاف, مكوجي, (كوي), بريسينغ, مغاسل, مصابغ, غسيل ملابس, كوي ملابس, دوبي, لاندري | laundry, dry cleaning, dry cleaner, launderette, wäscherei, textilreinigung, pressing, laverie, laundries, laundromat, waschsalon, blanchisserie
(دخان), سجائر, سجاير, تبغ, تتن, فيب | tobacco, cigarette, vape, tabak, tabac
(تصميم), مصمم, جرافيك, تصميم مواقع, تسويق | graphic design, web design, marketing, webdesign, werbeagentur
بيطري, طبيب بيطري, دكتور بيطري | vet, veterinarian, tierarzt, vétérinaire
حيوانات, حيوانات أليفة | pet, pets, haustier, animalerie
  قطط, قطة, بسس | cat, katze
  كلاب, كلب | dog, hund, chien
  طيور, عصافير, ببغاء | birds, parrot, vögel, oiseaux
إسكافي, كندرجي, جزمجي, خراز, تصليح أحذية, سكافي, ركاع | cobbler, schuster, cordonnier, shoe repair, schuhmacher, cordonnerie
توظيف, وظائف, فرص عمل | recruitment, jobs, arbeitsvermittlung, emploi
بنك, بنوك, مصرف, مصارف | bank, banque
قرض, قروض, تمويل, تقسيط | loan, financing, kredit, finanzierung
سفارة, قنصلية | embassy, consulate, botschaft, konsulat, ambassade
سينما, أفلام | cinema, movie, kino
مسرح, مسارح | theatre, theater
متحف, متاحف | museum, musée
بولينغ, بولينج | bowling
بلياردو | billiards, billard
ملعب, ملاعب | stadium, playground, spielplatz, stade
ملاهي, مدينة ألعاب | amusement park, freizeitpark
حديقة حيوان | zoo
كازينو, قمار | casino
ملهى, ديسكو | nightclub, disco
شرطة, بوليس, مخفر | police, polizei
محطة وقود, محطة بنزين, بنزين, بنزينة, كازية, وقود | petrol, gas station, fuel, tankstelle
موقف سيارات, مواقف, باركينغ, باركنج | parking, parkplatz, parkhaus
مصنع, مصانع, معمل | factory, fabrik, usine
مزرعة, مزارع | farm, bauernhof, ferme
مستودع, مخزن, تخزين | storage, warehouse, lagerraum
قارب, قوارب, يخت | boat, yacht
تخييم, مخيم | camping
`;
