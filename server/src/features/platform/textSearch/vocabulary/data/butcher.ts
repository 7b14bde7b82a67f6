export const butcherGroups = `
ملحمة, ملاحم, لحام, قصاب, قصابة, قصابية, كصاب, جزار, جزارة, مجزرة, مجازر, كزار, بوشري, (لحم), (لحمة), (لحوم), لحامين, قصابين, جزارين, مجزر, مسلخ, قصابخانة, ملحمات | butcher, butchery, meat shop, meat market, metzger, metzgerei, fleischerei, fleischer, schlachter, schlachterei, boucherie, boucher, gazzar, jazzar, kasap, slager, slagerij, slaktare, köttbutik, carnicería, macelleria, (meat), (fleisch), (viande), abattoir, fleischwaren
  لحم, لحمة, لحوم, لحمات | meat, fleisch, viande, vlees, kött
    غنم, خروف, خرفان, خواريف, ضاني, ضأن, ضان, غنمي, علوش, طلي, كبش, نعيمي, لحم غنم, لحم خروف, لحم ضاني, لحمة ضاني, حولي, حوالا, (حمل), غنمية, ليه خروف, أغنام, طليان | lamb, mutton, sheep, lamm, lammfleisch, hammel, agneau, mouton, kuzu, lamsvlees, lammkött, schaf, hammelfleisch
    عجل, بقر, بقري, بتلو, كندوز, (بكري), عجالي, لحم عجل, لحم بقر, لحم بقري, عجول, بقرة, لحم هوش, جاموسي, بيف | beef, veal, rind, rindfleisch, kalb, kalbfleisch, boeuf, veau, rundvlees, nötkött, dana eti
    ماعز, معز, (جدي), تيس, عنز | goat, ziege, chèvre
    حاشي, لحم جمل, لحم إبل, قعود | camel meat, kamelfleisch
    مفروم, مفرومة, لحم مفروم, لحمة مفرومة, لحمة ناعمة, مثروم, (قيمة), كفتة | mince, minced meat, ground beef, hackfleisch, (hack), gehacktes, viande hachée, kıyma, gehakt, köttfärs
    (ريش), كستليتة, ضلوع, كوتليت | chops, ribs, kotelett, rippchen, côtelette, pirzola
    ستيك, شرحات, بفتيك, انتركوت, ستيكات, فيليه, فيلية, (هبرة) | steak, entrecôte, fillet, filet
    موزات, موزة غنم, فخذة, فخدة, (كتف), (موزة), (رقبة), (زند) | shank, haxe, keule, gigot, lammkeule, épaule
    عكاوي بقر, ذيل بقر | oxtail, ochsenschwanz
    لية, شحم, شحمة | tail fat, suet
  دجاج, دجاجة, فروج, فراريج, فراخ, فرخة, جاج, دياي, دواجن, فرارجي, تشيكن, تشكن, شيكن, دجاجات, فراريج بلدي, دجاج بلدي, جداد | chicken, poultry, hähnchen, huhn, hühnchen, hühner, geflügel, poulet, volaille, tavuk, kip, kyckling, brathähnchen
    جوانح, أجنحة, (دبابيس) | wings, flügel
    اسكالوب, سكالوب, بانيه | escalope, schnitzel
    صدر دجاج, صدور دجاج, صدور فراخ, سفاين | chicken breast, hähnchenbrust, blanc de poulet
    أفخاذ دجاج, فخاد دجاج, وراك, أوراك, (دبابيس) | chicken thighs, drumsticks, hähnchenschenkel, cuisses de poulet
  ديك رومي, (حبش), داند, علي شيش | pute, truthahn, dinde
  بط | duck, ente, canard
  خنزير, لحم خنزير, لحمة خنزير, لحوم خنزير, دهن خنزير, حلوف | pork, pork meat, bacon, lard, schwein, schweinefleisch, porc, viande de porc, cochon
  أرانب, أرنب | rabbit, kaninchen, lapin
  (سمان), (فري) | quail, wachtel, caille
  (حمام), زغاليل | pigeon, squab
  كبدة, كبد, (سودة), (قصبة), معلاق, معلاك | liver, leber, (foie), ciğer
  كلاوي, كلى غنم | kidneys, nieren, rognons
  (لسان), (لسانات), (لسن) | tongue, zunge, (langue)
  (قلب), (قلوب) | (hearts), (herzen), (coeurs)
  قوانص, كوانص | gizzards, mägen, gésiers
  (مخ), نخاعات | (brains), hirn, cervelle
  كرشة, كروش, (دوارة), فشة, (عفشة), (سقط), لحمة راس, مصارين, بوزلوف, نخاعات, (لسانات), طحال, فوارغ, (مخ) | tripe, offal, innereien, abats
  سجق, نقانق, مقانق, صوصيص, سوسيس, صوصج, سوسيج, سجوق, صاصيج, (هوت دوج), (هوت دوغ) | sausage, wurst, würstchen, würste, saucisse, sucuk, sujuk, soujouk, (worst), korv, (hot dog), (hotdog)
    مرقاز, مركاز, مرغاز | merguez
  بسطرمة, بسطرما, باسطرمة | basturma, pastirma, pastrami
  مرتديلا, لانشون, (كاشير), لحوم باردة | mortadella, cold cuts, aufschnitt, charcuterie
  قديد, خليع | khlii
  قاورما, قورمة | kavurma, awarma
  ذبيحة, ذبائح, ذبايح, دبيحة, أضحية, أضاحي, (ضحية), عقيقة, خروف العيد, قربان, اضحيات, دبايح, ضحايا العيد, حولي العيد, كبش العيد | qurbani, udhiya, aqiqah, kurban, opferfest, opfertier
مسمكة, سماك, حوات, مسامك, سماكة, حواتة | fishmonger, fischladen, fischgeschäft, poissonnerie, balıkçı, fischhändler, poissonnier
  سمك, أسماك, سمج, حوت, مأكولات بحرية, ثمار البحر, فواكه البحر, سي فود, سمكة, فيش, سيفود, سمكات | fish, seafood, fisch, meeresfrüchte, poisson, fruits de mer, balık, fisk
    جمبري, روبيان, ربيان, قريدس, قمرون, كروفيت | shrimp, prawn, garnele, crevette
    سردين | sardine
    تونة, تونا | tuna, thunfisch, thon
    سلمون | salmon, lachs, saumon
    بلطي | tilapia
    دنيس | sea bream, dorade
    حبار, كاليماري, كلمار, سبيط | squid, calamari, calamar, tintenfisch
    قاروص, قاروس | sea bass, wolfsbarsch
    هامور | grouper, hamour
    (بوري) | mullet
    شبوط, كارب | carp, karpfen
    كابوريا, سلطعون, قبقب | crab, krabbe, crabe
`;
