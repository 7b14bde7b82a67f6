export const attributeGroups = `
نباتي, نباتيين, فيغان, فيجن, صيامي | vegetarian, vegan, veggie, vegetarisch, végétarien
عضوي | organic, bio
بيتي, بيتوتي | homemade, hausgemacht, fait maison
يدوي, شغل يد | handmade, handgemacht, artisanal, fait main
طبيعي | natural, natürlich, naturel
رجالي, رجال, رجالة, شبابي, زلم, رجاليه, للرجال, رجاجيل | men, mens, gents, male, herren, männer, homme, erkek, heren, gentlemen, hommes
نسائي, نساء, نسا, نسوان, نسواني, سيدات, ستات, حريمي, حريم, بنات, عيالات, بناتي, صبايا | women, womens, woman, ladies, female, damen, frauen, femme, dames, kadın, bayan, girls, femmes
أطفال, طفل, أولاد, ولاد, صغار, عيال, جهال, دراري, بزران, ولادي, ابني, بنتي, ولدي, ولادية, كيدز, أطفالي, أولادي, عيالي, صغاري, زغار, ولادنا | kid, children, childrens, child, kinder, enfant, çocuk, kinderen, barn, kids, enfants
  رضع, رضيع, مواليد, مولود, بيبي | baby, newborn, bébé
عرس, أعراس, زفاف, أفراح, عروس, عروسة, عرائس, عرايس, عريس, عرسان, زواج, خطوبة, خطبة | wedding, bridal, bride, marriage, engagement, hochzeit, braut, mariage, mariée, düğün, bruiloft, bröllop
حفلة, حفلات, مناسبات | party, event, feier, fête
عيد ميلاد, أعياد ميلاد | birthday, geburtstag, anniversaire
تصليح, إصلاح, صيانة, تصليحات, مصلح, يصلح, أصلح, نصلح, بصلح, بيصلح, تصلاح, خربان, عطلان, بايظ, معطل, أعطال, مكسور, انكسر, يصاوب, نصاوب, خربانة, بايظة, يظبط, يزبط, تصلح, بيصلحوا, يصلحون, كيصلح, صيانات, خربانه, خربت, تعطل, تعطلت, عطلانة, مكسورة, انكسرت, اتكسرت, خاسر | repair, fix, maintenance, broken, technician, reparatur, reparieren, wartung, kaputt, réparation, réparateur, réparer, dépannage, tamir, reparatie, repairs, defekt, panne, cassé
تبديل, تغيير, استبدال, أغير, أبدل | replacement, replace, change, wechsel, austausch, remplacement, changement
تركيب, يركب, تجميع, أركب, نركب, بيركب, تركيبات | installation, assembly, fitting, montage, einbau, aufbau, install, pose
مستعمل, بالة, خردة | used, second hand, secondhand, gebraucht, occasion
تأجير, إيجار, أجار, كراء, استئجار, أستأجر, أأجر, نكري, يأجر, نستأجر, للإيجار | rental, rent, hire, vermietung, verleih, mieten, location, louer
جملة | wholesale, großhandel, grossiste
حجز, حجوزات, أحجز, نحجز, يحجز, موعد, مواعيد, ميعاد, موعد مسبق, حجز مسبق, رونديفو, ترمين | booking, reservation, buchung, buchen, appointment, termin, rendez vous, rdv, termine, appointments, voranmeldung, terminvereinbarung, reservierung
استشارة, استشارات, مستشار | consultation, consulting, advice, advisor, beratung, berater, conseil
فحص, فحوصات, كشف, معاينة | checkup, check up, untersuchung
بيت, بيوت, منزل, منازل, منزلي | home, house, haus, maison
شقة, شقق, سكن | apartment, wohnung, appartement
فلوس, مصاري, أموال, نقود, دراهم, مالية | money, geld, argent
إكسسوارات, إكسسوار, اكسسورات, ملحقات | accessories, zubehör, accessoires
رمضان, رمضاني | ramadan, ramazan
عيد الفطر, عيد الأضحى | eid, aïd, bayram
أونلاين, أون لاين, عن بعد | online, en ligne
مجاني, مجانا, ببلاش | free, kostenlos, kostenfrei, gratis, gratuit
شتوي, شتاء | winter, hiver
صيفي, صيف | summer, sommer
شعر, شعري | hair, haar, cheveux
محجبات, محجبة, محتجبات, منقبات | hijabi, hijabis, veiled, hijab friendly, kopftuchträgerinnen, mit kopftuch, mit hijab, voilée, voilées, femme voilée
مقاسات كبيرة, قياسات كبيرة, مقاسات خاصة | plus size, large sizes, übergrößen, große größen, grande taille
غلوتين, جلوتين, كلوتين, قلوتين | gluten
لاكتوز | lactose, laktose
جيلاتين, جلاتين | gelatin, gelatine
مواد حافظة, مادة حافظة | preservatives, konservierungsstoffe, konservierungsmittel, conservateurs
إضافات, ملونات, ألوان صناعية | additives, zusatzstoffe, farbstoffe, additifs, colorants
كافيين, كافين | caffeine, koffein, caféine
ديكاف | decaf, decaffeinated, entkoffeiniert, décaféiné
نيكوتين | nicotine, nikotin
صعق, تدويخ, صعق كهربائي | stunning, stunned, betäubung, étourdissement, électronarcose
زيت نخيل | palm oil, palmöl, huile de palme
دسم, دهون | fat, fett, matière grasse
أمونيا, نشادر | ammonia, ammoniak, ammoniaque
فوائد, فائدة, ربا | interest, zinsen, zins, intérêts, riba
عمولة, رسوم | commission, fees, gebühren, provision
تدخين, مدخنين | smoking, smoke, rauchen, rauch, raucher, fumeur, fumeurs, fumer
لغير المدخنين | nonsmoking, nichtraucher
دخول مباشر | walk in, walk ins, walkin, laufkundschaft
`;

/** True of most stores, and stated by few. A query drops these when no store nearby states them. */
export const impliedAttributeGroups = `
طازج, طازة, فريش | fresh, frisch, frais, fraîche, taze
إسلامي, شرعي, مسلم | islamic, muslim, islamisch, islamique, musulman
تقليدي, تراثي, شعبي, بلدي | traditional, traditionell, traditionnel, authentic
عوائل, عائلات, عائلي | families, familien
شرقي, مشرقي | oriental, orient, middle eastern, orientalisch, orientaux
`;
