export const travelShippingGroups = `
سفر وشحن | travel and shipping
سفر, سفريات, أسفار, سياحة, سياحي, مكتب سفر, وكالة سفر, وكالة أسفار, سياحة وسفر, أسافر, ترافل | travel, travel agency, travel agent, tourism, reise, reisen, reisebüro, voyage, agence de voyage, seyahat, reisbureau, resebyrå
  طيران, تذكرة, تذاكر, تذاكر طيران, تذكرة طيران, تذكرة سفر, تزكرة, تزاكر, طيارة, طائرة, تكت, تيكت, (بيي), حجز طيران, حجز تذكرة, أحجز تذكرة, حجز تذاكر, رحلات جوية, تذاكر سفر | flight, ticket, airline, plane ticket, flug, flüge, flugticket, (vol), billet, billet d'avion, avion, uçak bileti, flyg
  حج وعمرة, حج, عمرة, (حجاج), معتمرين, مناسك | hajj, hadj, haddsch, umrah, umra, omra, omrah, pilgrimage, pilgerreise, pilgerfahrt, pèlerinage, umre
  رحلة, رحلات, جولة, جولات, (عطلة), شهر عسل | (tour), trip, (holiday), vacation, honeymoon, urlaub, ausflug, vacances, excursion
  فندق, فنادق, أوتيل, اوطيل, هوتيل | hotel, otel
  باخرة, (عبارة), بابور, باطو | ferry, fähre, bateau
  مرشد سياحي, دليل سياحي | tour guide, reiseleiter
تأشيرة, تأشيرات, فيزا, فيز, فيزة | visa, visum, visen, vize
(شحن), شحنات, شحنة, كارغو, كارجو, كاركو, أشحن, شحن بضائع, إرساليات, يشحن, نشحن | shipping, cargo, freight, shipment, logistics, versand, fracht, spedition, logistik, fret, expédition, kargo, frakt
  طرد, طرود, كولي, كوليات, (بريد) | parcel, courier, paket, päckchen, colis, koli, pakket
  أمتعة, حقائب سفر, شنط سفر, باكاج | luggage, baggage, gepäck, bagage
  حاوية, حاويات, كونتينر, كونتنر | container, conteneur
  جمارك, جمرك, جمركي, تخليص جمركي, كمرك, (ديوانة) | customs, zoll, douane
حوالة, حوالات, (تحويل), تحويلات, تحويل أموال, تحويل فلوس, تحويل مصاري, إرسال أموال, أحول فلوس, أحول مصاري, أبعت فلوس, أبعت مصاري, أحول, ويسترن يونيون | money transfer, send money, remittance, geldtransfer, überweisung, geld senden, transfert d'argent, western union, moneygram, hawala, havale
صرافة, صراف, صيرفة, صرف عملات, (تصريف), عملات, عملة | currency exchange, (exchange), wechselstube, geldwechsel, bureau de change, döviz
تاكسي, تكسي, طاكسي, سائق, (سواق), شوفير, ليموزين, توصيل مطار | taxi, cab, chauffeur, driver, airport transfer, flughafentransfer, vtc
مطار, مطارات | airport, flughafen, aéroport
باص, باصات, حافلة, أتوبيس, بولمان | bus, autocar
قطار, قطارات | train, bahn
`;
