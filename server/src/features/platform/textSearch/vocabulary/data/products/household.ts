export const householdGroups = `
بقالة | grocery
  منظفات, منظف, مواد تنظيف | cleaning products, (cleaner), detergent, putzmittel, reiniger, reinigungsmittel, nettoyant, détergent, produits ménagers
    مسحوق غسيل, دوا غسيل, دواء غسيل, سائل غسيل, جل غسيل, صابون غسيل, منظف غسيل, منظف ملابس, برش غسيل, بودرة غسيل | laundry detergent, washing powder, waschmittel, waschpulver, lessive
      أريال, اريل, إيريال | ariel
      برسيل, بيرسيل | persil detergent, (persil)
      تايد | tide
      أومو | omo
    منعم, منعم ملابس, منعم أقمشة, معطر غسيل, معطر ملابس, مطري غسيل, ملين ملابس, مطري | fabric softener, softener, weichspüler, adoucissant, assouplissant
      كومفورت, كمفورت, كومفرت | (comfort)
      لينور | lenor
      داوني | downy
    سائل جلي, دوا جلي, صابون جلي, سائل صحون, سائل غسيل صحون, صابون مواعين, سائل أطباق, صابون صحون, معجون جلي, سائل مواعين | dish soap, washing up liquid, dishwashing liquid, spülmittel, geschirrspülmittel, liquide vaisselle
      فيري | (fairy)
      بريل | pril
    أقراص جلاية, حبوب جلاية, ملح جلاية, مسحوق جلاية | dishwasher tablets, spülmaschinentabs, tablettes lave vaisselle
      فينيش, فنش, فينش | (finish)
    كلور, مبيض ملابس, مبيض غسيل, جافيل, ماء جافيل | bleach, chlorine, bleichmittel, bleiche, chlor, javel, eau de javel
      كلوركس, كلوروكس | clorox
    مزيل بقع | stain remover, fleckenentferner, détachant
      فانيش, فانش | vanish
    مطهر, معقم | disinfectant, sanitizer, desinfektionsmittel, désinfectant
      ديتول | dettol
    منظف أرضيات, سائل أرضيات, معطر أرضيات | floor cleaner, bodenreiniger, nettoyant sol
    منظف زجاج, ملمع زجاج | glass cleaner, glasreiniger, nettoyant vitres
    مزيل دهون, مزيل شحوم | degreaser, fettlöser, dégraissant
    أجاكس, اجكس | ajax
    هاربيك, هاربك | harpic
  معطر جو, ملطف جو, (معطر), معطر غرف | air freshener, lufterfrischer, raumspray, raumduft, désodorisant
    اير ويك, ايرويك | air wick, airwick
    غليد | glade
  إسفنج, إسفنجة, سفنجة, ليفة, (ليف), سيفة | sponge, scourer, schwamm, schwämme, éponge
  ممسحة, مماسح, قشاطة, (مساحة), شرشوبة, جفاف أرض | mop, squeegee, wischmopp, wischer, serpillière
  مقشة, (مكنسة), (مكانس) | broom, besen, balai
  قفازات, كفوف, جوانتي, كفات | gloves, handschuhe, gants
  محارم, مناديل, محرمة, منديل, مناديل ورقية, كلينكس, كلينيكس, مناديل ورق, محارم ورق | tissues, napkins, taschentücher, servietten, tücher, mouchoirs, kleenex, ma7arem
    ورق تواليت, محارم تواليت, ورق حمام, مناديل حمام, مناديل تواليت, محارم حمام | toilet paper, toilet roll, toilettenpapier, klopapier, papier toilette, papier hygiénique
    ورق مطبخ, محارم مطبخ, مناديل مطبخ, بشاكير ورق | kitchen roll, paper towels, kitchen towels, küchenrolle, küchenpapier, essuie tout, sopalin
    محارم مبللة, مناديل مبللة, محارم معطرة, مناديل معطرة, فوط مبللة, وايبس | wet wipes, wipes, feuchttücher, lingettes
  أكياس زبالة, كياس زبالة, أكياس نفايات, أكياس قمامة, كيس زبالة, كيس نفايات | bin bags, garbage bags, trash bags, müllbeutel, müllsäcke, mülltüten, sacs poubelle, sac poubelle
  قصدير, ورق ألمنيوم, ورق ألومنيوم, ورق قصدير, فويل, ورق فويل, ورق سلفان, ورق سيلوفان, رول ألمنيوم | aluminium foil, aluminum foil, tin foil, foil, alufolie, aluminiumfolie, papier aluminium, papier alu
  نايلون لاصق, نايلون تغليف, ورق نايلون, بلاستيك تغليف | cling film, plastic wrap, frischhaltefolie, film alimentaire
  ورق زبدة, ورق خبز, ورق فرن | baking paper, parchment paper, backpapier, papier cuisson, papier sulfurisé
  كاسات, (أكواب), كبايات, كوبايات, (كاسة), (كيسان) | cups, (cup), becher, gobelets
  (صحون), (أطباق), (مواعين) | plates, (teller), (assiettes)
  ملاعق, معالق, ملعقة, معلقة, خواشيق | spoons, löffel, cuillères
  (شوك), شوكات | forks, gabeln, fourchettes
  شلمونات, شفاطات, مصاصات عصير | straws, strohhalme, pailles
  ملاقط غسيل, مشابك غسيل | clothes pegs, wäscheklammern, pinces à linge
  سلك جلي, سلكة, سلك مواعين, خريس | steel wool, stahlwolle, paille de fer
  سطل, جردل, دلو | bucket, eimer, seau
  مشط, أمشاط | comb, kamm, peigne
  نكاشات أسنان, عيدان أسنان, خلة أسنان | toothpicks, zahnstocher, cure dents
  شمع, شموع, شمعة | candle, kerze, bougie
  ولاعة, قداحة, ولاعات, قداحات, بريكة | lighter, feuerzeug, briquet
  كبريت, شحاطة كبريت, أعواد ثقاب, وقيد | matchsticks, (matches), streichhölzer, allumettes
  (فحم) | charcoal, holzkohle, grillkohle, coal, fa7em
  لمبة, لمبات, (لامبة) | light bulb, bulb, glühbirne, ampoule
  مبيد, مبيد حشرات, قاتل حشرات, مبيد حشري, بف باف, بيف باف | insecticide, insect killer, bug spray, insektenspray, insektizid
  مصيدة, مصائد, مصيدة فئران | trap, falle, mausefalle, piège
  حفاضات, حفاظ, حفاض, حفائض, حفاضة, حفاظة, فوط أطفال, حفاضات أطفال, حفاظات أطفال, ليكوش, كوافيل | nappies, nappy, diaper, windel
    بامبرز, بمبرز, بامبرس | pampers
    هجيز, هاجيز, هاغيز, هقيز, هجيس | huggies
  فوط صحية, فوط نسائية, فوط ستات, فوطة صحية, فوط يومية | sanitary pads, sanitary towels, pads, damenbinden, binden, slipeinlagen, serviettes hygiéniques
    أولويز, الويز, اوليز, ألويز | always pads, (always)
    كوتكس, كوتيكس | kotex
    كيرفري, كيرفيري | carefree
  معجون أسنان, معجون سنان, دونتيفريس | toothpaste, zahnpasta, zahncreme, dentifrice
    سنسوداين, سنسودين, سينسوداين | sensodyne
  كولجيت, كولغيت, كولقيت, كولجات, جولجيت | colgate
  سيجنال, سيغنال, سجنال | (signal)
  أورال بي, اورل بي | oral b, oralb
  فرشاة أسنان, فرشاية أسنان, فراشي أسنان, فرشة أسنان, فرشاية سنان | toothbrush, zahnbürste, brosse à dents
  غسول فم, مضمضة | mouthwash, mundspülung, mundwasser, bain de bouche
    ليسترين, لسترين | listerine
  خيط أسنان | dental floss, floss, zahnseide, fil dentaire
  مزيل عرق, ديودرنت, ديودورانت, ديودران, مزيل رائحة العرق | deodorant, deo, antiperspirant
    ريكسونا, ركسونا, ركسون | rexona
  شاور جل, جل استحمام, سائل استحمام, غسول جسم, شامبو جسم, جل دوش | shower gel, body wash, duschgel, gel douche
  (بلسم), بلسم شعر, كونديشنر | hair conditioner, (conditioner), haarspülung, spülung, après shampooing
  جل شعر, واكس شعر | hair gel, haargel, gel coiffant
  لوشن, مرطب, كريم مرطب, كريم جسم, كريم يدين | lotion, moisturizer, body cream, hand cream, bodylotion, handcreme, hautcreme, körpercreme, feuchtigkeitscreme, crème hydratante, crème pour les mains
  واقي شمس, صن بلوك | sunscreen, sun cream, sonnencreme, crème solaire
  فازلين, فزلين | vaseline
  شفرات, شفرة, شفرات حلاقة, أمواس, موس حلاقة, ماكنة حلاقة, ماكينة حلاقة | razor, razor blades, blades, rasierer, rasierklingen, rasoir, lames de rasoir
  معجون حلاقة, رغوة حلاقة, جل حلاقة, كريم حلاقة, صابون حلاقة | shaving cream, shaving foam, shaving gel, shaving soap, rasierschaum, rasiergel, rasiercreme, rasier creme, rasierseife, mousse à raser, crème à raser, crème de rasage, gel de rasage, savon à barbe
  أفتر شيف, عطر بعد الحلاقة, كولونيا حلاقة | aftershave, after shave, rasierwasser, après rasage
  جيليت, جليت, جيلت | gillette
  نيفيا, نيفية, نيڤيا | nivea
  دوف | (dove)
  بالموليف, بال موليف, بالمولييف, بلموليف | palmolive
  جونسون, جونسونز | (johnson), (johnsons)
  لوريال | loreal, oreal
  غارنييه, جارنييه, غارنيه | (garnier)
  أعواد قطن, نكاشات أذن, عيدان أذن | cotton buds, cotton swabs, wattestäbchen, coton tiges
  لزقات جروح, لاصق جروح, بلاستر | sticking plasters, band aid, pflaster, pansements
  رضاعة, ببرونة, بيبرون | baby bottle, babyflasche, biberon
  لهاية, تيتينة | pacifier, schnuller, tétine
شامبو, شمبو, شامبوان | shampoo, shampooing, shampoing
  هيد اند شولدرز, هيد اند شولدر, هد اند شولدرز | head shoulders, head and shoulders
  بانتين, بانتن | pantene
  صانسيلك, سانسيلك, صن سيلك | sunsilk
صابون, صابونة | soap
  صابون سائل, صابون يدين, غسول يدين, صابون ايدين | liquid soap, hand soap, hand wash, flüssigseife, handseife, savon liquide
بطارية, حجار بطارية | battery, batterien, piles
  دوراسيل, ديوراسيل | duracell
  إنرجايزر, انرجيزر | energizer
(دخان) | tobacco
  سجائر, سجاير, سيجارة, سكاير, جكاير, قارو | cigarettes, cigarette, zigaretten, zigarette
    مارلبورو, مالبورو, ملبورو, مارلبرو | marlboro
    ونستون, وينستون, وينيستون | (winston)
    جلواز, غولواز, جولواز | gauloises
    بارلمنت, برلمنت | (parliament)
  دافيدوف, ديفدوف, ديفيدوف | davidoff
  أيكوس | iqos
قطط, بسس, بسينات, قطاوة | cat, cats, katzen
  طعام قطط, أكل قطط, معلبات قطط, دراي فود قطط, أكل بسس | cat food, katzenfutter, nourriture pour chat, croquettes chat, pâtée pour chat
    ويسكاس, ويسكس, وسكاس | whiskas
    فريسكيز, فريسكس, فرسكيز | friskies
  رمل قطط, تراب قطط | cat litter, katzenstreu, litière
كلاب | dog, dogs, hunde
  طعام كلاب, أكل كلاب, دراي فود كلاب | dog food, hundefutter, nourriture pour chien, croquettes chien
    بيديجري, بدجري | pedigree
`;
