export const clothingGroups = `
ملابس, ألبسة, لبس, لباس, ثياب, تياب, أواعي, هدوم, (حوايج), كسوة, أزياء, موضة, (بوتيك), فاشن, (دبش), ملبوسات, خلقان, (قش), ملابس جاهزة, نوفوتيه, هدمة, لبسة | clothing, clothes, fashion, wear, apparel, (boutique), kleidung, bekleidung, klamotten, (mode), vêtement, (habits), prêt à porter, giyim, kleding, kläder, garments, outfit, modehaus, modegeschäft, habillement
  ملابس محجبات, محجبات, محجبة, لباس شرعي, ملابس شرعية, ملابس محتشمة, ملابس إسلامية | modest fashion, modest wear, islamic clothing, islamische kleidung, tesettür
    حجاب, حجابات, أحجبة, طرحة, (طرح), شيلة, (شيل), إيشارب, اشارب, شال, شالات, فولار, خمار, لفة حجاب, مقرمة, غطاء رأس, (ربطة), (محرمة), (منديل), زيف, إيشاربات, شيلات, محارم رأس, طرحات, (ملفع), خمارات, بونيه, توربان | hijab, hidschab, hidjab, headscarf, scarf, scarves, shawl, kopftuch, kopftücher, schal, foulard, (voile), khimar, başörtüsü, hoofddoek, slöja, turban, hijabs
    عباية, عبايات, عباءة, عباءات, عبي, عباة, بالطو, عبيات, عبايا, عبائات | abaya, abaja, abayah
    جلباب, جلابيب, مانطو, إسدال, طقم صلاة | jilbab, jilbeb
    نقاب, برقع | niqab
  جلابية, جلابيات, جلاليب, جلابة, دشداشة, دشاديش, ثوب, أثواب, كندورة, قندورة, كلابية, دراعة, (جبة), دشداشات, كنادير, قنادير, جلابات, دراريع, (قميص صلاة) | thobe, thawb, jalabiya, galabeya, djellaba, jellaba, dishdasha, kandura, gandoura, qamis, kamis, dishdash
  قفطان, قفاطين, قفاطن | kaftan, caftan
    تكشيطة, تكاشط | takchita, takshita
    كراكو | karakou
    جبادور | jabador
  برنوس, سلهام, قشابية | burnous, kachabia
  ملحفة, ملاحف, توب سوداني | melhfa
  فستان, فساتين, نفنوف, نفانيف, (روبة), فسطان | dress, gown, kleid, kleider, robe, elbise, jurk, klänning
    فستان زفاف, فساتين زفاف, فستان عرس, فساتين أعراس, فستان فرح, فساتين أفراح, فستان عروس, فساتين عرائس, فساتين عرايس, بدلة عروس, بدلات عرائس | wedding dress, bridal gown, brautkleid, brautmode, hochzeitskleid, robe de mariée, gelinlik, trouwjurk
    فستان سهرة, فساتين سهرة, سواريه, فستان خطوبة | evening dress, abendkleid, abendmode, robe de soirée, abiye
  بدلة, (بدل), بدلات, طقم رجالي, (قاط), كوستيم | suit, anzug, anzüge, costume
  قميص, قمصان, بلوزة, بلايز, قمجة | shirt, blouse, hemd, bluse, chemise
    تيشيرت, تيشرت, تي شيرت, فانيلة | tshirt, t shirt
  كنزة, كنزات, بلوفر, هودي, تريكو | sweater, pullover, hoodie, jumper
  بنطلون, بنطال, بناطيل, سروال, سراويل, جينز | trousers, pants, jeans, (hose), pantalon
  تنورة, تنانير, جيبة | skirt, jupe
  جوارب, جرابات, شرابات, تقاشير | socks, socken, chaussettes
  ملابس رياضية, ترينج, بدلة رياضة | sportswear, tracksuit, trainingsanzug, survêtement
  ربطة عنق, كرافتة, كرافات | necktie, krawatte, cravate
  حزام, أحزمة, قشاط | belt, gürtel, ceinture
  جاكيت, جاكيتات, معطف, معاطف, قمصلة, كبوط | jacket, coat, jacke, mantel, veste, manteau
  بشت, بشوت, مشلح, (فروة) | bisht
  شماغ, غترة, كوفية, (حطة), يشماغ, عقال | keffiyeh, kufiya, shemagh, ghutra
  طاقية, طواقي, طربوش, قبعة | (cap), (hat), mütze, chapeau
  ملابس داخلية, لانجري, بيجامة, بيجامات, بجامة | lingerie, underwear, pyjama, unterwäsche, (dessous)
  بوركيني, مايوه, ملابس سباحة | burkini, swimwear, bademode
  إحرام, ملابس إحرام | ihram
أحذية, حذاء, جزمة, جزم, كندرة, قندرة, قنادر, كنادر, صباط, سباط, صبابط, جوتي, (بوط), شوز, كوتشي, سبرديلة, خفافة, مداس, صرماية, أحذيه رياضية, جزمات, بوات, أبواط, جواتي, سبابط | shoe, footwear, sneaker, schuh, chaussure, ayakkabı, schoenen, skor, boots, stiefel, baskets
  صندل, صنادل, شحاطة, شبشب, نعال, بلغة, شربيل | sandal, slipper, babouche
حقائب, حقيبة, شنطة, شنط, شناتي, جنطة, (جنط), صاك, جزدان, شنطات, جزادين, جناطي, محفظة | bag, bags, handbag, tasche, handtasche, sac, çanta, wallet, purse, maroquinerie
خياط, خياطة, ترزي, (تفصيل), مخيطة, يخيط, أخيط, تخيط, أفصل, خياطين, ترزية, مشغل خياطة, يفصل, نخيط | tailor, tailoring, seamstress, dressmaker, sewing, schneider, schneiderei, couturier, couturière, couture, tailleur, terzi, kleermaker, skräddare, maßschneider, sur mesure
  تعديل ملابس, تصليح ملابس, تقصير, تضييق, روتوش, (رفا), يقصر, أقصر, تقييف, تبديل سحاب, سحاب, سوستة | alteration, änderungsschneiderei, kürzen, retouche, ourlet, änderung, reißverschluss, zipper, retoucherie
تطريز, مطرز, مطرزات | embroidery, stickerei, broderie, tatreez
أقمشة, قماش, قماشات, منسوجات | fabric, textile, stoff, tissu, kumaş
  حرير | silk, seide, soie
  قطن, قطني | cotton, baumwolle, coton
  صوف | wool, wolle, laine
`;
