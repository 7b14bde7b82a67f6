export const restaurantGroups = `
مطعم, مطاعم, ريستوران, رستوران, ريسطو, (أكل), (أكلات), (طعام), (مأكولات), (ماكلة), (طبخ), (طبيخ), (مطبخ), (أطباق), (وجبة), (غداء), (عشاء), (ناكل), (أتغدى), (نتغدى), (أتعشى), (نتعشى), (جوعان), (جعان) | restaurant, resto, gaststätte, eatery, diner, lokanta, restoran, restaurang, ristorante, restaurante, (food), (cuisine), (kitchen), (meal), (dishes), (eat), (lunch), (dinner), (essen), (küche), (gerichte), (speisen), (manger), (repas), (plats), (yemek), (eten)
  وجبات سريعة, أكل سريع, سناك, فاست فود | fast food, snack, imbiss, takeaway, restauration rapide, snackbar
  شاورما, شاورمة, شورما, شوارما, شورمة, (كص), دونر, دونير, قص عراقي | shawarma, shawerma, shawurma, shwarma, schawarma, schawerma, chawarma, shoarma, döner, gyros
  فلافل, طعمية, فلافيل | falafel, felafel, falafil, taameya, tameya, taamia
  مشاوي, مشويات, مشوي, شواء, شوا, شواية, مشواة, باربكيو, (على الفحم), حاتي, شواي | grill, grilled, barbecue, bbq, gegrillt, grillgerichte, grillteller, grillade, mashawi, ızgara, mangal
    كباب, كبابجي, كفتة, كوفتة | kebab, kabab, kebap, kabob, kofta, kafta, kefta, köfte
    شيش طاووق, طاووق, طاووك, شيش طاوق | shish tawook, tawook, taouk, tawouk, shish taouk
    (تكة), شقف, (أوصال), (معلاق), قطبان, أسياخ, بروشيت | tikka, skewer, spieß, brochette
    خروف محشي, خروف مشوي | mechoui
  بروستد, بروست, دجاج مقلي, كرسبي, كريسبي, زنجر | broasted, broast, fried chicken, crispy, poulet frit
  برغر, برجر, همبرغر, همبرجر, بركر, همبركر, بورغر | burger, hamburger, cheeseburger
  بيتزا, بيزا, بتزا, بيتزة | pizza, pizzeria, pizzen
  سندويش, ساندويش, سندويشة, ساندوتش, سندوتش, ساندويتش, سندويتش, صندويش, (لفة), (لفات), كسكروت, كاسكروط, شطيرة, شطائر | sandwich, wrap, casse croûte, dürüm, broodje
  تاكوس, طاكوس | tacos
  سوشي | sushi
  مسقعة, مصقعة, تبسي | moussaka
  يخنة, يخاني, صالونة | stew, eintopf, ragoût
  بلاليط | balaleet
  سليق | saleeg
  مروزية | mrouzia
  هوت دوغ, هوت دوج | hot dog, hotdog
  فاهيتا, فاهيتة | fajita
  مكرونة بشاميل, بشاميل, لازانيا | lasagne, lasagna, béchamel
  كاري | curry
  كرنتيكا, قرنطيطة, كاليانتي | karantika, garantita
  رامن, نودلز | ramen
  فطور, إفطار, فطار, ترويقة, ريوق, ريوك, صبوح, أفطر, نفطر, برانش | breakfast, brunch, frühstück, frühstücken, petit déjeuner, kahvaltı, ontbijt, frukost
  سحور | suhoor, sahur
  فول, فول مدمس, مدمس, فوال, باقلاء, باجلا, باكلة, باقلة | foul, ful, fava beans, foul medames, saubohnen, fèves
  مقبلات, مازة, مزة, مزات | mezze, meze, mezzeh, appetizer, starters, vorspeise, entrées
    حمص, مسبحة, حمص بطحينة | hummus, humus, houmous, hommus, hommos, hoummous
    متبل, بابا غنوج, باباغنوج, بابا غنوش | mutabbal, moutabal, baba ghanoush, baba ganoush
    محمرة | muhammara
    زعلوك, تكتوكة | zaalouk
  سلطة, سلطات, زلاطة, شلاضة, سلاطة | salad, salat, salade, salata, sallad
    تبولة | tabbouleh, tabouleh, taboulé, tabouli
    فتوش | fattoush, fattouch, fatoush
  كبة, كبب, كبيبة | kibbeh, kubba, kebbe, kibbe, kubbeh, içli köfte
  فتة, فتات, تسقية | fatteh, fatta, fatte
  محاشي, محشي, دولمة, ضولمة, ملفوف محشي, كوسا محشي | dolma, mahshi, stuffed vegetables
    ورق عنب, يبرق, يالنجي, ورق دوالي, دوالي, ورق عريش | vine leaves, grape leaves, weinblätter, feuilles de vigne, sarma, yalanji
  مندي | mandi, mandy, mendi
  مظبي, مضبي | madhbi, mathbi
  حنيذ, حنيد | haneeth, hanith
  مدفون | madfoon
  مضغوط | madghout
  كبسة, مكبوس, مجبوس, كبسات | kabsa, kabseh, kapsa, machboos, majboos
  برياني | biryani, biriyani
  زربيان | zurbian
  بخاري, رز بخاري | bukhari
  سلتة | saltah, salta
  فحسة | fahsa, fahsah
  (عقدة) | ogda
  مقلقل | mugalgal
  شفوت | shafoot
  معصوب, عريكة | masoub, areeka
  مطبق | mutabbaq, murtabak
  جريش | jareesh
  هريس | harees
  مرقوق, قرصان | margoog, qursan
  منسف, مناسف | mansaf
  مقلوبة | maqluba, maklouba, makloubeh, maqlooba
  مسخن | musakhan, msakhan
  مجدرة, مدردرة | mujaddara, mjadra
  ملوخية | molokhia, mulukhiyah, mloukhia, molokheya
  شيش برك, ششبرك | shish barak
  شاكرية, لبن أمه | shakriya
  أوزي, قوزي, غوزي | ouzi, quzi, qoozi
  كشري | koshari, koshary, kushari, koshery, kouchari
  حواوشي, عرايس لحمة | hawawshi
  ممبار, قباوات, عصبان | mombar, osban
  حمام محشي | stuffed pigeon
  مسكوف, مسقوف, مزكوف | masgouf, masgoof, masguf, maskouf
  باجة, باتشة, كوارع, مقادم, هركمة, كرعين | pacha, kaware
  تشريب, ثريد, مثرودة | tashreeb, thareed
  كسكس, كسكسي, كسكسو, كوسكوس, سكسو, مفتول | couscous, kuskus, maftoul
  طاجين, طاجن, طواجن, طجين | tajine, tagine, tajin
  طنجية | tanjia
  بسطيلة, بصطيلة | pastilla, bastilla
  رفيسة | rfissa
  شخشوخة, تريدة | chakhchoukha
  رشتة | rechta
  لبلابي, لبلبي | lablabi
  كفتاجي | kafteji
  فريكاسي | fricassé
  بازين | bazin
  مبكبكة | mbakbka
  عصيدة, عصيد, كسرة سودانية | asida, aseed
  شكشوكة, جظ مظ | shakshuka, chakchouka, menemen
  عجة, أومليت, مخلمة | omelette, ojja
  شوربة, شوربات, حساء, شربة, (مرق), مرقة | soup, suppe, soupe, chorba, çorba, soep, soppa
    حريرة | harira
    بيصارة, بصارة | bissara
  بطاطا مقلية, بطاطس مقلية, بطاطس محمرة, فريت, فنكر, بطاطا فريت | fries, pommes, frites, patat
  صيادية | sayadieh
  طبخ بيتي, أكل بيتي, طبخ منزلي, طبق اليوم | home cooking, hausmannskost
  بوفيه, بوفيه مفتوح | buffet
  تموين حفلات, ولائم, ولايم, عزائم, عزايم, عزومة, كاترينج, كيترينغ, كاترينغ, تريتور, ممون حفلات | catering, caterer, partyservice, traiteur
`;
