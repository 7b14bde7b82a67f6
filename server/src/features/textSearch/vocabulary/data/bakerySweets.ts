export const bakerySweetsGroups = `
مخابز وحلويات, مخبوزات وحلويات | bakery and sweets
  حلويات, حلوى, (حلو), (حلا), حلاويات, تحلية, حلويات شرقية, حلويات عربية, حلواني, حلونجي, حلوانجي, باتيسري, باتسري | sweets, (sweet), dessert, süßigkeiten, süßwaren, süßspeisen, süßes, nachtisch, douceurs, patisserie, tatlı, sötsaker, halawiyat, pâtissier, konditorei, konditor, confectionery, pastry shop, pastane, tatlıcı, banketbakkerij, konditori
    كنافة, كنايف, كنافة نابلسية, (نابلسية) | knafeh, kunafa, kanafeh, kunafeh, knafe, konafa, kounafa, künefe, knefe, kenafa
    بقلاوة, بقلاوا, بكلاوة, بقلاوى, مبرومة, بلورية, وربات, كول وشكور, عش البلبل | baklava, baklawa, baqlawa, baklawah
    معمول, كحك, كعك العيد, أقراص بعجوة | maamoul, mamoul, kahk
    كليجة | kleicha, klecha
    بسبوسة, (هريسة), نمورة, قلب اللوز, هرايس | basbousa, basboussa, namoura, revani, kalb el louz
    قطايف, قطائف, عصافيري | qatayef, katayef, atayef
    حلاوة الجبن, حلاوة بالجبن, حلاوة جبنة | halawet el jibn
    مدلوقة | madlouka
    عثملية, عصملية | osmalieh
    عيش السرايا | aish el saraya
    زنود الست | znoud el sit
    شعيبيات | shaabiyat
    زلابية, مشبك | zalabia, zlabia, jalebi
    عوامة, لقيمات, لقمة القاضي | luqaimat, awameh, lokma
    بلح الشام, داطلي | tulumba
    شباكية, مخارق, قريوش | chebakia, griwech
    مقروض, مقروط | makroud, makrout
    كعب غزال, كعب الغزال | cornes de gazelle
    سلو, سفوف | sellou
    من السما | mann al sama
    دهينة | daheen
    بنت الصحن | bint al sahn
    كاهي | kahi
    خلية نحل | honeycomb bread
    غزل البنات, شعر البنات | cotton candy, zuckerwatte
    ميلفاي, ميل فوي, إكلير | millefeuille, éclair
    سينابون, لفائف قرفة | cinnamon roll
    ماكرون | macaron
    فقاص | fekkas
    حلاوة المولد, سمسمية | sesame brittle
    أم علي | om ali, umm ali
    مهلبية, محلاية, محلبي, كاسترد | muhallebi, mahalabia, custard
    رز بحليب, رز بلبن, أرز باللبن, أرز بالحليب | rice pudding, milchreis, riz au lait, sütlaç
    كيك, كيكة, كاتو, جاتوه, جاتو, غاتو, قاطو, تورتة, تورت, ترتة, طورطة, كعكة, قالب كاتو, قوالب كاتو, كيكات, كاطو, جاتوهات | cake, kuchen, torte, gâteau, gâteaux, taart, tårta
      تشيز كيك, تشيزكيك | cheesecake, käsekuchen
      كب كيك, مافن | cupcake, muffin
    بسكويت, بسكوت, كوكيز, بيتي فور, بيتيفور, بتيفور, صابلي | biscuit, cookie, keks, petit four, sablé
      برازق | barazek
      غريبة | ghraybeh, ghriba
    بوظة, آيس كريم, ايسكريم, جيلاتي, دوندرمة, موطا, مثلجات, لاكلاص, (كلاص), جيلاطي, (كلاس) | ice cream, icecream, gelato, eis, eiscreme, eisdiele, glace, glacier, dondurma, booza, ijs
    شوكولا, شوكولاتة, شوكولاطة, شيكولاتة, شكلاط, جكليت, شوكلت | chocolate, schokolade, chocolat, praline, çikolata
    راحة حلقوم, حلقوم, ملبن, لقوم, نوغا, نوجا | turkish delight, lokum, loukoum, nougat
    سكاكر, (ملبس), بونبون, دراجيه | candy, bonbon, dragée
    (كريب) | crêpe
    وافل | waffle, waffel, gaufre
    بان كيك | pancake
    دونات, (سفنج), بمبلوني | donut, beignet, sfenj
مخبز, مخابز, مخبزة, (فرن), (أفران), فران, خباز, (كوشة), طابونة, بولانجي, مخبوزات, (خبز), (عيش) | bakery, baker, bakehouse, bäckerei, bäcker, backstube, backwaren, boulangerie, boulanger, fırın, bakkerij, bakker, bageri, panadería, (bread), (brot)
  خبز, عيش, رغيف, أرغفة, خبزة, خبز عربي, عيش بلدي, عيش شامي, كماج | bread, pita, flatbread, brot, fladenbrot, (pain), ekmek, brood, bröd, khubz, khobz
    صمون, سمون, صامولي, عيش فينو | samoon, samoun, sammoun
    تنور, خبز تنور, طابون, تميس, تميز | tannour, tandoor, taboon, tamees
    صاج, خبز صاج, شراك, (مرقوق), رقاق | saj, markook, lavash, yufka
    ملوح, لحوح, خبز رشوش | mulawah, lahoh
    مطلوع, (كسرة), بطبوط, حرشة | matlou, kesra, batbout, harcha
    باغيت, باكيت, توست | baguette, toast, brötchen
  معجنات, فطائر, فطاير, فطيرة, مورقات | pastry, pie, fatayer, gebäck, teigtaschen, viennoiserie, poğaça
    مناقيش, منقوشة, مناؤيش, مناييش, منؤوشة, مناقش | manakish, manakeesh, manaqish, manoushe, manouche, manousheh, manakisch
    صفيحة, صفايح, لحم بعجين, لحمة بعجين, لحم عجين | sfiha, lahmacun, lahm bi ajin
    سمبوسة, سمبوسك, سنبوسك, سنبوسة, ساموسا | sambousek, sambusa, samosa, samoussa
    (برك), بورك, بوراك, (بريك), بريوات | börek, bourek, brik, briouat
    فطير, فطير مشلتت, مشلتت | feteer, fiteer
    مسمن, ملاوي, رغايف, محاجب, محجوبة | msemen, msemmen, mlawi, mhadjeb
    بغرير | baghrir
    كرواسون, كرواسان, كروسان | croissant
  كعك, كعكة بسمسم, سميط, بقسماط, شابورة, قرشلة | kaak, simit
`;
