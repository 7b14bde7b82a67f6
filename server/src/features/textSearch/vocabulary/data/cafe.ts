export const cafeGroups = `
مقهى, مقاهي, مقاه, كافيه, كافي, كافيهات, كوفي, كوفي شوب, كوفيشوب, كافتيريا, كافيتريا, قهاوي, قهوجي, جايخانة, صالون شاي, (قهوة), (كهوة), لاونج, مقهاية | café, coffee shop, coffeeshop, coffee house, cafeteria, kaffeehaus, teestube, teehaus, tea house, salon de thé, kahvehane, kafe, koffiehuis, (coffee), (kaffee), lounge
  قهوة, كهوة, (بن), قهاوي | coffee, kaffee, café, kahve, koffie, kaffe, qahwa, kahwa, ahwa, gahwa
    قهوة عربية, قهوة عربي, قهوة مرة, قهوة سعودية, قهوة سادة | arabic coffee, arabischer kaffee, café arabe
    قهوة تركية, قهوة تركي, قهوة على الرمل | turkish coffee, mokka, café turc
    إسبريسو, اسبرسو, اكسبريس | espresso
    كابتشينو, كابوتشينو, لاتيه, نص نص | cappuccino, latte, milchkaffee
    نسكافيه, نسكافي | nescafe
  شاي, شاهي, (جاي), تشاي, أتاي, (تاي), استكان | tea, tee, chai, çay, thee, atay, shai, thé à la menthe, thé vert
    كرك, شاي كرك, شاي عدني | karak
  متة | (mate), (matte), yerba
  زهورات, شاي أعشاب | herbal tea, kräutertee, tisane
    بابونج | chamomile, kamille
    يانسون, ينسون | anise
    كركديه, كركدي | hibiscus, karkade
  سحلب | sahlab, salep
  مشروبات, مشروب, مشاريب | drink, beverage, getränk, boisson
    عصير, عصائر, عصاير, عصيرات, (شربت) | juice, saft, säfte, jus, meyve suyu
      كوكتيل, كوكتيلات, سموذي, سموثي | cocktail, smoothie
      ليموناضة, ليمونادة, ليمون بالنعناع, بولو | lemonade, limonade
      عصير قصب, قصب | sugarcane
      تمر هندي | tamarind
      عرقسوس, عرق سوس | liquorice, licorice
      جلاب | jallab
      قمر الدين | qamar al din
    ميلك شيك, ميلكشيك | milkshake
    عيران, شنينة, لبن عيران | ayran
    مشروبات غازية, كازوز, كولا, بيبسي, مونادا | soda, cola, soft drink
  شيشة, أركيلة, أرجيلة, أرغيلة, نرجيلة, نركيلة, نارجيلة, ناركيلة, أراكيل, أراجيل, نراكيل, معسل, مداعة, أرقيلة, نرغيلة, (جوزة) | shisha, sheesha, schischa, chicha, hookah, narghile, nargile, argileh, wasserpfeife, waterpijp, vattenpipa
  طاولة زهر, طاولي | backgammon, tavla
  دومينو, دومنة | domino
  كوتشينة, ورق شدة, طرنيب | card games, kartenspiele
  مباريات, مباراة, ماتش, ماتشات | live football, (matches)
  طرب, موسيقى حية, سهرة طرب | live music, livemusik
`;
