export const homeServicesGroups = `
خدمات منزلية, صيانة منزلية, صنايعي, صنايعية, (حرفي), (أسطى), بريكولاج | home services, handyman, handwerker, hausmeister, bricolage, bricoleur, klusjesman, hantverkare
سباك, سباكة, (سمكري), مواسرجي, مواسيرجي, بلومبي, بلومبيي, سنكري, (صحية), تمديدات صحية, أدوات صحية, تأسيسات صحية, بوريجي, فني صحي, معلم صحية, سباكين, بلومبيه, سمكرجي, أعمال صحية | plumber, plumbing, klempner, installateur, sanitär, plombier, plomberie, tesisatçı, loodgieter, rörmokare, sanitaire
  تسريب, تسرب, تسريبات, تهريب مي, يسرب, تسرب مياه, بتسرب, بتنقط, تنقط, بتخر, خرير | leak, rohrbruch, wasserschaden, fuite, leaking, undicht
  مجاري, تسليك, بالوعة, بلاعة, صرف صحي, انسداد, مسدود, مسدودة, مسطوم, بواليع, بلاليع, قادوس | drain, abfluss, rohrreinigung, verstopfung, débouchage, blocked, clogged, verstopft
  حنفية, حنفيات, صنبور, مواسير, ماسورة, أنابيب, بواري, روبيني, خلاط مياه, (مغسلة), (مجلى), (حوض), (بزبوز) | (tap), faucet, (pipe), wasserhahn, rohr, robinet, sink, waschbecken, évier
تدفئة, شوفاج, سخان, سخانات, بويلر, قازان, كيزر, دفاية | heating, boiler, heater, heizung, chauffage, chaudière, chauffagiste
كهربائي, كهربجي, كهربا, كهرباء, (كهربائية), كهربايي, تريسيان, تمديدات كهربائية, كهربائي منازل, فني كهرباء, معلم كهرباء, كهربائيين, كهربجية, فني كهربائي, إلكتريسيان, أسلاك | electrician, electrical, (electric), elektriker, elektro, elektroinstallation, électricien, électricité, elektrikçi, elektricien, wiring
  إنارة, إضاءة, ثريات, (نجف), لمبات, أفياش | lighting, socket, beleuchtung, steckdose, éclairage
دهان, دهانات, دهين, صباغ, صباغة, (صبغ), (نقاش), بويا, بوية, بويجي, طلاء, طراش, بانتير, يدهن, أدهن, يصبغ, دهان منازل, دهان بيوت, معلم دهان, دهانين, نقاشين, صباغين, ندهن, أصباغ, صبيغة | painter, painting, paint, decorator, maler, malerarbeiten, streichen, peintre, peinture, boyacı, schilder, målare, malermeister, anstrich
  ورق جدران, ورق حائط | wallpaper, tapete, tapezieren, papier peint
نجار, نجارة, منجرة, نجارين, أعمال خشبية | carpenter, carpentry, joiner, tischler, schreiner, tischlerei, menuisier, menuiserie, marangoz, timmerman, snickare, woodwork, schreinerei
تركيب أثاث, تجميع أثاث, تركيب عفش | furniture assembly, möbelmontage, montage de meubles
حداد, حدادة, لحام حديد, تلحيم, سودور | blacksmith, welder, welding, schlosser, metallbau, soudeur, ferronnier
أقفال, (قفل), مفاتيح, (مفتاح), كوالين, سوارت, فتح أبواب, نسخ مفاتيح, مفاتيحجي, كالون, ساروت | locksmith, lock, (keys), schlüsseldienst, schlüssel, serrurier, çilingir, key cutting, serrure, serrurerie, clés
بلاط, مبلط, بليط, تبليط, (سيراميك), كاشي, زليج, زلايجي, (رخام) | tiler, tile, tiling, fliesen, fliesenleger, carreleur, carrelage
أرضيات, باركيه, لامينات, لمينيت | flooring, laminate, parquet, laminat, parkett, bodenleger
جبس, جبصين, جبسين, جبس بورد, جباص, محارة, لياسة, قصارة, تلييس | plasterer, drywall, trockenbau, verputzen, plâtrier, placo
ترميم, تشطيب, تشطيبات, مقاول, مقاولات, (بناء), تجديد منازل, تجديد شقق, تعمير, مقاولين, ترميمات, يرمم, أرمم, معمرجي, بناي, (ماصو) | renovation, builder, contractor, construction, renovierung, sanierung, (bau), maçon, travaux, tadilat, bauunternehmen, maurer, maçonnerie
ديكور, ديكورات, تصميم داخلي | decor, interior design, innenausbau, décoration
طاقة شمسية, ألواح شمسية | solar, photovoltaik
نقل أثاث, نقل عفش, نقليات, ترحيل, (رحيل), (انتقال), (نقل), أنقل, عتال, حمالين, شيالين, ديميناجمون, ينقل, ينقل عفش, ينقل أثاث, أنقل عفش, أنقل أثاث, ترحيل أثاث, ترحيل عفش, نقل بيوت, نقل منازل, نقل أغراض, نقل موبيليا, نقل أثاثي, عتالة, عتالين, ننقل, (نقال), أومتسوغ | moving, mover, removal, man and van, umzug, umzüge, möbeltransport, (transport), déménagement, déménageur, nakliyat, verhuizing, flytt, flyttfirma, umzugsfirma, umzugsunternehmen, umzugshelfer
  تفريغ شقق, إخلاء, كراكيب | clearance, entrümpelung, débarras
(تنظيف), نظافة, تنضيف, نضافة, تنظيفات, تعزيل, شغالة, عاملة نظافة, ميناج, ينظف, تنظيف منازل, تنظيف بيوت, تنظيف شقق, ينضف, تنظف, تنضف, أنظف, أنضف, تنضيف بيوت, تنضيف شقق, عاملة منزل, خدامة | cleaning, cleaner, maid, reinigung, putzfrau, putzen, gebäudereinigung, nettoyage, ménage, temizlik, schoonmaak, städning, housekeeping, haushaltshilfe, reinigungsfirma, femme de ménage
تكييف, مكيف, مكيفات, (تبريد), سبلت, كونديشن, كليماتيزور, كليم, تكييفات, سبليت, كنديشن, مبردة | air conditioning, air conditioner, hvac, klimaanlage, klima, climatisation, clim, aircon, climatiseur, (ac)
حدائق, (حديقة), بستاني, جنايني, (جنينة), بستنة, جردينة, جنيناتي, حدائقي, قص عشب, تقليم, فلاح حدائق | gardener, gardening, (garden), gärtner, (garten), jardinier, jardinage, landscaping, gartenpflege, gartenbau, paysagiste
مكافحة حشرات, حشرات, صراصير, (بق), فئران, مبيدات, رش مبيدات, قوارض, بق الفراش, نمل, فيران | pest control, kammerjäger, schädlingsbekämpfung, dératisation, exterminator, bed bugs, désinsectisation
نوافذ, شبابيك, (شباك), ألمنيوم, ألوميتال, (زجاج), قزاز, أباجورات | (window), glazier, fenster, glaser, rollladen, fenêtre, vitrier
(أبواب), بيبان | doors, türen, portes
مطابخ, (مطبخ), كوزينة | (kitchen), (küche), einbauküche, (cuisine), cuisiniste
حمامات, (حمام), تواليت, مرحاض | bathroom, toilet, badezimmer, (bad), salle de bain
أسطح, قرميد, (عزل) | roofer, roofing, insulation, dachdecker, couvreur
تنجيد, منجد, طابسي | upholstery, polsterei, tapissier
`;
