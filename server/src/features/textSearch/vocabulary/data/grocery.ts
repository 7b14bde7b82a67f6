export const groceryGroups = `
بقالة, بقال, بقاليات, بقالية, سوبرماركت, سوبر ماركت, ماركت, ميني ماركت, مني ماركت, هايبر, دكان, دكانة, دكاكين, حانوت, حوانيت, (سمان), سمانة, تموينات, (أسواق), مواد غذائية, غذائيات, أغذية, مقاضي, سوبيريت, مارشي, مول الحانوت, مواد تموينية, منتجات غذائية, جمعية تعاونية | grocery, grocer, supermarket, (market), minimarket, mini market, food store, lebensmittel, supermarkt, (markt), feinkost, épicerie, supermarché, supérette, alimentation, (marché), bakkal, kruidenier, livs, livsmedel, mataffär, mart, foods, convenience store, cash and carry, späti, toko
  خضار, خضروات, خضراوات, خضرة, (خضر), خضري, خضرجي, خضارجي, مخضر | vegetable, veg, greengrocer, gemüse, légume, primeur, sebze, manav, groente, grönsaker
    بندورة, طماطم, طماطة, طماط, مطيشة, قوطة, بنادورة, طماطيش, أوطة | tomato, tomate, domates
    باذنجان, بتنجان, بيتنجان, بادنجان, دنجال, بيذنجان | eggplant, aubergine, patlıcan
    كوسا, كوسة, قرع | zucchini, courgette
    بطاطا, بطاطس, بتيتة | potato, kartoffel, pomme de terre
    (خيار), فقوس | cucumber, gurke, concombre
    بامية, باميا, قناوية | okra, gombo, bamya
    بصل | onion, zwiebel, oignon
    ثوم, (توم) | garlic, knoblauch
    نعناع, نعنع | mint, minze, menthe
    بقدونس, معدنوس | parsley, petersilie, persil
    كزبرة, قزبر | coriander, koriander, coriandre
    جرجير | arugula, rucola, roquette
    سبانخ, سبانغ, (سلق) | spinach, spinat, épinard
    جزر, خيزو, زرودية, سفنارية | carrot, karotte, möhre, carotte
    ملفوف, كرنب, لهانة | cabbage, weißkohl, chou
    قرنبيط, أرنبيط, قرنابيط, شيفلور | cauliflower, blumenkohl
    بازلاء, بازيلا, بسلة, بزاليا, جلبانة | peas, erbsen, petits pois
    خس | lettuce, laitue
    فطر, مشروم, كمأة, فقع | mushroom, truffle, pilze, champignon
    خرشوف, أرضي شوكي | artichoke, artischocke, artichaut
    ذرة | corn, mais
  فواكه, فاكهة, فكهاني, فواكي, (غلة), ديسير | fruit, obst, früchte, meyve, frukt
    رمان | pomegranate, granatapfel, (grenade)
    تين, كرموس | fig, feige, figue
    بطيخ, (رقي), دلاح, دلاع, حبحب | watermelon, melone, pastèque
    مانجو, مانجا, مانغا, منجا, مانغو | mango, mangue
    برتقال, برتقان, تشينة | (orange), apfelsine
    ليمون, (حامض), قارص, نومي حامض | lemon, zitrone, citron
    عنب | grapes, trauben
    مشمش | apricot, aprikose, abricot
    موز | banana, banane
    خوخ, دراق | peach, pfirsich
    كرز, حب الملوك | cherry, kirsche, cerise
    شمام | melon
    صبار, تين شوكي | prickly pear, kaktusfeige
    تفاح | apples, äpfel
    فراولة, فريز | strawberry, erdbeere, fraise
    أفوكادو | avocado, avocat
    جوافة | guava, goyave
    جارنك, جانرك | green plums
  تمر, تمور, بلح, (رطب), عجوة, دقلة, دقلة نور, مجدول, (مجهول) | dates, dattel, datte, medjool, medjoul, deglet nour, ajwa, hurma, dadels, dadlar
  بهارات, بهار, توابل, عطارة, عطار, أبزار, (حوايج), عطرية, لعطرية | spice, gewürz, épice, baharat, kruiden, kryddor
    زعتر, صعتر | zaatar, zatar, thyme, thymian, thym
    سماق | sumac, sumach
    هيل, (هال), حبهان, قعقلة | cardamom, kardamom, cardamome
    زعفران | saffron, safran
    كمون | cumin, kreuzkümmel
    قرفة, دارسين | cinnamon, zimt, cannelle
    كركم, خرقوم | turmeric, kurkuma, curcuma
    زنجبيل, سكنجبير | ginger, ingwer, gingembre
    حلبة | fenugreek, bockshornklee, fenugrec
    قرنفل | cloves, nelken, girofle
    فلفل, فليفلة | pepper, pfeffer, poivre
    سمسم, جلجلان | sesame, sesam
    راس الحانوت | ras el hanout
    حبة البركة, حبة سوداء, سانوج | black seed, schwarzkümmel, nigelle
    لومي, نومي بصرة | dried lime, loomi
  أعشاب, عشاب, ميرمية, مريمية | herb, kräuter, herboristerie
  مكسرات, (محمصة), محامص, كرزات, بزورات, بزر, تسالي, فواكه جافة, فاكية, (مقلة), (لب), حب شمسي, زريعة, قلوبات, فصفص | nuts, roastery, nüsse, nuss, rösterei, fruits secs, kuruyemiş, noten, nötter
    فستق, فستق حلبي, فزدق, بيسطاش | pistachio, pistazie, pistache
    لوز | almond, mandel, amande
    جوز, عين الجمل, كركاع | walnut, walnuss, noix
    كاجو | cashew, cajou
    بندق | hazelnut, haselnuss, noisette
    صنوبر | pine nuts, pinienkerne
    فول سوداني, كاوكاو, فستق عبيد | peanut, erdnuss, cacahuète
  (بن), (قهوة), قهوة مطحونة | coffee beans, (coffee), (kaffee), kaffeebohnen
  فواكه مجففة, زبيب, مشمش مجفف, ياميش | dried fruit, raisins, trockenfrüchte, rosinen
  ألبان, (لبان), ملبنة, محلبة | dairy, milchprodukte, produits laitiers
    جبنة, جبن, أجبان, فرماج, فروماج, (رومي), (قريش) | cheese, käse, fromage, peynir, kaas
      حلوم, حلومي | halloumi
      عكاوي | akkawi
      شلل, مشللة | string cheese
      قشقوان | kashkaval
      شنكليش | shanklish
    لبنة | labneh, labne, labna
    لبن, زبادي, (روب), رايب, ياغورت | yogurt, yoghurt, joghurt, yaourt, laban
    حليب, لبن | milk, milch, lait, süt, melk, mjölk
    قشطة, قشدة, قيمر, كيمر | ashta, kaymak, clotted cream
    سمن, سمنة, دهن حر, سمن بلدي | ghee, smen
    زبدة | butter, beurre
  زيت, زيوت | oil, öl, huile, olie
    زيت زيتون, زيت بلدي | olive oil, olivenöl, huile d'olive, zeytinyağı, olijfolie, olivolja
  زيتون | olive, oliven, zeytin, olijven
  مونة, مؤونة, عولة | mouneh
    مخلل, مخللات, طرشي, كبيس, مصبرات | pickle, eingelegtes, turşu, torshi
    مكدوس | makdous, makdus
    مربى, مربيات, كونفيتير | (jam), marmelade, confiture
  عمبة, عنبة | amba
  طحينة, طحينية, راشي, هردة | tahini, tahina, tahin, sesampaste
  حلاوة, حلاوة طحينية, رهش, حلوى شامية | halva, halawa, helva
  دبس, دبس رمان, دبس تمر, عسل أسود | molasses, granatapfelsirup, mélasse, pekmez
  عسل, عسل سدر, مناحل, منحل | honey, honig, miel, honing, honung
  أملو | amlou
  هريسة, شطة, دبس فليفلة | harissa, chili paste
  صلصة, معجون طماطم, رب البندورة | sauce, tomato paste, tomatenmark
  خل | vinegar, essig, vinaigre
  ملح | salt, salz
  خميرة | yeast, hefe, levure
  شيبس, شبس, شيبسي | crisps, chips
  مياه معدنية, مياه شرب | mineral water, mineralwasser
  منظفات, مسحوق غسيل | detergent, waschmittel, lessive
  حفاضات, حفاظات, بامبرز | nappies, diapers, windeln, couches
  مستكة, محلب | mastic, mahlab
  ماء ورد, ماء زهر, مي ورد, ماورد, مازهر | rose water, rosenwasser, eau de rose, fleur d'oranger
  رز, أرز, تمن, (روز), بسمتي | rice, reis, riz, basmati, pirinç, rijst
  برغل | bulgur, boulgour
  فريكة, فريك | freekeh, frik
  بقوليات, بقول, قطاني | pulses, hülsenfrüchte, légumineuses
    عدس | lentil, linsen, lentille, mercimek
    فاصوليا, فاصولياء, فاصولية, لوبيا | beans, bohnen, haricot
    حمص حب | chickpea, kichererbsen, pois chiche
  طحين, (دقيق), فارينة | flour, mehl, farine
  سميد, سميدة | semolina, grieß, semoule
  سكر | sugar, zucker, sucre
  معكرونة, مكرونة, مقرونة, باستا, شعيرية, اندومي | pasta, noodle, nudeln, pâtes, indomie
  معلبات, كونسروة | canned food, konserven, conserves
  مجمدات, مفرزات, مجمد | frozen, tiefkühl, surgelé
  بيض, دحي | egg, eier, oeuf, yumurta
  جميد | jameed
  كشك | kishk
  فسيخ, رنجة | feseekh
  زمزم, ماء زمزم | zamzam
  كحول, خمر, خمور, نبيذ, بيرة | alcohol, wine, beer, liquor, bier, vin, bière
  (فحم) | charcoal, kohle, charbon
`;
