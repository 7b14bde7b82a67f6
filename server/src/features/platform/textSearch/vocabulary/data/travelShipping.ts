export const travelShippingGroups = `
سفر وشحن, سفر و شحن | travel and shipping
سفر, سفريات, أسفار, سياحة, سياحي, مكتب سفر, وكالة سفر, وكالة أسفار, سياحة وسفر, أسافر, ترافل, سفرات, سفرية, وكالة سياحة, نسافر, ترافيل, تورز | travel, travel agency, travel agent, tourism, reise, reisen, reisebüro, voyage, agence de voyage, seyahat, reisbureau, resebyrå, reiseagentur, tourisme, tours
  طيران, تذكرة, تذاكر, تذاكر طيران, تذكرة طيران, تذكرة سفر, تزكرة, تزاكر, طيارة, طائرة, تكت, تيكت, (بيي), حجز طيران, حجز تذكرة, أحجز تذكرة, حجز تذاكر, رحلات جوية, تذاكر سفر, تذكرة طيارة, تذاكر طيارة, بيليه, بطاقة طيران, تكتات | flight, ticket, airline, plane ticket, flug, flüge, flugticket, (vol), billet, billet d'avion, avion, uçak bileti, flyg, airfare, flugreise, flugbuchung
  حج وعمرة, حج, عمرة, (حجاج), معتمرين, مناسك, أعتمر, نعتمر, حملة حج, حملات حج, (حملة) | hajj, hadj, haddsch, umrah, umra, omra, omrah, pilgrimage, pilgerreise, pilgerfahrt, pèlerinage, umre
  رحلة, رحلات, جولة, جولات, (عطلة), شهر عسل | (tour), trip, (holiday), vacation, honeymoon, urlaub, ausflug, vacances, excursion
  فندق, فنادق, أوتيل, اوطيل, هوتيل, (نزل), شقق فندقية | hotel, otel, hostel, unterkunft, hébergement
  باخرة, (عبارة), بابور, باطو | ferry, fähre, bateau
  رحلة بحرية, كروز | cruise, kreuzfahrt, croisière
  مرشد سياحي, دليل سياحي | tour guide, reiseleiter
  زيارات دينية, زيارة كربلاء, زيارة الأربعين | ziyarat
تأشيرة, تأشيرات, فيزا, فيز, فيزة | visa, visum, visen, vize
(شحن), شحنات, شحنة, كارغو, كارجو, كاركو, أشحن, شحن بضائع, إرساليات, يشحن, نشحن, شحونات, نقل بضائع, (ترانسبور), لوجستيك | shipping, cargo, freight, shipment, logistics, versand, fracht, spedition, logistik, fret, expédition, kargo, frakt, luftfracht, seefracht, transitaire, envoi
  طرد, طرود, كولي, كوليات, (بريد), (أمانات), باكيت بريد | parcel, courier, paket, päckchen, colis, koli, pakket, package, paketshop
    دي اتش ال | dhl
    أرامكس | aramex
  أمتعة, حقائب سفر, شنط سفر, باكاج | luggage, baggage, gepäck, bagage
  حاوية, حاويات, كونتينر, كونتنر | container, conteneur
  جمارك, جمرك, جمركي, تخليص جمركي, كمرك, (ديوانة) | customs, zoll, douane
حوالة, حوالات, (تحويل), تحويلات, تحويل أموال, تحويل فلوس, تحويل مصاري, إرسال أموال, أحول فلوس, أحول مصاري, أبعت فلوس, أبعت مصاري, أحول, يحول فلوس, يحول مصاري, نحول فلوس, تحويل نقود, تحويل مالي, حوالة مالية, أرسل فلوس, أرسل مصاري, أدز فلوس, نصيفط فلوس, نبعث دراهم | money transfer, send money, remittance, geldtransfer, überweisung, geld senden, transfert d'argent, hawala, havale, envoi d'argent, geld überweisen
  ويسترن يونيون, وسترن يونيون, ويسترن, وسترن | western union
  موني جرام, موني غرام, مونيغرام | moneygram, money gram
  (ريا) | ria
صرافة, صراف, صيرفة, صرف عملات, (تصريف), عملات, عملة, صرافين, (صرف), تبديل عملة, تحويل عملة, أصرف, دولار | currency exchange, (exchange), wechselstube, geldwechsel, bureau de change, döviz, forex, devises
تاكسي, تكسي, طاكسي, سائق, (سواق), شوفير, ليموزين, توصيل مطار, تكاسي, تاكسيات, سيارة أجرة, مشاوير, (توصيلة) | taxi, cab, chauffeur, driver, airport transfer, flughafentransfer, vtc, minicab, fahrdienst
مطار, مطارات | airport, flughafen, aéroport
باص, باصات, حافلة, أتوبيس, بولمان | bus, autocar
قطار, قطارات | train, bahn
`;
