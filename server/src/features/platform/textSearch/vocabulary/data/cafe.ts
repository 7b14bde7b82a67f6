export const cafeGroups = `
مقهى, مقاهي, مقاه, كافيه, كافي, كافيهات, كوفي, كوفي شوب, كوفيشوب, كافتيريا, كافيتريا, قهاوي, قهوجي, جايخانة, صالون شاي, (قهوة), (كهوة), لاونج, مقهاية, كافية, كفي, قهاوى, كافتريا, كافيتيريا, شايخانة | café, coffee shop, coffeeshop, coffee house, cafeteria, kaffeehaus, teestube, teehaus, tea house, salon de thé, kahvehane, kafe, koffiehuis, (coffee), (kaffee), lounge, caffe, caffè, kaffeebar, tearoom
  قهوة, كهوة, (بن), قهاوي, كوفي, أتقهوى, نتقهوى | coffee, kaffee, café, kahve, koffie, kaffe, qahwa, kahwa, ahwa, gahwa
    قهوة عربية, قهوة عربي, قهوة مرة, قهوة سعودية, قهوة سادة | arabic coffee, arabischer kaffee, café arabe
    قهوة تركية, قهوة تركي, قهوة على الرمل | turkish coffee, mokka, café turc
    إسبريسو, اسبرسو, اكسبريس | espresso
    كابتشينو, كابوتشينو | cappuccino
    لاتيه, نص نص, قهوة بحليب, فلات وايت | latte, milchkaffee, flat white, café au lait
    نسكافيه, نسكافي | nescafe
    قهوة مختصة, قهوة مقطرة | specialty coffee, filter coffee, filterkaffee
    قهوة باردة, آيس كوفي, فرابيه | iced coffee, cold brew, eiskaffee, frappé
    موكا | mocha
  شاي, شاهي, (جاي), تشاي, أتاي, (تاي), استكان, شاهى, (شايات) | tea, tee, chai, çay, thee, atay, shai, thé à la menthe, the à la menthe
    كرك, شاي كرك, شاي عدني | karak
  متة | (mate), (matte), yerba
  زهورات, شاي أعشاب | herbal tea, kräutertee, tisane
    بابونج | chamomile, kamille
    يانسون, ينسون | anise
    كركديه, كركدي | hibiscus, karkade
    قرفة بالزنجبيل, قشر قهوة | qishr
  سحلب | sahlab, salep
  هوت شوكليت, كاكاو, شوكولا ساخنة | hot chocolate, cocoa, kakao, chocolat chaud
  مشروبات, مشروب, مشاريب | drink, beverage, getränk, boisson
    عصير, عصائر, عصاير, عصيرات, (شربت), جوس, معصرة عصير | juice, saft, säfte, jus, meyve suyu, juicery, saftbar
      كوكتيل, كوكتيلات, سموذي, سموثي | cocktail, smoothie
      ليموناضة, ليمونادة, ليمون بالنعناع, بولو | lemonade, limonade
      عصير قصب, قصب | sugarcane
      تمر هندي | tamarind
      عرقسوس, عرق سوس | liquorice, licorice
      جلاب | jallab
      قمر الدين | qamar al din
      سوبيا | sobia
      خروب, خرنوب | carob, caroube
      موهيتو, موخيتو | mojito
      زعزع | zaazaa
    ميلك شيك, ميلكشيك | milkshake
    عيران, شنينة, لبن عيران | ayran
    مشروبات غازية, كازوز, مونادا, مشروب غازي, قازوز, حاجة ساقعة | soda, soft drink
    مشروب طاقة, مشروبات طاقة | energy drink
  شيشة, أركيلة, أرجيلة, أرغيلة, نرجيلة, نركيلة, نارجيلة, ناركيلة, أراكيل, أراجيل, نراكيل, معسل, مداعة, أرقيلة, نرغيلة, (جوزة), شيش تفاحتين, أأركل, نأركل, أشيش, نشيش, أراغيل | shisha, sheesha, schischa, chicha, hookah, narghile, nargile, argileh, wasserpfeife, waterpijp, vattenpipa, shishabar, argile, arguileh, narguilé
  طاولة زهر, طاولي | backgammon, tavla
  دومينو, دومنة | domino
  كوتشينة, ورق شدة, طرنيب, (شدة), بلوت, تريكس, كارطة | card games, kartenspiele
  مباريات, مباراة, ماتش, ماتشات, بث مباريات, بي إن سبورت | live football, (matches)
  طرب, موسيقى حية, سهرة طرب | live music, livemusik
`;
