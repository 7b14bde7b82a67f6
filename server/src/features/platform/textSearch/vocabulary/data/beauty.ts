export const beautyGroups = `
تجميل وحلاقة, تجميل و حلاقة, (صالون), (صالونات) | (salon), (beauty)
حلاق, حلاقة, حلاقين, (مزين), حفاف, باربر, أحلق, صالون رجالي, كوافير رجالي, يحلق, نحلق, قص شعر, قصة شعر, قصات شعر, أقص شعري, يقص شعر, (قص), (أقص), (قصات), تحسينة, حلاق رجالي, حلاق رجال, حلاقة رجالية, صالون حلاقة, حلاقات, باربر شوب, حفافين, أتحلق, نحسن شعري, (تدريج), ديغرادي | barber, barbershop, barbier, herrenfriseur, friseur, frisör, coiffeur, hairdresser, (berber), kapper, haircut, hair cut, haarschnitt, haare schneiden, (coupe), coupe de cheveux, (fade), herrensalon, dégradé
  لحية, لحى, ذقن, دقن, شنب, شوارب | beard, shave, (bart), rasur, rasieren, bart stutzen, bart trimmen, barbe, rasage, sakal
كوافير, كوافيرة, كوافور, كوفير, حلاقة نسائية, حفافة, مصفف شعر, مصففة شعر, صالون نسائي, صالون سيدات, مشغل نسائي, تصفيف شعر, تصفيف, صالون حريمي, كوافيرات, كوافير نسائي, كوافير سيدات, كوافير حريمي | hairdresser, hair salon, hairstylist, friseur, frisör, friseurin, damenfriseur, coiffeur, coiffeuse, coiffure, kuaför, kapper, kapsalon
  صبغة, (صبغ), صبغات, صبغة شعر, ميش, هايلايت, بالياج, أصبغ شعري, يصبغ شعر, تصبغ شعر, سحب لون, أومبريه | hair colour, hair color, hair dye, (highlights), balayage, färben, strähnen, coloration, haarfarbe, mèches
  تسريحة, تسريحات, تساريح, سشوار, سيشوار, استشوار, براشينغ | hairstyle, blow dry, frisur, föhnen, brushing, chignon
  كيراتين, كرياتين, بروتين شعر, فرد شعر, تمليس, ليساج | keratin, straightening, glättung, haare glätten, lissage
  ضفائر, ضفاير, جدائل, (مشاط) | braids, zöpfe, tresses
باروكة, بواريك, اكستنشن, وصلات شعر | wig, (extensions), perücke, perruque
تجميل, صالون تجميل, مركز تجميل, بيوتي, بيوتي سنتر, خبيرة تجميل, صالونات تجميل, معهد تجميل, تجميلي | beauty, beautician, beauty salon, kosmetik, kosmetikstudio, schönheitssalon, beauté, esthétique, esthéticienne, institut de beauté, güzellik, schoonheidssalon, kosmetikerin, beauty parlour
  مكياج, ماكياج, ميك اب, ميكاب, ميكب, مكيجة, ميك أب أرتست, ماكيير, مكياجات | makeup, make up, schminke, schminken, visagistin, maquillage, makyaj, maquilleuse
  أظافر, أظفار, ضوافر, اضافر, مناكير, منيكير, مانيكير, بديكير, باديكير, أكريليك, جل أظافر, نيلز, بدكير, ظفر, ضفر | nail, manicure, pedicure, nägel, nagelstudio, maniküre, pediküre, ongle, manucure, onglerie
  حواجب, (حاجب), مايكروبليدنج, مايكروبليدنغ | eyebrow, brow, microblading, augenbrauen, augenbrauen zupfen, eyebrow shaping, sourcil
  رموش, رمش | lashes, eyelash, wimpern, cils
  إزالة شعر, نزع شعر, واكس, (شمع), (حف), فتلة, (خيط), (حلاوة), (سكر), (عقيدة), (سويت), نتف | hair removal, waxing, threading, sugaring, haarentfernung, fadentechnik, épilation, ağda, wax
  ليزر | laser
  بشرة, تنظيف بشرة, عناية بالبشرة, فيشل, هيدرافيشل, تقشير, ديرمابن, ميزوثيرابي | facial, skincare, skin care, gesichtsbehandlung, hautpflege, soin du visage, peeling, microneedling, hydrafacial
  بوتوكس, بوتكس | botox
  فيلر, نفخ شفايف | filler, hyaluron
حناء, حنة, (حنا), نقش حناء, (نقش), نقاشة, حناية | henna, henné, mehndi, kına
نكافة, نقافة, زيانة, تجهيز عرائس | negafa, neggafa, ziana
حمام مغربي, حمام تركي, حمام بخار, حمام شامي, (سبا), ساونا, حمام بلدي, حمام شعبي, (حمام), تكييس, (ليفة) | hammam, hamam, spa, sauna, gommage
مساج, تدليك, ماساج | massage, masaj
وشم, تاتو | tattoo, tatouage
بيرسينغ, ثقب أذن, تخريم أذن | piercing, ear piercing, ohrloch, ohrlöcher, ohrloch stechen, ohrlöcher stechen
سولاريوم, تسمير | tanning, solarium
سواك, مسواك | miswak, siwak
عطور, عطر, عطورات, برفان, بارفان, برفيوم, (ريحة), روائح, روايح, عطورات شرقية, بارفيوم, برفانات, كولونيا, مخمرية | perfume, fragrance, perfumery, parfum, parfümerie, duft, düfte, parfym, parfumerie
  (لطافة) | lattafa
  أرماف | armaf
  الرصاصي | rasasi
  (عود), دهن العود | oud, oudh
  (مسك) | musk, moschus, musc
  (عنبر) | amber, ambre
بخور, مبخرة, مباخر, لبان ذكر, (معمول), دخون, (لبان), بخورات, عود بخور | bakhoor, bukhoor, bakhour, incense, weihrauch, räucherwerk, encens, frankincense
مستحضرات تجميل, كوزمتك, كوزمتيك, (كريمات) | cosmetics, kosmetika, cosmétique
  كحل, إثمد | kohl, kajal
  (أركان), أرغان, أرجان, زيت أركان | argan, arganöl
  أحمر شفاه, (حمرة), (روج) | lipstick, lippenstift, rouge à lèvres
  شامبو, (بلسم) | shampoo, shampoing
  غاسول, طين مغربي | ghassoul, rhassoul
  صابون | soap, seife, savon, sabun
    صابون غار, صابون حلبي, صابون حلب | aleppo soap, laurel soap, alepposeife, aleppo seife, lorbeerseife, savon d'alep
    صابون بلدي, صابون مغربي, صابون أسود | black soap, schwarze seife, savon noir, savon beldi
  كريم وجه, كريم بشرة | face cream, gesichtscreme, tagescreme, nachtcreme, crème visage, crème pour le visage
  زيت شعر | hair oil, haaröl, huile capillaire, huile pour cheveux
  زيت لحية, زيت ذقن, زيت دقن | beard oil, bartöl, huile à barbe
`;
