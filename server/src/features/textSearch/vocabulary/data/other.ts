export const otherGroups = `
(أخرى), متفرقات | miscellaneous, sonstiges
مجوهرات, صائغ, صايغ, صاغة, (صياغة), جواهرجي, جوهرجي, مصوغات, (حلي), ذهايبي, بيجوتري, جواهر, جواهري | jewellery, jewelry, jeweller, jeweler, goldsmith, juwelier, schmuck, goldschmied, bijouterie, bijoux, bijoutier, kuyumcu, sieraden, smycken
  ذهب, دهب, سبائك, ليرات ذهب | gold, altın, goud, guld
  فضة, فضيات, (نقرة) | silver, silber, gümüş
  خاتم, خواتم, دبلة, (دبل), (محبس), محابس | (ring), trauring, ehering, bague, (alliance)
  أساور, إسوارة, سوار, غوايش, غويشة | bracelet, armband
  قلادة, قلائد, سلسال, (سلاسل), (عقد) | necklace, halskette, collier
  أقراط, حلقان, تراجي, (حلق) | earring, ohrring, boucles d'oreilles
  ألماس, الماظ | diamond, diamant
(ساعات), ساعاتي, ساعة يد | watches, uhren, uhrmacher, montre
مكتبة, مكتبات, كتبي | bookshop, bookstore, library, buchhandlung, buchladen, bücherei, librairie, kitapçı, boekhandel, bokhandel
  كتب, (كتاب) | book, buch, bücher, livre, kitap, boek
    رواية, روايات, قصص, (قصة) | novel, (roman)
    قاموس, قواميس, معجم, معاجم | dictionary, wörterbuch, dictionnaire
    جريدة, جرائد, صحف, مجلة, مجلات | newspaper, zeitung
    مصحف, مصاحف | mushaf
  قرطاسية, أدوات مدرسية, دفاتر, وراقة | stationery, schreibwaren, papeterie
مطبعة, مطابع, طباعة, فوتوكوبي, دعاية وإعلان, لافتات | printing, print, copyshop, druckerei, (druck), imprimerie, matbaa
مصور, تصوير, استوديو تصوير, فوتوغرافي, مصوراتي, (صور), فوتوغراف, يصور, فيديو أعراس | photographer, photography, photo, fotograf, fotografie, fotostudio, foto, photographe
أثاث, مفروشات, موبيليا, عفش, (فرش), موبل | furniture, möbel, möbelhaus, meuble, ameublement, mobilya, meubels, möbler
  كنب, كنبة, كنبايات, قنفات, أنتريه, (مجالس), (مجلس), جلسات عربية, صالون مغربي, سداري, صوفا, صوفاية, أريكة, أرائك, قنفة, فوتوي | sofa, couch, majlis, canapé, salon marocain, sedari
  غرف نوم, غرفة نوم, سرير, (تخت), (مراتب), فرشات, دوشك | bedroom, bed, mattress, schlafzimmer, bett, matratze, matelas
  طاولات, ترابيزة, كراسي, كرسي | (table), chair, tisch, stühle, chaise
  خزانة, خزائن, كبت, كنتور, (دولاب) | wardrobe, schrank, armoire
سجاد, سجادة, سجاجيد, زرابي, زربية, زولية, زوالي, موكيت, (بساط) | carpet, rug, teppich, tapis, halı, tapijt, mattor
ستائر, ستارة, ستاير, برادي, بردات, خوامي | curtain, gardine, vorhang, vorhänge, rideau, rideaux, perde
بطانية, بطانيات, حرامات, لحاف, شراشف, ملايات, مخدات, وسائد | bedding, blanket, pillow, bettwäsche, couverture
سجادة صلاة, مصلية, صلاية | prayer mat, gebetsteppich, tapis de prière
أدوات منزلية, أواني, مواعين, طناجر, (صحون), فناجين, (دلة), دلال قهوة | housewares, kitchenware, haushaltswaren, geschirr, vaisselle
هدايا, (هدية), كادو, تحف, تذكارات, أنتيكات, (شرقيات) | (gift), souvenir, geschenk, cadeau, cadeaux, hediye
  فوانيس, فانوس, زينة رمضان | lantern, laterne
  مسابح, سبحة, (سبح) | prayer beads, tasbih
ورد, ورود, زهور, أزهار, بوكيه, باقة ورد, مشتل | florist, flower, bouquet, blume, blumenladen, fleuriste, fleur, çiçekçi, bloemen, blommor
ألعاب, (لعب), (لعبة), ألعاب أطفال, لعب أطفال | toy, spielzeug, spielwaren, jouet, oyuncak
عقارات, عقار, عقاري, سمسار, سماسرة, مكتب عقاري, دلالية | real estate, estate agent, realtor, (property), immobilien, makler, immobilier, emlak, makelaar
صالة أفراح, قاعة أفراح, صالة أعراس, قاعة أعراس, قاعة حفلات, صالة حفلات, (قاعة), قاعات, (صالات) | wedding hall, venue, banquet hall, hochzeitssaal, festsaal, eventhalle, salle des fêtes, düğün salonu
زفة, عراضة, دبكة, دي جي, (فرقة), مطرب, دقايقية | zaffa, zaffe, dabke, dj
تنظيم حفلات, تنسيق حفلات, كوشة أفراح, بالونات | event planner, wedding planner, eventplanung
مسجد, مساجد, (جامع), جوامع, مصلى, مركز إسلامي | mosque, masjid, moschee, mosquée, cami, moskee, moské
جمعية, جمعيات, جالية, مركز ثقافي, خيرية | association, charity, community centre, verein, kulturzentrum
دفن, جنازة, جنائز, تغسيل, نقل جثامين, مقبرة | funeral, burial, bestattung, bestatter, pompes funèbres, cenaze
نادي رياضي, (جيم), صالة رياضة, رياضة, لياقة, فتنس, كمال أجسام | gym, fitness, (sport), fitnessstudio, salle de sport, musculation
  ملاكمة | boxing, boxen, boxe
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
مصبغة, (مغسلة), مغسلة ملابس, دراي كلين, تنظيف جاف, مكوجي, (كوي), بريسينغ | laundry, dry cleaning, dry cleaner, launderette, wäscherei, textilreinigung, pressing, laverie
(دخان), سجائر, سجاير, تبغ, تتن, فيب | tobacco, cigarette, vape, tabak, tabac
(تصميم), مصمم, جرافيك, تصميم مواقع, تسويق | graphic design, web design, marketing, webdesign, werbeagentur
بيطري, طبيب بيطري, دكتور بيطري | vet, veterinarian, tierarzt, vétérinaire
حيوانات, حيوانات أليفة | pet, haustier, animalerie
  قطط, قطة, بسس | cat, katze
  كلاب, كلب | dog, hund, chien
إسكافي, كندرجي, جزمجي, خراز | cobbler, schuster, cordonnier
توظيف, وظائف, فرص عمل | recruitment, jobs, arbeitsvermittlung, emploi
بنك, بنوك, مصرف, مصارف | bank, banque
قرض, قروض, تمويل, تقسيط | loan, financing, kredit, finanzierung
سفارة, قنصلية | embassy, consulate, botschaft, konsulat, ambassade
كنيسة, كنائس | church, kirche, église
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
