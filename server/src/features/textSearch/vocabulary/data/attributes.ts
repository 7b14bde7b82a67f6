export const attributeGroups = `
حلال, ذبح حلال, ذبح إسلامي | halal, helal, hallal
نباتي, نباتيين, فيغان, فيجن, صيامي | vegetarian, vegan, veggie, vegetarisch, végétarien
طازج, طازة, فريش | fresh, frisch, frais, fraîche, taze
عضوي | organic, bio
رجالي, رجال, رجالة, شبابي, زلم | men, mens, gents, male, herren, männer, homme, erkek, heren
نسائي, نساء, نسا, نسوان, نسواني, سيدات, ستات, حريمي, حريم, بنات, عيالات | women, womens, woman, ladies, female, damen, frauen, femme, dames, kadın, bayan
أطفال, طفل, أولاد, ولاد, صغار, عيال, جهال, دراري, بزران, ولادي, ابني, بنتي, ولدي | kid, children, childrens, child, kinder, enfant, çocuk, kinderen, barn
  رضع, رضيع, مواليد, مولود, بيبي | baby, newborn, bébé
عرس, أعراس, زفاف, أفراح, عروس, عروسة, عرائس, عرايس, عريس, عرسان, زواج, خطوبة, خطبة | wedding, bridal, bride, marriage, engagement, hochzeit, braut, mariage, mariée, düğün, bruiloft, bröllop
حفلة, حفلات, مناسبات | party, event, feier, fête
عيد ميلاد, أعياد ميلاد | birthday, geburtstag, anniversaire
تصليح, إصلاح, صيانة, تصليحات, مصلح, يصلح, أصلح, نصلح, بصلح, بيصلح, تصلاح, خربان, عطلان, بايظ, معطل, أعطال, مكسور, انكسر, يصاوب, نصاوب, خربانة, بايظة, يظبط, يزبط, تصلح | repair, fix, maintenance, broken, technician, reparatur, reparieren, wartung, kaputt, réparation, réparateur, réparer, dépannage, tamir, reparatie
تبديل, تغيير, استبدال, أغير, أبدل | replacement, replace, change, wechsel, austausch, remplacement, changement
تركيب, يركب, تجميع | installation, assembly, fitting, montage, einbau, aufbau
توصيل, دليفري, ديليفري, دلفري, ليفريزون | delivery, lieferung, lieferservice, lieferdienst, livraison, bezorging
مستعمل, بالة, خردة | used, second hand, secondhand, gebraucht, occasion
تأجير, إيجار, أجار, كراء, استئجار, أستأجر | rental, rent, hire, vermietung, verleih, mieten, location, louer
جملة | wholesale, großhandel, grossiste
حجز, حجوزات, أحجز | booking, reservation, buchung, buchen
استشارة, استشارات, مستشار | consultation, consulting, advice, advisor, beratung, berater, conseil
فحص, فحوصات, كشف, معاينة | checkup, check up, untersuchung
بيت, بيوت, منزل, منازل, منزلي | home, house, haus, maison
شقة, شقق, سكن | apartment, wohnung, appartement
فلوس, مصاري, أموال, نقود, دراهم, مالية | money, geld, argent
إكسسوارات, إكسسوار, اكسسورات, ملحقات | accessories, zubehör, accessoires
إسلامي, شرعي, مسلم | islamic, muslim, islamisch, islamique, musulman
رمضان, رمضاني | ramadan, ramazan
أونلاين, أون لاين, عن بعد | online, en ligne
مجاني, مجانا, ببلاش | free, kostenlos, gratis, gratuit
شتوي, شتاء | winter, hiver
صيفي, صيف | summer, sommer
تقليدي, تراثي, شعبي | traditional, traditionell, traditionnel
عوائل, عائلات, عائلي | families, familien
بدون غلوتين, خالي من الغلوتين | gluten free, glutenfrei, sans gluten
شرقي, مشرقي | oriental, orient, middle eastern, orientalisch, orientaux
شعر, شعري | hair, haar, cheveux
`;
