export const groceryGroups = `
بقالة, بقال, بقاليات, بقالية, سوبرماركت, سوبر ماركت, ماركت, ميني ماركت, مني ماركت, هايبر, دكان, دكانة, دكاكين, حانوت, حوانيت, (سمان), سمانة, تموينات, (أسواق), مواد غذائية, غذائيات, أغذية, مقاضي, سوبيريت, مارشي, مول الحانوت, مواد تموينية, منتجات غذائية, جمعية تعاونية, مينيماركت, هايبرماركت, هايبر ماركت, سوبرماركات, سوبر مركت, مارت, سوبرمارشي, بقالات, بقالين, (تموين), (أغراض البيت), ميني مارت | grocery, grocer, supermarket, (market), minimarket, mini market, food store, lebensmittel, supermarkt, (markt), feinkost, épicerie, supermarché, supérette, alimentation, (marché), bakkal, kruidenier, livs, livsmedel, mataffär, mart, foods, convenience store, cash and carry, späti, toko, hypermarket, hypermarché, groceries, foodstuff, lebensmittelgeschäft, lebensmittelladen, épicier, deli, kiosk
  خضار, خضروات, خضراوات, خضرة, (خضر), خضري, خضرجي, خضارجي, مخضر, خضرية, خضاري, خضروجي | vegetable, veg, greengrocer, gemüse, légume, primeur, sebze, manav, groente, grönsaker
    بندورة, طماطم, طماطة, طماط, مطيشة, قوطة, بنادورة, طماطيش, أوطة | tomato, tomate, domates
    باذنجان, بتنجان, بيتنجان, بادنجان, دنجال, بيذنجان | eggplant, aubergine, patlıcan
    كوسا, كوسة, (شجر) | zucchini, courgette
    قرع, يقطين, قرع عسلي, كرعة | pumpkin, kürbis, potiron
    بطاطا, بطاطس, بتيتة | potato, kartoffel, pomme de terre
    (خيار), فقوس | cucumber, gurke, concombre
    بامية, باميا, قناوية | okra, gombo, bamya
    بصل | onion, zwiebel, oignon
    ثوم, (توم) | garlic, knoblauch
    نعناع, نعنع | mint, minze, minz, menthe
    بقدونس, معدنوس | parsley, petersilie, persil
    كزبرة, قزبر | coriander, koriander, coriandre
    جرجير | arugula, rucola, roquette
    سبانخ, سبانغ, (سلق) | spinach, spinat, épinard
    جزر, خيزو, زرودية, سفنارية | carrot, karotte, möhre, carotte
    ملفوف, كرنب, لهانة | cabbage, weißkohl, chou
    قرنبيط, أرنبيط, قرنابيط, شيفلور | cauliflower, blumenkohl
    بازلاء, بازيلا, بسلة, بزاليا, جلبانة | peas, erbsen, petits pois
    خس | lettuce, laitue
    فطر, مشروم | mushroom, pilze, champignon
    كمأة, كماية, فقع, ترفاس | truffle, trüffel, truffe
    خرشوف, أرضي شوكي | artichoke, artischocke, artichaut
    ذرة | corn, mais
    فجل | radish, radieschen, radis
    لفت, شلغم | turnip, navet
    شمندر, بنجر, شوندر, باربا | beetroot, rote bete, betterave
    شبت, شبنت | dill, aneth
    (ريحان), حبق | basil, basilikum, basilic
    كرفس | celery, sellerie, céleri
    كراث | leek, lauch, poireau
    خبيزة, بقولة | mallow
    (رجلة), بقلة, بربين | purslane, portulak
    عكوب | akkoub
    قلقاس | taro
  فواكه, فاكهة, فكهاني, فواكي, (غلة), ديسير, فروت, فواكة, فكهانية | fruit, obst, früchte, meyve, frukt
    رمان | pomegranate, granatapfel, (grenade)
    تين, كرموس | fig, feige, figue
    بطيخ, (رقي), دلاح, دلاع, حبحب, (جبس), جح | watermelon, melone, pastèque, wassermelone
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
    فراولة, فريز | strawberry, erdbeere, fraise, fraises
    أفوكادو | avocado, jus d'avocat
    جوافة | guava, goyave
    جارنك, جانرك | green plums
    يوسفي, كلمنتينا, مندرين, لالنكي | tangerine, mandarine, clémentine
    إجاص, كمثرى, عرموط, نجاص | pear, birne, poire
    برقوق, عنجاص | plum, pflaume, prune
    سفرجل | quince, quitte, coing
    أكي دنيا, إسكدنيا, بشملة | loquat, nèfle
    أناناس | pineapple, ananas
    (توت) | mulberry, maulbeere
    جوز هند, جوز الهند | coconut, kokos, noix de coco
  تمر, تمور, بلح, (رطب), عجوة | dates, dattel, datte, ajwa, hurma, dadels, dadlar
    مجدول, (مجهول) | medjool, medjoul
    دقلة, دقلة نور | deglet nour
  بهارات, بهار, توابل, عطارة, عطار, أبزار, (حوايج), عطرية, لعطرية, عطارين, عطارات, بهارات مشكلة, سبع بهارات, بزار | spice, gewürz, épice, baharat, kruiden, kryddor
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
    فلفل | pepper, pfeffer, poivre
    سمسم, جلجلان | sesame, sesam
    راس الحانوت | ras el hanout
    حبة البركة, حبة سوداء, سانوج | black seed, schwarzkümmel, nigelle
    لومي, نومي بصرة | dried lime, loomi
    بابريكا, تحميرة | paprika
    ورق غار, ورق لورا | bay leaves, lorbeer, laurier
    جوزة الطيب | nutmeg, muskat, muscade
    شمر, شومر, بسباس | fennel, fenchel, fenouil
  أعشاب, عشاب | herb, kräuter, herboristerie
    ميرمية, مريمية, مرمية | sage, salbei, sauge
    إكليل الجبل, روزماري, أزير | rosemary, rosmarin, romarin
    لويزة | verbena, verveine
  مكسرات, (محمصة), محامص, كرزات, بزورات, تسالي, فواكه جافة, فاكية, (مقلة), قلوبات, محمصات, بزورية, نقولات, روستري | nuts, roastery, nüsse, nuss, rösterei, fruits secs, kuruyemiş, noten, nötter, roaster, roasters
    فستق, فستق حلبي, فزدق, بيسطاش | pistachio, pistazie, pistache
    لوز | almond, mandel, amande
    جوز, عين الجمل, كركاع | walnut, walnuss, noix
    كاجو | cashew, cajou
    بندق | hazelnut, haselnuss, noisette
    صنوبر | pine nuts, pinienkerne
    فول سوداني, كاوكاو, فستق عبيد | peanut, erdnuss, cacahuète
    بزر, (لب), حب شمسي, زريعة, فصفص | sunflower seeds, sonnenblumenkerne, graines de tournesol
    كستناء, كستنا, أبو فروة | chestnut, maronen, châtaigne
  (بن), (قهوة), قهوة مطحونة, بن مطحون, بن محمص, حبوب قهوة, مطحنة بن | coffee beans, (coffee), (kaffee), (café), kaffeebohnen
  فواكه مجففة, ياميش | dried fruit, trockenfrüchte
    مشمش مجفف, مشمشية | dried apricots, getrocknete aprikosen, abricots secs
    زبيب, كشمش | raisins, rosinen
  ألبان, ملبنة, محلبة | dairy, milchprodukte, produits laitiers
    جبنة, جبن, أجبان, فرماج, فروماج, (رومي), (قريش), تشيز, جبنات | cheese, käse, fromage, peynir, kaas, fromagerie, käserei
      حلوم, حلومي | halloumi
      عكاوي | akkawi
      شلل, مشللة | string cheese
      قشقوان | kashkaval
      شنكليش | shanklish
      فيتا, جبنة بيضاء, جبنة بيضا, دمياطي | feta, white cheese, schafskäse
      موزاريلا, موتزاريلا | mozzarella
    لبنة | labneh, labne, labna, labaneh, labane
    لبن | laban
      لبن, زبادي, (روب), رايب, ياغورت | yogurt, yoghurt, joghurt, yaourt
      حليب, لبن حليب, لبن بقري, لبن جاموسي, لبن كامل الدسم, لبن طويل الأجل | milk, milch, lait, süt, melk, mjölk
    قشطة, قشدة, قيمر, كيمر | ashta, kaymak, clotted cream
    سمن, سمنة, دهن حر, سمن بلدي | ghee, smen
    زبدة | butter, beurre
  زيت, زيوت | oil, öl, huile, olie
    زيت زيتون, زيت بلدي | olive oil, olivenöl, huile d'olive, zeytinyağı, olijfolie, olivolja
  زيتون | olive, oliven, zeytin, olijven
  مونة, مؤونة, عولة | mouneh
    مخلل, مخللات, طرشي, كبيس, مصبرات, طرشجي, مخللاتي, طراشي | pickle, eingelegtes, turşu, torshi, cornichons
    مكدوس | makdous, makdus
    مربى, مربيات, كونفيتير | (jam), marmelade, confiture
  عمبة, عنبة | amba
  طحينة, طحينية, راشي, هردة | tahini, tahina, tahin, sesampaste
  حلاوة, حلاوة طحينية, رهش, حلوى شامية | halva, halawa, helva
  دبس, عسل أسود | molasses, mélasse, pekmez
    دبس رمان | pomegranate molasses, granatapfelsirup, nar ekşisi
    دبس تمر, رب تمر | date syrup, dattelsirup
  عسل, عسل سدر, مناحل, منحل, عسل نحل, عسال, شهد العسل | honey, honig, miel, honing, honung, imker, bienenhonig, blütenhonig, akazienhonig, waldhonig
  أملو | amlou
  هريسة, شطة, دبس فليفلة | harissa, chili paste
  خل | vinegar, essig, vinaigre
  ملح | salt, salz
  خميرة | yeast, hefe, levure
  شيبس, شبس, شيبسي | crisps, chips
  علكة, علك, (لبان) | chewing gum, kaugummi
  مياه معدنية, مياه شرب | mineral water, mineralwasser
  حفاضات, حفاظات | nappies, diapers, windeln, couches
  مستكة | mastic
  محلب | mahlab, mahleb
  ماء ورد, مي ورد, ماورد | rose water, rosenwasser, eau de rose
  ماء زهر, مازهر, مي زهر | orange blossom water, orangenblütenwasser, fleur d'oranger
  رز, أرز, تمن, (روز) | rice, reis, riz, pirinç, rijst
  برغل | bulgur, boulgour
  شوفان | oats, haferflocken, avoine
  شعير, بلبولة | barley, gerste, orge
  قمح, حنطة | wheat, weizen
  فريكة, فريك | freekeh, frik
  بقوليات, بقول, قطاني | pulses, hülsenfrüchte, légumineuses
    عدس | lentil, linsen, lentille, mercimek
    فاصوليا, فاصولياء, فاصولية, لوبيا | beans, bohnen, haricot
    حمص حب, (حمص) | chickpea, kichererbsen, pois chiche
    ترمس | lupin, lupini
  طحين, (دقيق), فارينة | flour, mehl, farine
  بسيسة | bsissa
  نشا, نشاء | starch, stärke
  سميد, سميدة | semolina, grieß, semoule
  سكر | sugar, zucker, sucre
  معكرونة, مكرونة, مقرونة, باستا, معكرونا | pasta, noodle, nudeln, pâtes, macaroni, penne
    شعيرية, شعرية | vermicelli, fadennudeln
    اندومي | indomie
  معلبات, كونسروة | canned food, konserven, conserves
  مجمدات, مفرزات, مجمد | frozen, tiefkühl, surgelé
  بيض, دحي | egg, eier, oeuf, yumurta
  جميد | jameed
  كشك | kishk
  فسيخ, رنجة | feseekh
  زمزم, ماء زمزم | zamzam
  كحول, كحولي, كحولية, كحوليات, مشروبات كحولية, مشروبات روحية, خمر, خمرة, خمور, نبيذ, بيرة | alcohol, alcoholic, alcoholic drinks, wine, beer, liquor, alkohol, alkoholisch, alkoholische getränke, alkoholausschank, bier, wein, alcool, alcoolisé, boissons alcoolisées, vin, bière
  (فحم) | charcoal, kohle, charbon
`;
