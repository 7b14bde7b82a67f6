export const freshFoodGroups = `
خضار | vegetable, veggies, khodar, khudar
  بندورة, طماطه, تماطم | tomato, tomatoes, banadoura, bandora
  باذنجان, بدنجان, بادنجال, دنجان | eggplant, brinjal, betenjan
  كوسا, كوسى, كوساية, قرع أخضر | zucchini, kousa, kusa
  بطاطا, بطاطة, بطاط | potato, potatoes, patate, erdäpfel
  (خيار), قثاء, مقتي | cucumber, khyar, khiar
  بامية, كناوية | okra, okraschoten, ladies fingers
  نعناع, ليقامة | mint, peppermint, pfefferminz, pfefferminze
  ثوم, ثومة, (تومة) | garlic, ail, toum
  بقدونس, مقدونس | parsley, ba2dounes
  كزبرة, كسبرة, قصبر, كسبر | coriander, cilantro
  جزر, سنارية | carrot, mohrrübe
  ملفوف, مكور, كرومب | cabbage, (kohl), rotkohl, kraut, choux
  قرنبيط, (زهرة), قنبيط, شوفلور | cauliflower, chou fleur
  بازلاء, بازيلاء, بزيلا, بزلاء, بازيليا, بزيلاء, بسيلة, جلبان | peas, green peas, erbse, petit pois
  فطر, عيش الغراب, شامبينيون, فقاع, ماشروم | mushroom, pilz
  ذرة, عرانيس, ذرة حلوة, قطانية, مستورة | corn, sweetcorn, sweet corn, maize, zuckermais, maïs doux
  شمندر | beetroot, beet, rote beete
  بروكلي, بروكولي, بركلي | broccoli, brokkoli, brocoli
  هليون, سكوم | asparagus, spargel, asperge
  بطاطا حلوة | sweet potato, süßkartoffel, patate douce
  فليفلة, فلفل حلو, فلفل رومي, فلفل بارد, فليفلة حلوة | bell pepper, capsicum, poivron, paprikaschote, (paprika)
  بالميتو, قلب النخيل | palm hearts, palmherzen, coeurs de palmier
فواكه | fruit, frucht
  تين, قطين, كرطوس | fig, figs
  برتقال, برتقالة, بردقان, أورانج, أورنج | (orange), orangen, oranges
  ليمون, لمون, لايم, ليمونة, نومي | lemon, lime, limette
  عنب | grapes, grape, traube, weintrauben, (raisin)
  مشمش, مشماش | apricot, marille
  موز, بنانا, (بنان) | banana
  خوخ, دراقن | peach, pêche
  كرز, كريز, شيري | cherry, kirsch
  شمام, كنتالوب, بطيخ أصفر | melon, cantaloupe, honigmelone
  تفاح, تفاحة | apples, (apple), apfel, pomme
  فراولة, فرولة, فروالة, ستروبري, توت أرضي, شليك | strawberry, erdbeer
  إجاص, إنجاص, كمترى, بوعويدة | pear, pears
  يوسفي, مندلينا, كلمنتين, يوسف أفندي | tangerine, mandarin
  برقوق, قراصيا, عوينة | plum, pruneau, zwetschge
  (توت) | mulberry, berry, berries, beeren, baies
  جوز هند, كوكونت, كوكونات, نارجيل | coconut, kokosnuss, kokosraspeln, (coco)
  كيوي | kiwi
  جريب فروت, جريفوت, كريفون, جريبفروت, بوملي | grapefruit, pamplemousse, pomelo
  بلوبيري, بلوبري, بلو بيري, توت أزرق, توت بري | blueberry, blaubeere, heidelbeere, heidelbeer, myrtille
  عليق, توت العليق, رازبيري, راسبيري, فرامبواز | raspberry, himbeere, himbeer, framboise
  بلاك بيري, توت أسود | blackberry, brombeere
  كرانبري, كرانبيري, توت بري | cranberry, canneberge, preiselbeere
  نكتارين | nectarine, nektarine
  كاكا, خرمة, برسيمون | persimmon, kaki
  بابايا | papaya, papaye
  باشن فروت, مسفلورا | passion fruit, maracuja, fruit de la passion
ألبان | dairy, molkerei
  جبنة, جبنه, شيز, جيز | cheese, jebne, jibneh, gebna
    موزاريلا, موزريلا, موزاريللا, موتزريلا, مزريلا | mozzarella, mozarella
    قشقوان, كشكوان, كشكفال, قشقوال | kashkaval, kaşar
    فيتا, جبن أبيض, جبنة بلغارية | feta, weißkäse, hirtenkäse, fromage blanc
    جبنة صفراء, جبنة صفرا, جبن أصفر | yellow cheese, schnittkäse
      شيدر, تشيدر, شدر, تشدر | cheddar
      غودا, جاودا, جودا | gouda
      إيدام | edam, edamer
      إيمنتال, امنتال | emmental, emmentaler
    بارميزان, برميزان, بارمزان, بارميجان | parmesan, parmigiano
    جبنة كريمية, جبنة كريمي, جبنة دهن, جبنة قابلة للدهن, جبن كريمي | cream cheese, frischkäse, streichkäse, fromage à tartiner
      فيلادلفيا, فيلاديلفيا, فلادلفيا | philadelphia
      كيري | kiri
    جبنة مثلثات, جبنة مثلثة, جبنة مطبوخة, جبنة نستو | cheese triangles, processed cheese, schmelzkäse, fromage fondu
      البقرة الضاحكة, لافاش كيري, لافاشكيري | la vache qui rit, vache qui rit, laughing cow
    كوتيج, كوتج, جبنة قريش | cottage cheese, hüttenkäse
    ريكوتا | ricotta
    ماسكربوني, مسكربوني, ماسكاربوني, مسكربون | mascarpone
    ريكفورد, روكفور, جبنة زرقاء | blue cheese, roquefort, gorgonzola, blauschimmelkäse
  زبادي, يوغرت, يوجرت, يوغورت, يوغرات, ياوورت, ياورت, خاثر, (روبة), رائب | yogurt, yogourt, jogurt, zabadi, zabady
    أكتيفيا, اكتفيا | activia
    دانون, دانونا, دنونة | danone
    أكتيميل, اكتمل | actimel
    يوبلي, يوبليه | yoplait
  حليب, ميلك | milk, vollmilch, 7alib, 7aleeb
    حليب بودرة, حليب مجفف, حليب ناشف, لبن بودرة | milk powder, powdered milk, milchpulver, lait en poudre
      نيدو | nido
    حليب مكثف, حليب محلى, حليب مبخر, لبن مكثف | condensed milk, evaporated milk, kondensmilch, lait concentré
    حليب طويل الأمد, حليب طويل الأجل | long life milk, h milch, haltbare milch, lait uht
    كانديا, كنديا | candia
  كريمة, كريما, كريمة طبخ, كريمة خفق, كريم فريش | cooking cream, (cream), sahne, (crème), crème fraîche, crème liquide, rahm, kochsahne
    كريمة خفق, كريما خفق, كريم شانتيه, شانتيه, كريمة مخفوقة | whipping cream, whipped cream, schlagsahne, chantilly
    شمينت, شمينة, كريمة حامضة | sour cream, schmand, saure sahne
  قشطة, قشطه, إشطة, جيمر | ashta, (cream), (sahne), (crème)
  سمن | ghee, butterschmalz, clarified butter, beurre clarifié, samneh, samna
  زبدة, (زبد) | butter, zebda
    لورباك, لوربك | lurpak
  مارجرين, مرجرين, مارغرين, مرغرين | margarine
بيض, بيضة, بيضات, طبق بيض, طبقة بيض, سفط بيض | egg, eggs, oeufs
خبز | bread, khobez, 5obz, 5ebez
  تورتيلا, تورتيا, ترتيلا | tortilla
  بيغل, بايجل | bagel
  خبز برغر, خبز همبرغر, خبز برجر | burger buns, buns, burgerbrötchen
دجاج | chicken, djej, djaj
  ناجتس, نجتس, ناغتس, ناجت, نقتس | nuggets
  اسكالوب, شنيتسل, شنتسل, شنيتزل | escalope
ديك رومي, حبش, تيركي | pute, puten, putenbrust, (turkey), turkey breast
مرتديلا, مارتديلا, مرتدلا, مورتديلا, لنشون | mortadella, mortadelle, luncheon, luncheon meat
  سلامي, سلامى | salami
  ببروني, بيبروني | pepperoni
  روست بيف, روستبيف | roast beef, roastbeef, rosbif
تونة, طونا, طونة, (طون) | tuna, tuna fish
سردين | sardine, sardinen
سمك | fish
  أنشوجة, أنشوفة, انشوفي | anchovy, sardellen, anchois
  ماكريل, مكاريل, إسقمري | mackerel, makrele, maquereau
  أصابع سمك | fish fingers, fischstäbchen
  بلح البحر | mussels, muscheln, moules
بطاطا مقلية, أصابع بطاطا, بطاطا أصابع, بطاطا مجمدة, بطاطا مفرزة, بطاطس مجمدة | fries
ورق عنب, دوالي, ورق دوالي | vine leaves
بقالة | grocery
  توفو | tofu
  عجينة, (عجين) | dough, teig
    بف باستري, بوف بيستري, عجينة مورقة, عجينة بف | puff pastry, pâte feuilletée, (blätterteig)
  مجمدات, مجمدة, مفرز, مفرزة, (مثلج), فروزن | frozen, tiefgekühlt, gefroren, congelé, surgelée, surgelées, tk
`;
