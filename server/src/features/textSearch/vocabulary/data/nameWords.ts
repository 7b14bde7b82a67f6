export const nameWordGroups = `
قصر | palace, palast, palais
قلعة | castle, citadel, burg, zitadelle, château, citadelle
باب, بوابة | gate, tor, porte
دار, بيت | house, haus, maison
ملك | king, könig, roi
ملكة | queen, königin, reine
ملكي | royal
أمير | prince, prinz
أميرة | princess, prinzessin, princesse
نجمة, نجم, نجوم | star, stern, étoile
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
ذهبي | golden, goldene, doré
أخضر, خضراء | green, grün, vert
ليالي | nights, nächte, nuits
جنة, فردوس | paradise, paradies, paradis
ضيعة, قرية | village, dorf
مدينة | city, stadt, ville
ركن, زاوية | corner, ecke, coin
خيمة | tent, zelt, tente
أهرام, أهرامات, هرم | pyramid, pyramide
إخوة, إخوان | brothers, bros, brüder, frères
أصدقاء, أصحاب | friends, freunde, amis
عائلة, عيلة | family, familie, famille
مذاق, طعم, نكهة | taste, flavour, flavor, geschmack, saveur, goût
شرق | east, orient
`;
