export const nameWordGroups = `
قصر, بالاس | palace, palast, palais
قلعة | castle, citadel, burg, zitadelle, château, citadelle
باب, بوابة | gate, tor, porte
دار, بيت, هاوس | house, haus, maison
ملك, كينج, كينغ, كنج | king, könig, roi
ملكة, كوين | queen, königin, reine
ملكي, رويال | royal
أمير, برنس | prince, prinz
أميرة | princess, prinzessin, princesse
نجمة, نجم, نجوم, ستار | star, stern, étoile
قمر | moon, mond, lune
شمس | sun, sonne, soleil
هلال | crescent, halbmond
وردة | rose
ياسمين | jasmine, jasmin
أرزة, أرز | cedar, zeder, cèdre
نخلة, نخيل | palm, palme, palmier
واحة | oasis, oase
صحراء | desert, wüste
بحر | sea, meer, mer
جبل | mountain, montagne
لؤلؤة | pearl, perle
جوهرة | jewel, juwel, joyau
تاج | crown, krone, couronne
ذهبي, جولدن, غولدن | golden, goldene, doré
أخضر, خضراء, جرين, غرين | green, grün, vert
ليالي | nights, nächte, nuits
جنة, فردوس | paradise, paradies, paradis
ضيعة, قرية | village, dorf
مدينة, سيتي | city, stadt, ville
ركن, زاوية, كورنر | corner, ecke, coin
خيمة | tent, zelt, tente
أهرام, أهرامات, هرم | pyramid, pyramide
إخوة, إخوان | brothers, bros, brüder, frères
أصدقاء, أصحاب | friends, freunde, amis
عائلة, عيلة, فاميلي | family, familie, famille
مذاق, طعم, نكهة | taste, flavour, flavor, geschmack, saveur, goût
شرق | east, orient
وادي | valley, tal, vallée
نهر | river, fluss
حديقة, بستان, جنينة, جاردن, غاردن | garden, garten, jardin
برج | tower, turm
جسر | bridge, brücke, pont
جزيرة | island, insel
عالم, دنيا | world, welt, monde
أرض, لاند | land, terre
شارع | street, straße
وطني, أهلي | national
دولي, عالمي | international, global
متحد | united
حديث, عصري, مودرن | modern
جديد, نيو | new, neu, nouveau
قديم, عتيق | old, vieux
كبير | big, grand
أول | first, premier
أبيض, بيضاء | white, weiß, blanc
أسود, سوداء | black, schwarz, noir
أحمر, حمراء | red, rouge
أزرق, زرقاء | blue, blau, bleu
صقر | falcon, falke
نسر | eagle, adler
أسد | lion, löwe
غزال | gazelle
فراشة | butterfly, papillon
ربيع | spring, frühling, printemps
سلام | peace, frieden, paix
أمل | hope, hoffnung, espoir
حياة | life
مستقبل | future, zukunft, avenir
نخبة | elite
سريع, إكسبرس, إكسبريس | express, quick, rapide
أبناء | sons, söhne, fils
اتصالات, تيليكوم, تليكوم | telecom
تجارة, تجاري | trading, commercial
علاء الدين | aladdin, aladin
`;
