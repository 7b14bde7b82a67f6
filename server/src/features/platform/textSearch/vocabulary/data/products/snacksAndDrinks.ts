export const snackAndDrinkGroups = `
شوكولا, شوكلاته, شكلاتة, شكولاطة, شوكلاطة, شوكولات, شكولا, شيكولاطة | chocolate, schoko, schokoriegel, chocolate bar, shokolata
  كيندر, كندر | kinder chocolate, kinderschokolade, kinder schokolade, chocolat kinder
  كيت كات, كت كات, كيتكات, كتكات | kitkat, kit kat
  سنيكرز, سنكرز, سنيكرس, سنكرس | snickers
  تويكس, توكس | twix
  باونتي, بونتي | bounty
  جالكسي, جلاكسي, جلكسي, غالاكسي | galaxy chocolate, (galaxy)
  كادبوري, كادبري, كدبري | cadbury
  ميلكا | milka
  ليندت, لندت | lindt
  توبليرون, توبلرون | toblerone
  فيريرو, فريرو, روشيه | ferrero, ferrero rocher
  رافايلو, رفايلو, رافيلو | raffaello
  مالتيزرز, مالتيزر, ملتيزرز | maltesers
  ام اند امز, ام اند ام | m&m, m&ms, m and m
  هيرشي, هيرشيز | hershey
  ريسيس, ريسز | reese, reeses
  ماكنتوش, مكنتوش, كواليتي ستريت | quality street, mackintosh
بسكويت, بسكوته, بسكويتة, بسكت, بشكوطو, كوكي | biscuit, kekse, plätzchen, petit beurre, baskot, baskout
  ويفر, وايفر, ويفرز, قوفريط | wafer, gaufrette, (waffeln)
    لواكر, لوكر | loacker
  أوريو | oreo
  دايجستف, دايجستيف, ديجستيف, دايجستڤ | digestive
  بسكويت لوتس, بسكوت لوتس | biscoff
  جولون, غولون | gullon
  مكفيتيز, ماكفيتيز | mcvitie, mcvities
سكاكر, ملبسات, حلاو, بنبون, دروبس | candy, lollies
  مصاصة, مصاصات, لوليبوب, (مصاص) | lollipop, lutscher, sucette
    تشوبا تشوبس, شوبا شوبس | chupa chups
  جيلي كاندي, جلي كاندي | gummies, gummy, gummibärchen, fruchtgummi
    هاريبو | haribo
    ترولي | trolli
  مارشميلو, مارشملو, مرشملو, مارشمالو | marshmallow, guimauve
  توفي, طوفي | toffee
  سكيتلز, سكتلز, سكتيلز | skittles
  منتوس, مينتوس | mentos
  تيك تاك, تكتاك | tic tac, tictac
بوظة, أسكيمو, ايسكيمو | ice cream, speiseeis, crème glacée
  ماجنم, ماغنوم, ماجنوم, مجنوم | magnum
  هاجن داز, هاغن داز | häagen dazs
  بن اند جيري, بين اند جيري | ben jerry, ben and jerry, ben jerrys
بقالة | grocery
  كراميل, كرميل, كاراميل | caramel, karamell
  علكة, (مسكة), علكه, شوينغوم, مستيكة, لبانة | chewing gum, gum, bubble gum, 3elke
    ستيمورول, ستميرول | stimorol
    أوربت, اوربيت | (orbit)
    ترايدنت | trident
  سناكات, سناكس, (سناك), مقرمشات, نقرشات | savoury snacks, (snack), (snacks), knabberzeug, knabbereien
    شيبس, شيبسات, تشيبس, (جبس), (جيبس), شبسي | crisps, kartoffelchips, potato chips
      ليز, لايز | lays, (lay)
      برينجلز, برنجلز, برينغلز, برنقلز, برنجلس | pringles
      دوريتوس, دوريتوز, دورتوس | doritos
      شيتوس, تشيتوس, جيتوس, شيتوز | cheetos
      ناتشوز, ناتشوس | nachos
    فشار, بوشار, بشار ذرة, بوب كورن, بوبكورن, نفيش, فوشار | popcorn, pop corn
    بريتزل, بيجلا, بيجلة, بريتزلز | pretzel, brezel, salzstangen, bretzel
    كراكرز, كراكر, كركر, بسكويت مالح, بسكوت مالح | cracker, salzgebäck
    رايس كيك, رايز كيك, كعك الأرز | rice cakes, reiswaffeln, galettes de riz
  مياه معدنية, (مياه), (ماء), (مي), (مية), (موية), (ماي), (مويا) | mineral water, (water), (wasser), (eau), eau minérale, drinking water, trinkwasser
    مياه غازية, ماء فوار, مياه فوارة, (صودا) | sparkling water, soda water, sprudel, eau gazeuse, eau pétillante
      بيرييه, بيريه | perrier
    إيفيان, افيان | evian
  مبيض قهوة, مبيضة قهوة, كريمر, كوفي ميت, كوفيميت | coffee creamer, creamer, coffee mate, kaffeeweißer, kaffeesahne
  نستله, نستلة, نستلي, نسله | nestle
  المراعي | almarai, al marai
  بوك | puck
  كرافت, كرفت | (kraft)
  بريزيدن, بريزيدنت, بريزدنت | (président)
  شتراوس | (strauss)
  تنوفا | tnuva
  ألبرو | alpro
  أمريكانا | americana
  بيتي كروكر | betty crocker
  دكتور أوتكر, أوتكر | oetker, dr oetker
قهوة | coffee, 2ahwe, ahwe
  إسبريسو, اسبرسو, سبريسو, إكسبريسو | espresso, expresso
  نسكافيه, نسكفيه, نيسكافيه | nescafe
  قهوة سريعة الذوبان, قهوة فورية, قهوة سريعة التحضير, قهوة سريعة | instant coffee, löslicher kaffee, instantkaffee, café soluble
  كبسولات قهوة | coffee capsules, coffee pods, kaffeekapseln, capsules de café
  نسبريسو, نسبرسو, نيسبريسو | nespresso
  لافازا, لافاتزا, لفازا | lavazza
  جاكوبس, جاكوبز, جيكوبس | (jacobs)
  دولتشي غوستو, دولتشي جوستو, دولسي جوستو | dolce gusto
  ستاربكس, ستار بكس | starbucks
شاي | tea, teebeutel, tea bags
  شاي أخضر | green tea, grüner tee, grüntee, thé vert, the vert
  شاي أسود, شاي أحمر, شاي سيلاني | black tea, schwarzer tee, schwarztee, thé noir, the noir, ceylon tee
  آيس تي, ايستي, شاي مثلج, شاي بارد | iced tea, ice tea, eistee, thé glacé, the glacé
  ليبتون, لبتون | lipton
  تويننجز, توينينغز | twinings
هوت شوكليت | hot chocolate, cacao, kakaopulver
  نسكويك, نيسكويك | nesquik
عصير, نكتار | juice, nectar, nektar, fruchtsaft, 3asir, 3aseer
  كابي | cappy
  تروبيكانا | tropicana
  كابري سن, كابري صن | capri sun, capri sonne
  تانج, تانغ | (tang)
  فيمتو | vimto
مشروبات غازية, غازوز, كازوزة, مياه غازية | soda, softdrink, fizzy drink, erfrischungsgetränk, boisson gazeuse, limo
  كولا | cola
    كوكا كولا, كوكاكولا, كوكا | coca cola, cocacola, coca, coke
    بيبسي, ببسي | pepsi, bebsi
  فانتا, فنتا | fanta
  سبرايت, سبرايد | sprite
  سفن أب, سفن اب, سفناب, سيفن اب | 7up, 7 up, seven up, sevenup
  ميرندا, ميراندا, مرندا | mirinda
  شويبس, شوبس, شويبز | schweppes
  ماونتن ديو, ماونتين ديو | mountain dew
مشروب طاقة | energy drink, energydrink, energiegetränk, boisson énergisante
  ريد بول, ريدبول, رد بول | red bull, redbull
  مونستر | (monster)
مشروبات, (شراب) | drink
  شراب شعير, مشروب شعير | malt drink, malzgetränk, malzbier
    باربيكان, بربيكان | barbican
`;
