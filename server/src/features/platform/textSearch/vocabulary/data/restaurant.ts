export const restaurantGroups = `
مطعم, مطاعم, ريستوران, رستوران, ريسطو, (أكل), (أكلات), (طعام), (مأكولات), (ماكلة), (طبخ), (طبيخ), (مطبخ), (أطباق), (وجبة), (غداء), (عشاء), (ناكل), (أتغدى), (نتغدى), (أتعشى), (نتعشى), (جوعان), (جعان), ريستورانت, (أكلة), (وجبات), (غدا), (عشا), (كيتشن), (فود) | restaurant, resto, gaststätte, eatery, diner, lokanta, restoran, restaurang, ristorante, restaurante, (food), (cuisine), (kitchen), (meal), (dishes), (eat), (lunch), (dinner), (essen), (küche), (gerichte), (speisen), (manger), (repas), (plats), (yemek), (eten), bistro, brasserie, speiselokal, (mittagessen), (abendessen), (déjeuner), (dîner)
  وجبات سريعة, أكل سريع, سناك, فاست فود, سناكات | fast food, snack, imbiss, restauration rapide, snackbar, schnellimbiss
  شاورما, شاورمة, شورما, شوارما, شورمة, (كص), دونر, دونير, قص عراقي, شاورمات | shawarma, shawerma, shawurma, shwarma, schawarma, schawerma, chawarma, shoarma, döner, gyros, doner, shawrma
  فلافل, طعمية, فلافيل | falafel, felafel, falafil, taameya, tameya, taamia
  مشاوي, مشويات, مشوي, شواء, شوا, شواية, مشواة, باربكيو, (على الفحم), حاتي, شواي, جريل, غريل, قريل, مشاوى, شوايات | grill, grilled, barbecue, bbq, gegrillt, grillgerichte, grillteller, grillade, mashawi, ızgara, mangal, grillhaus, grills, rôtisserie
    كباب, كبابجي | kebab, kabab, kebap, kabob
      كفتة, كوفتة | kofta, kafta, kefta, köfte
      كباب أضنة, أضنة, أورفلي | adana
      إسكندر كباب | iskender
    شيش طاووق, طاووق, طاووك, شيش طاوق | shish tawook, tawook, taouk, tawouk, shish taouk
    (تكة), شقف, (أوصال), (معلاق), قطبان, أسياخ, بروشيت | tikka, skewer, spieß, brochette
    خروف محشي, خروف مشوي | mechoui
    أقاشي, أقاشيه | agashe
  بروستد, بروست, دجاج مقلي, كرسبي, كريسبي, زنجر, ناجتس, ستربس | broasted, broast, fried chicken, crispy, poulet frit, nuggets
  برغر, برجر, همبرغر, همبرجر, بركر, همبركر, بورغر, برقر, برغرات, برجرات, همبرقر | burger, hamburger, cheeseburger
  بيتزا, بيزا, بتزا, بيتزة | pizza, pizzeria, pizzen
  سندويش, ساندويش, سندويشة, ساندوتش, سندوتش, ساندويتش, سندويتش, صندويش, (لفة), (لفات), كسكروت, كاسكروط, شطيرة, شطائر, سندويشات, ساندويشات, سندوتشات, ساندوتشات, ساندويشة, بانيني | sandwich, wrap, casse croûte, dürüm, broodje, panini, sandwicherie
  تاكوس, طاكوس, تاكو | tacos, taco
  سوشي | sushi
  مسقعة, مصقعة, تبسي | moussaka
  يخنة, يخاني, صالونة, طبيخة, إيدام, إدام, ملاح | stew, eintopf, ragoût
  بلاليط | balaleet
  سليق | saleeg
  مروزية | mrouzia
  هوت دوغ, هوت دوج | hot dog, hotdog
  فاهيتا, فاهيتة | fajita
  مكرونة بشاميل, بشاميل, لازانيا | lasagne, lasagna, béchamel
  كاري | curry
  كرنتيكا, قرنطيطة, كاليانتي | karantika, garantita
  رامن, نودلز | ramen
  فطور, إفطار, فطار, ترويقة, ريوق, ريوك, صبوح, أفطر, نفطر, برانش, فطور صباحي, أتريق, أتروق, نتروق, بريكفاست | breakfast, brunch, frühstück, frühstücken, petit déjeuner, kahvaltı, ontbijt, frukost
  سحور | suhoor, sahur
  فول, فول مدمس, مدمس, فوال, باقلاء, باجلا, باكلة, باقلة, فول مدشش | foul, ful, fava beans, foul medames, saubohnen, fèves, foul mudammas
  مقبلات, مازة, مزة, مزات | mezze, meze, mezzeh, appetizer, starters, vorspeise, entrées
    حمص, حمص بطحينة | hummus, humus, houmous, hommus, hommos, hoummous
      مسبحة, مشوشة | msabbaha, musabaha
    متبل, بابا غنوج, باباغنوج, بابا غنوش | mutabbal, moutabal, baba ghanoush, baba ganoush
    محمرة | muhammara
    زعلوك | zaalouk
    تكتوكة | taktouka
  سلطة, سلطات, زلاطة, شلاضة, سلاطة | salad, salat, salade, salata, sallad
    تبولة | tabbouleh, tabouleh, taboulé, tabouli
    فتوش | fattoush, fattouch, fatoush
    سلاطة مشوية, سلطة مشوية, حميس | mechouia
  كبة, كبب, كبيبة | kibbeh, kubba, kebbe, kibbe, kubbeh, içli köfte
    كبة نية, كبة نيئة | kibbeh nayeh, çiğ köfte
    كبة لبنية | kibbeh labanieh
  فتة, فتات, تسقية | fatteh, fatta, fatte
  محاشي, محشي, دولمة, ضولمة, ملفوف محشي, كوسا محشي, محشيات, شيخ المحشي, محشي كرنب | dolma, mahshi, stuffed vegetables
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
  معصوب | masoub
  عريكة | areeka, arika
  مطبق | mutabbaq, murtabak
  جريش | jareesh
  هريس | harees
  مرقوق | margoog
  مثلوثة | mathlootha
  مموش, مربين | murabyan
  مضروبة | madrouba
  مطازيز | matazeez
  قرصان | qursan
  منسف, مناسف | mansaf
  مقلوبة | maqluba, maklouba, makloubeh, maqlooba
  مسخن | musakhan, msakhan
  زرب | zarb
  قلاية بندورة, قلاية | galayet bandora
  قدرة خليلية, (قدرة) | qidreh
  مجدرة, مدردرة | mujaddara, mjadra
  داوود باشا, داود باشا | dawood basha, meatballs, boulettes
  حراق أصبعو, حراق بأصبعه | horaa osbao
  ملوخية | molokhia, mulukhiyah, mloukhia, molokheya
  شيش برك, ششبرك | shish barak
  شاكرية, لبن أمه | shakriya
  أوزي, قوزي, غوزي | ouzi, quzi, qoozi
  كشري | koshari, koshary, kushari, koshery, kouchari
  رز معمر | roz meammar
  حواوشي, عرايس لحمة | hawawshi
  ممبار, قباوات, عصبان | mombar, osban
  حمام محشي | stuffed pigeon
  مسكوف, مسقوف, مزكوف | masgouf, masgoof, masguf, maskouf
  باجة, باتشة, كوارع, مقادم, هركمة, كرعين | pacha, kaware
  تشريب, ثريد, مثرودة | tashreeb, thareed
  عروك, (عروق) | urooq
  بردة بلاو | parda pilau
  قيمة نجفية, (قيمة) | qeema
  دليمية | dleimiya
  كسكس, كسكسي, كسكسو, كوسكوس, سكسو, طعام جزائري, بربوشة | couscous, kuskus
  مفتول, مغربية لبنانية | maftoul, moghrabieh
  طاجين, طاجن, طواجن, طجين | tajine, tagine, tajin
  طنجية | tanjia
  بسطيلة, بصطيلة | pastilla, bastilla
  رفيسة | rfissa
  ببوش, حلزون | snails, escargots
  معقودة | maakouda
  سفة | seffa
  شخشوخة | chakhchoukha
  بركوكس, محمصة تونسية | berkoukes
  مثوم | mtewem
  دوبارة | doubara
  تريدة, تليتلي | trida, tlitli
  رشتة | rechta
  لبلابي, لبلبي | lablabi
  كفتاجي | kafteji
  شباتي, جباتي, براتا | chapati, paratha
  صحن تونسي | assiette tunisienne
  فريكاسي | fricassé
  بازين | bazin
  مبكبكة | mbakbka
  عصيدة, عصيد | asida, aseed
  كسرة سودانية, (كسرة), قراصة | kisra, gurasa
  شكشوكة, جظ مظ | shakshuka, chakchouka, menemen
  عجة, أومليت, مخلمة, أوملت, بيض مقلي | omelette, ojja, omelett, rührei
  شوربة, شوربات, حساء, شربة, (مرق), مرقة | soup, suppe, soupe, chorba, çorba, soep, soppa
    حريرة | harira
    بيصارة, بصارة | bissara
  بطاطا مقلية, بطاطس مقلية, بطاطس محمرة, فريت, فنكر, بطاطا فريت | fries, pommes, frites, patat
  صيادية | sayadieh
  طبخ بيتي, أكل بيتي, طبخ منزلي, طبق اليوم | home cooking, hausmannskost
  بوفيه, بوفيه مفتوح, بوفيهات | buffet
  تموين حفلات, ولائم, ولايم, عزائم, عزايم, عزومة, كاترينج, كيترينغ, كاترينغ, تريتور, ممون حفلات, طلبيات, تواصي, طبخ مناسبات | catering, caterer, partyservice, traiteur
`;
