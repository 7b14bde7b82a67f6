export const qualifierGroups = `
مطحون, مطحونة | ground, gemahlen, gemahlene, gemahlener, moulu, moulue
محمص | roasted, geröstet, geröstete, gerösteter, torréfié, grillées
مجفف, مجففة, ناشف, ناشفة | dried, getrocknet, getrocknete, getrockneter, séché, séchée, séchées, secs, sèches
مدخن, مدخنة | smoked, geräuchert, geräucherte, geräucherter, räucher, fumé, fumée
مبشور, مبشورة, مبروش, مبروشة | grated, shredded, gerieben, geriebener, râpé, râpée
(شرائح), مشرح, مقطع, مقطعة, سلايس | sliced, slices, scheiben, geschnitten, tranches, tranché
مقشر, مقشرة, مقشور | peeled, geschält, geschälte, pelé, pelées
نوى, نواة, عجم | pits, noyau, noyaux
مفصص, مفصصة | pitted, entsteint, entsteinte, entkernt, entkernte, dénoyauté, dénoyautés, dénoyautées
عظم, عضم | bones, bone, knochen, gräten, arêtes
مخلي, مخلية | boneless, entbeint, grätenfrei, désossé, désossée
مملح, مملحة, مالح, مالحة | salted, salty, gesalzen, gesalzene, salées
بودرة, (مسحوق), باودر | powder, pulver, poudre
(سائل), سائلة | liquid, flüssig, liquide
خشن, خشنة | coarse, grob, grober, grobe
لايت, قليل الدسم, قليلة الدسم | low fat, fettarm, fettarme, allégé, demi écrémé
كامل الدسم, كاملة الدسم | full fat, full cream, vollfett, entier
قمح كامل, حبة كاملة, حبوب كاملة | wholemeal, whole wheat, wholegrain, whole grain, vollkorn, complet
بكر ممتاز, اكسترا فيرجن | extra virgin, nativ extra, extra vierge, vierge extra
بروتين | protein, eiweiß, protéine
`;
