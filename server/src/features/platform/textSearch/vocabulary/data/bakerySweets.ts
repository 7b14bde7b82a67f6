export const bakerySweetsGroups = `
مخابز وحلويات, مخابز و حلويات, مخبوزات وحلويات, (مخابز) | bakery and sweets, (bakeries)
  حلويات, حلوى, (حلو), (حلا), حلاويات, تحلية, حلويات شرقية, حلويات عربية, حلواني, حلونجي, حلوانجي, باتيسري, باتسري, سويت, سويتس, حلاوى, حلواجي, حلاوجي, ديزرت, تحلاية | sweets, (sweet), dessert, süßigkeiten, süßwaren, süßspeisen, süßes, nachtisch, douceurs, patisserie, tatlı, sötsaker, halawiyat, pâtissier, konditorei, konditor, confectionery, pastry shop, pastane, tatlıcı, banketbakkerij, konditori, confiserie, pâtisseries, zoetigheden
    كنافة, كنايف, كنافة نابلسية, (نابلسية), كنافه خشنة, كنفاني | knafeh, kunafa, kanafeh, kunafeh, knafe, konafa, kounafa, künefe, knefe, kenafa, kunafah, knafa, kenafeh
    بقلاوة, بقلاوا, بكلاوة, بقلاوى, كول وشكور | baklava, baklawa, baqlawa, baklawah
      مبرومة, (برمة) | mabroumeh
      بلورية | ballourieh
      وربات | warbat
      عش البلبل | osh el bulbul
    معمول, كحك, كعك العيد, أقراص بعجوة | maamoul, mamoul, kahk
    كليجة | kleicha, klecha
    بسبوسة, (هريسة), نمورة, هرايس | basbousa, basboussa, namoura, revani
      قلب اللوز | kalb el louz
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
    كعك ورقة | kaak warka
    دزيريات, تشاراك, مخبز لوز | dziriat, tcharek
    كعب غزال, كعب الغزال | cornes de gazelle
    سلو, سفوف | sellou
    من السما | mann al sama
    دهينة | daheen
    بنت الصحن | bint al sahn
    كاهي | kahi
    خلية نحل | honeycomb bread
    غزل البنات, شعر البنات | cotton candy, zuckerwatte
    ميلفاي, ميل فوي | millefeuille
    إكلير | éclair
    سينابون, لفائف قرفة | cinnamon roll
    ماكرون | macaron
    فقاص | fekkas
    حلاوة المولد, سمسمية | sesame brittle
    أم علي | om ali, umm ali
    مهلبية, محلاية, محلبي | muhallebi, mahalabia
    حلوى عمانية, حلوى بحرينية | omani halwa
    حنيني | hanini
    مامونية | mamounia
    زردة | zarda
    عصيدة زقوقو, زقوقو | zgougou
    قشطوطة, كشطوطة | kashtouta
    ليالي لبنان | layali lubnan
    مغلي, كراوية | meghli
    كاسترد, كريم كراميل, فلان, بودينغ | custard, crème caramel, flan, pudding
    رز بحليب, رز بلبن, أرز باللبن, أرز بالحليب | rice pudding, milchreis, riz au lait, sütlaç
    كيك, كيكة, كاتو, جاتوه, جاتو, غاتو, قاطو, تورتة, تورت, ترتة, طورطة, كعكة, قالب كاتو, قوالب كاتو, كيكات, كاطو, جاتوهات, تورتات, طورطات, قوالب كيك, كيكه عيد ميلاد | cake, kuchen, torte, gâteau, gâteaux, taart, tårta, tarte, tart
      تشيز كيك, تشيزكيك | cheesecake, käsekuchen
      كب كيك, مافن | cupcake, muffin
      تيراميسو | tiramisu
      براونيز, براوني | brownie
    بسكويت, بسكوت, كوكيز, بيتي فور, بيتيفور, بتيفور, صابلي | biscuit, cookie, keks, petit four, sablé
      برازق | barazek
      غريبة | ghraybeh, ghriba
    بوظة, آيس كريم, ايسكريم, جيلاتي, دوندرمة, موطا, مثلجات, لاكلاص, (كلاص), جيلاطي, (كلاس), ايس كريمة, بوزة, دندرمة, جيلاتو | ice cream, icecream, gelato, eis, eiscreme, eisdiele, glace, glacier, dondurma, booza, ijs, eiscafé
    شوكولا, شوكولاتة, شوكولاطة, شيكولاتة, شكلاط, جكليت, شوكلت, شوكليت, تشوكليت, شوكلاتة, شكولاتة, شوكولاه, شوكو | chocolate, schokolade, chocolat, praline, çikolata, chocolatier, chocolaterie, choco
    راحة حلقوم, حلقوم, ملبن, لقوم | turkish delight, lokum, loukoum
    نوغا, نوجا, نوكا | nougat
    سكاكر, (ملبس), بونبون, دراجيه, كاندي, مصاص, حلوى أطفال | candy, bonbon, dragée
    (كريب), كريبات | crêpe, crêperie
    وافل | waffle, waffel, gaufre
    بان كيك | pancake
    دونات, (سفنج), بمبلوني, دوناتس, دونتس | donut, beignet, sfenj, doughnut
مخبز, مخابز, مخبزة, (فرن), (أفران), فران, خباز, (كوشة), طابونة, بولانجي, مخبوزات, (خبز), (عيش), بيكري, مخبزات, خبازة, خبازين, بولونجي | bakery, bakeries, baker, bakehouse, bäckerei, bäcker, backstube, backwaren, boulangerie, boulanger, fırın, bakkerij, bakker, bageri, panadería, (bread), (brot), backhaus, backshop, forn, furn
  خبز, عيش, رغيف, أرغفة, خبزة, خبز عربي, عيش بلدي, عيش شامي, كماج | bread, pita, flatbread, brot, fladenbrot, (pain), ekmek, brood, bröd, khubz, khobz
    صمون, سمون, صامولي, عيش فينو | samoon, samoun, sammoun
    تنور, خبز تنور, طابون | tannour, tandoor, taboon
    تميس, تميز | tamees
    صاج, خبز صاج, شراك, (مرقوق), رقاق | saj, markook, lavash, yufka
    ملوح, خبز رشوش | mulawah
    لحوح | lahoh
    مطلوع | matlou
    حرشة | harcha
    بطبوط | batbout
    (كسرة) | kesra
    باغيت, باكيت | baguette, brötchen
    توست | toast, toastbrot, pain de mie
  معجنات, فطائر, فطاير, فطيرة, مورقات, فطاطري, فطايرجي, معجنة, بيستري | pastry, pie, fatayer, gebäck, teigtaschen, viennoiserie, poğaça, pastries, blätterteig
    مناقيش, منقوشة, مناؤيش, مناييش, منؤوشة, مناقش | manakish, manakeesh, manaqish, manoushe, manouche, manousheh, manakisch
    صفيحة, صفايح, لحم بعجين, لحمة بعجين, لحم عجين | sfiha, lahmacun, lahm bi ajin
    سمبوسة, سمبوسك, سنبوسك, سنبوسة, ساموسا | sambousek, sambusa, samosa, samoussa
    (برك), بورك, بوراك, (بريك), بريوات | börek, bourek, brik, briouat
    فطير, فطير مشلتت, مشلتت | feteer, fiteer
    مسمن, ملاوي, رغايف | msemen, msemmen, mlawi
    محاجب, محجوبة | mhadjeb, mahjouba
    بغرير | baghrir
    كرواسون, كرواسان, كروسان | croissant
    جلاش, كلاش, ورق بسطيلة, ديول, ملسوقة | filo, phyllo, filoteig
    بريوش | brioche
  كعك, كعكة بسمسم, سميط, بقسماط, شابورة, قرشلة | kaak, simit
`;
