export const clothingGroups = `
ملابس, ألبسة, لبس, لباس, ثياب, تياب, أواعي, هدوم, (حوايج), كسوة, أزياء, موضة, (بوتيك), فاشن, (دبش), ملبوسات, خلقان, (قش) | clothing, clothes, fashion, wear, apparel, (boutique), kleidung, bekleidung, klamotten, (mode), vêtement, (habits), prêt à porter, giyim, kleding, kläder
  ملابس محجبات, محجبات, محجبة, لباس شرعي, ملابس شرعية, ملابس محتشمة, ملابس إسلامية | modest fashion, modest wear, islamic clothing, islamische kleidung, tesettür
    حجاب, حجابات, أحجبة, طرحة, (طرح), شيلة, (شيل), إيشارب, اشارب, شال, شالات, فولار, خمار, لفة حجاب, مقرمة, غطاء رأس, (ربطة), (محرمة), (منديل), زيف | hijab, hidschab, hidjab, headscarf, scarf, scarves, shawl, kopftuch, kopftücher, schal, foulard, (voile), khimar, başörtüsü, hoofddoek, slöja
    عباية, عبايات, عباءة, عباءات, عبي, عباة, بالطو | abaya, abaja, abayah
    جلباب, جلابيب, مانطو, إسدال, طقم صلاة | jilbab, jilbeb
    نقاب, برقع | niqab
  جلابية, جلابيات, جلاليب, جلابة, دشداشة, دشاديش, ثوب, أثواب, كندورة, قندورة, كلابية, دراعة, (جبة) | thobe, thawb, jalabiya, galabeya, djellaba, jellaba, dishdasha, kandura, gandoura, qamis
  قفطان, قفاطين, قفاطن, تكشيطة, تكاشط, كراكو, جبادور | kaftan, caftan, takchita, karakou, jabador
  فستان, فساتين, نفنوف, نفانيف, (روبة), فسطان | dress, gown, kleid, kleider, robe, elbise, jurk, klänning
    فستان زفاف, فساتين زفاف, فستان عرس, فساتين أعراس, فستان فرح, فساتين أفراح, فستان عروس, فساتين عرائس, فساتين عرايس, بدلة عروس, بدلات عرائس | wedding dress, bridal gown, brautkleid, brautmode, hochzeitskleid, robe de mariée, gelinlik, trouwjurk
    فستان سهرة, فساتين سهرة, سواريه, فستان خطوبة | evening dress, abendkleid, abendmode, robe de soirée, abiye
  بدلة, (بدل), بدلات, طقم رجالي, (قاط), كوستيم | suit, anzug, anzüge, costume
  قميص, قمصان, بلوزة, بلايز, تيشيرت, كنزة, قمجة | shirt, blouse, hemd, bluse, chemise, pullover
  بنطلون, بنطال, بناطيل, سروال, سراويل, جينز | trousers, pants, jeans, (hose), pantalon
  تنورة, تنانير, جيبة | skirt, jupe
  جوارب, جرابات, شرابات, تقاشير | socks, socken, chaussettes
  ملابس رياضية, ترينج, بدلة رياضة | sportswear, tracksuit, trainingsanzug, survêtement
  ربطة عنق, كرافتة, كرافات | necktie, krawatte, cravate
  حزام, أحزمة, قشاط | belt, gürtel, ceinture
  مقاسات كبيرة, قياسات كبيرة | plus size, übergrößen, grande taille
  جاكيت, جاكيتات, معطف, معاطف, قمصلة, كبوط, (فروة), بشت | jacket, coat, jacke, mantel, veste, manteau, bisht
  شماغ, غترة, كوفية, (حطة), يشماغ, عقال | keffiyeh, kufiya, shemagh, ghutra
  طاقية, طواقي, طربوش, قبعة | (cap), (hat), mütze, chapeau
  ملابس داخلية, لانجري, بيجامة, بيجامات, بجامة | lingerie, underwear, pyjama, unterwäsche, (dessous)
  بوركيني, مايوه, ملابس سباحة | burkini, swimwear, bademode
  إحرام, ملابس إحرام | ihram
أحذية, حذاء, جزمة, جزم, كندرة, قندرة, قنادر, كنادر, صباط, سباط, صبابط, جوتي, (بوط), شوز, كوتشي, سبرديلة, خفافة, مداس, صرماية | shoe, footwear, sneaker, schuh, chaussure, ayakkabı, schoenen, skor
  صندل, صنادل, شحاطة, شبشب, نعال, بلغة, شربيل | sandal, slipper, babouche
حقائب, حقيبة, شنطة, شنط, شناتي, جنطة, (جنط), صاك, جزدان | bag, handbag, tasche, handtasche, sac, çanta
خياط, خياطة, ترزي, (تفصيل), مخيطة, يخيط, أخيط, تخيط, أفصل | tailor, tailoring, seamstress, dressmaker, sewing, schneider, schneiderei, couturier, couturière, couture, tailleur, terzi, kleermaker, skräddare
  تعديل ملابس, تصليح ملابس, تقصير, تضييق, روتوش, (رفا) | alteration, änderungsschneiderei, kürzen, retouche, ourlet
تطريز, مطرز, مطرزات | embroidery, stickerei, broderie, tatreez
أقمشة, قماش, قماشات, منسوجات | fabric, textile, stoff, tissu, kumaş
`;
