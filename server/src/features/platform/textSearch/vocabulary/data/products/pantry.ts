export const pantryGroups = `
بقالة | grocery
  رز | rice, roz, ruz, rozz, rezz
    بسمتي, بسماتي, باسمتي | basmati, basmatireis
    رز مصري, أرز مصري, رز قصير, أرز قصير, رز حبة قصيرة, أرز حبة قصيرة | short grain rice, rundkornreis, riz rond
    ريزوتو | risotto, arborio
  برغل | bulgur, burghul, bulghur, borghol
  شوفان, خرطال | oats, oat, oatmeal, hafer, flocons d'avoine, porridge
    كويكر | quaker
  قمح | wheat, blé
  فريكة | freekeh, freeke, frikeh, freekah, grünkern
  كينوا | quinoa
  نخالة, (ردة) | bran, kleie
  شيا, بذور الشيا | chia, chiasamen, chia seeds, graines de chia
  بذر كتان, بذور الكتان, بزر كتان, زريعة الكتان | flaxseed, linseed, flax seeds, leinsamen, graines de lin
  طحين, فرينة | flour, weizenmehl, t7in, t7een
  نشا, نشاء ذرة, نشا ذرة, كورن فلور, مايزينا | starch, cornstarch, cornflour, speisestärke, maisstärke, fécule, amidon, maïzena
  سميد, سمولينا, سمد | semolina, gries
  بقسماط مطحون, فتات خبز, قرشلة مطحونة, شابلور, كعك مطحون, بانكو | breadcrumbs, paniermehl, semmelbrösel, chapelure, panko
  سكر, سنيدة | sugar, sukkar, sokkar
    سكر بني, سكر أسمر | brown sugar, brauner zucker, rohrzucker, sucre roux, cassonade
    سكر بودرة, سكر ناعم, سكر مطحون | icing sugar, powdered sugar, puderzucker, sucre glace
  محلي صناعي, بديل السكر, سكر دايت, ستيفيا, سكرين | sweetener, süßstoff, édulcorant, stevia
  ملح | salt, sel, meersalz, mel7
  بيكنج باودر, بيكنج بودر, باكنج باودر, بكنج باودر, بيكنغ باودر, باكينج باودر, بيكن باودر, خميرة كيميائية, خميرة الحلويات | baking powder, backpulver, levure chimique
  كربونة, كربونات, بيكربونات, بيكنج صودا, صودا الخبز | baking soda, natron, bicarbonate
  فانيلا, فانيليا, فانيل, فنيلا, فانيلة, فانيللا | vanilla, vanille
  صبغة طعام, ملون طعام, ألوان طعام | food colouring, food coloring, lebensmittelfarbe, colorant alimentaire
  جيلي, جيلو, جلو | jelly, jello, götterspeise, wackelpudding, gelée
  معكرونة, مكرونه, معكروني, مقارونية | pasta, makkaroni, makarona, ma3karona, teigwaren
    سباغيتي, سباجيتي, اسباجتي, سباجتي, سبجتي, سبكتي, سباغتي, سباكيتي, اسباغيتي, سبغيتي | spaghetti, spagetti
    فوتشيني, فيتوتشيني, تالياتيلي | fettuccine, tagliatelle
    باريلا, باريللا | barilla
    اندومي, إندومى | indomie
    (نودلز), نودل, (اندومي), شعيرية سريعة | instant noodles, (noodle), (noodles), instantnudeln, nouilles
  عدس | lentil, 3adas, adas
    عدس أحمر, عدس مجروش, عدس أصفر | red lentils, rote linsen, lentilles corail, lentilles rouges
  فاصوليا, لوبية, لوبياء, فصوليا | beans, bean, bohne
    فاصوليا بيضاء, فاصولياء بيضاء, فاصوليا بيضا | white beans, weiße bohnen, haricots blancs
    فاصوليا حمراء, فاصولياء حمراء, فاصوليا حمرا | kidney beans, red beans, kidneybohnen, haricots rouges
    فاصوليا خضراء, فاصولياء خضراء, فاصوليا خضرا | green beans, grüne bohnen, haricots verts
  (فول), (باقلاء), (باجلا), (فول مدمس) | fava beans, broad beans, saubohnen, ackerbohnen, dicke bohnen, fèves, (foul), (ful)
  حمص حب, نخي, (لبلبي) | chickpea, garbanzo
  صويا, صوجا | soy, soya, soja
  زيت | oil, speiseöl, cooking oil, zayt
    زيت ذرة | corn oil, maisöl, maiskeimöl, huile de maïs
    زيت دوار الشمس, زيت عباد الشمس, زيت نوار الشمس | sunflower oil, sonnenblumenöl, huile de tournesol
    زيت نباتي, زيت قلي | vegetable oil, frying oil, pflanzenöl, frittieröl, huile végétale
    زيت كانولا, كانولا | canola, rapeseed oil, rapsöl, huile de colza
    زيت سمسم, سيرج | sesame oil, sesamöl, huile de sésame
    زيت جوز الهند | coconut oil, kokosöl, huile de coco
    زيت حبة البركة, زيت الحبة السوداء | black seed oil, schwarzkümmelöl, huile de nigelle
    زيت لوز | almond oil, mandelöl, huile d'amande
    زيت خروع | castor oil, rizinusöl, huile de ricin
    مازولا | mazola
    ليسيور, لوسيور | lesieur
  زيتون | olive, zaytoun, zeitoun
    زيتون أخضر | green olives, grüne oliven, olives vertes
    زيتون أسود, كالاماتا, كلاماتا | black olives, schwarze oliven, olives noires, kalamata
  مخلل, مخللة, (مكبوس) | pickle, pickled, eingelegt, eingelegte
    مخلل خيار, خيار مخلل, كبيس خيار | gherkins, pickled cucumber, gewürzgurken, essiggurken, saure gurken
  قبار, كبر مخلل | capers, kapern, câpres
  هالبينو, هلابينو, هالابينو, جالبينو | jalapeno
  مربى, مربة, تطلي | (jam), konfitüre, marmalade, fruchtaufstrich, mrabba
  طحينة, طحينيه | tahini, tahine, tehina, t7ine, sesammus, sesame paste, crème de sésame, purée de sésame
  حلاوة | halva, halwa, halawe
  عسل | honey, 3asal
  قطر سكر, شيرة, سيروب, شراب مركز | syrup, sirup, sirop
    شراب القيقب, ميبل | maple syrup, ahornsirup, sirop d'érable
  زبدة فول سوداني, زبدة فستق, زبدة الفستق السوداني | peanut butter, erdnussbutter, erdnussmus, beurre de cacahuète
  شوكولاتة دهن, شوكولاتة قابلة للدهن, شوكولا دهن, كريمة بندق | chocolate spread, schokocreme, schokoaufstrich, nougatcreme, pâte à tartiner
    نوتيلا, نوتلا, نيوتيلا, نوتيللا | nutella
  صلصة, صوص, (سوس), صلصات | sauce, soße, dressing, salsa
    معجون طماطم, رب البندورة, معجون بندورة, دبس بندورة, صلصة طماطم, صلصة بندورة, معجون طماطة, طماطم مصبرة | tomato paste, tomato puree, tomatenmark, concentré de tomate, salça
    كاتشب, كاتشاب, كتشب, كتشاب, كاتشوب | ketchup, ketschup, catsup
    مايونيز, ميونيز, مايونيس, مايونيزة | mayonnaise, mayo, mayonaise
    خردل, مستردة, ماسترد, موطارد, مسطردة | mustard, senf, moutarde
    صلصة صويا, صويا صوص, صوص صويا | soy sauce, sojasauce, sojasoße, sauce soja
    صلصة حارة, صوص حار, (شطة) | hot sauce, chili sauce, chilisauce, scharfe soße, sauce piquante
      تاباسكو, تباسكو | tabasco
      سيراتشا, سريراتشا | sriracha
    بيستو | pesto
  خل | vinegar
    خل تفاح | apple vinegar, cider vinegar, apple cider vinegar, apfelessig, vinaigre de cidre
    بلسميك, بلسمك, خل بلسمي | balsamic, balsamico, balsamique
  مرقة, مرق, مكعبات مرق, مرقة دجاج, مرق دجاج | stock cubes, (stock), chicken stock, broth, bouillon, brühe, brühwürfel, hühnerbrühe
  ماجي, ماغي, ماجى | maggi
  كنور | knorr
  هاينز, هاينتس | (heinz)
  معلبات, معلب, معلبة | canned food, canned, tinned, (dose), (dosen), en conserve, en boîte
  حبوب إفطار, حبوب الفطور, سيريال, سيريل | cereal, breakfast cereal, frühstücksflocken, cerealien, céréales
    كورن فليكس, كورنفليكس, كورن فلكس, كورنفلكس, رقائق ذرة | cornflakes, corn flakes
    جرانولا, غرانولا, موسلي, ميوزلي | granola, muesli, müsli
    كيلوجز, كلوقز, كيلوغز, كلوجز | kellogg, kelloggs
  بهارات, تتبيلة, (خلطة بهارات) | spice, seasoning, gewürzmischung, assaisonnement
    زعتر | zaatar, za3tar, zahtar
    كمون, كامون, سنوت | cumin, kammoun
    قرفة, دارصيني | cinnamon
    زنجبيل, جنزبيل, جينجر | ginger
    فلفل | pepper, felfel
      فلفل أسود, بزار أسود, فلفل أكحل | black pepper, schwarzer pfeffer, poivre noir
      فلفل حار, تشيلي, فليفلة حارة, فليفلة حدة | chili, chilli, hot pepper, piment, peperoni
    أوريجانو, أوريغانو, اوريجانو, مردقوش, بردقوش | oregano, origan, marjoram, majoran
    كراويا, (كراوية) | caraway, kümmel, carvi
    ملح ليمون, حامض الليمون | citric acid, zitronensäure, acide citrique
    عصفر | safflower, färberdistel, carthame
  مكسرات | nuts, nut, nussmischung
    جوز, (عين جمل), قرقاع | walnut, walnüsse
    كاجو, كاشو, كاشيو, كازو | cashew, cashewkerne, cashewnüsse, noix de cajou
    بندق | hazelnut, haselnüsse
    صنوبر | pine nuts, pignons, pignons de pin
    فول سوداني, فستق سوداني, كاكاوية | peanut, erdnüsse, arachide
    بزر, (بذور), (بذر) | sunflower seeds, (seeds), kerne, graines
      بزر قرع, بذور قرع, بزر يقطين, بزر أبيض, لب أبيض, بذور اليقطين | pumpkin seeds, kürbiskerne, graines de courge
    بيكان | pecan, pekannüsse, noix de pécan
    مكاديميا, مكداميا | macadamia
    قضامة, قضامي | roasted chickpeas, leblebi
  زبيب | raisins, sultanas, sultaninen, raisins secs
  طعام أطفال, أكل أطفال, غذاء أطفال | baby food, babynahrung, babybrei
    سيريلاك, سيرلاك, سيرالك, سيريلك | cerelac
    جربر | (gerber)
حليب أطفال, لبن أطفال, لبن صناعي, حليب صناعي | baby formula, baby milk, infant formula, säuglingsmilch, babymilch, lait infantile, lait bébé
  سيميلاك, سيملاك, سميلاك | similac
  أبتاميل, ابتميل | aptamil
  ماتيرنا, متيرنا, مطيرنا | materna
  بيبيلاك, ببلاك | bebelac
`;
