export const butcherGroups = `
ملحمة, ملاحم, لحام, قصاب, قصابة, قصابية, كصاب, جزار, جزارة, مجزرة, مجازر, كزار, بوشري, (لحم), (لحمة), (لحوم) | butcher, butchery, meat shop, meat market, metzger, metzgerei, fleischerei, fleischer, schlachter, schlachterei, boucherie, boucher, kasap, slager, slagerij, slaktare, köttbutik, carnicería, macelleria, (meat), (fleisch), (viande)
  لحم, لحمة, لحوم, لحمات | meat, fleisch, viande, vlees, kött
    غنم, خروف, خرفان, خواريف, ضاني, ضأن, ضان, غنمي, علوش, طلي, كبش, نعيمي, لحم غنم, لحم خروف, لحم ضاني, لحمة ضاني | lamb, mutton, sheep, lamm, lammfleisch, hammel, agneau, mouton, kuzu, lamsvlees, lammkött
    عجل, بقر, بقري, بتلو, كندوز, (بكري), عجالي, لحم عجل, لحم بقر, لحم بقري | beef, veal, rind, rindfleisch, kalb, kalbfleisch, boeuf, veau, rundvlees, nötkött
    ماعز, معز, (جدي), تيس, عنز | goat, ziege, chèvre
    حاشي, لحم جمل, لحم إبل, قعود | camel meat, kamelfleisch
    مفروم, مفرومة, لحم مفروم, لحمة مفرومة, لحمة ناعمة, مثروم, (قيمة), كفتة | mince, minced meat, ground beef, hackfleisch, (hack), gehacktes, viande hachée, kıyma, gehakt, köttfärs
    (ريش), كستليتة, ضلوع, كوتليت | chops, ribs, kotelett, rippchen, côtelette, pirzola
    ستيك, شرحات, بفتيك, انتركوت | steak, entrecôte
    موزات, موزة غنم, فخذة, فخدة, (كتف) | shank, haxe, keule, gigot
  دجاج, دجاجة, فروج, فراريج, فراخ, فرخة, جاج, دياي, دواجن, فرارجي | chicken, poultry, hähnchen, huhn, hühnchen, hühner, geflügel, poulet, volaille, tavuk, kip, kyckling
    جوانح, أجنحة, (دبابيس) | wings, flügel
    اسكالوب, سكالوب, بانيه | escalope, schnitzel
  ديك رومي, (حبش), داند, علي شيش | pute, truthahn, dinde
  بط | duck, ente, canard
  خنزير | pork, bacon, schwein, schweinefleisch, porc
  أرانب, أرنب | rabbit, kaninchen, lapin
  (سمان), (فري) | quail, wachtel, caille
  كبدة, كبد, (سودة), (قصبة), معلاق, كلاوي | liver, leber, (foie), ciğer
  كرشة, كروش, (دوارة), فشة, (عفشة), (سقط), لحمة راس | tripe, offal, innereien, abats
  سجق, نقانق, مقانق, صوصيص, سوسيس, صوصج | sausage, wurst, würstchen, würste, saucisse, sucuk, sujuk, soujouk, (worst), korv
    مرقاز, مركاز, مرغاز | merguez
  بسطرمة, بسطرما, باسطرمة | basturma, pastirma, pastrami
  مرتديلا, لانشون, (كاشير), لحوم باردة | mortadella, cold cuts, aufschnitt, charcuterie
  قديد, خليع, قاورما | khlii, kavurma
  ذبيحة, ذبائح, ذبايح, دبيحة, أضحية, أضاحي, (ضحية), عقيقة, خروف العيد, قربان | qurbani, udhiya, aqiqah, kurban, opferfest, opfertier
مسمكة, سماك, حوات | fishmonger, fischladen, fischgeschäft, poissonnerie, balıkçı
  سمك, أسماك, سمج, حوت, مأكولات بحرية, ثمار البحر, فواكه البحر, سي فود, سمكة | fish, seafood, fisch, meeresfrüchte, poisson, fruits de mer, balık, fisk
    جمبري, روبيان, ربيان, قريدس, قمرون, كروفيت | shrimp, prawn, garnele, crevette
    سردين | sardine
    تونة, تونا | tuna, thunfisch, thon
    سلمون | salmon, lachs, saumon
    بلطي | tilapia
    دنيس | sea bream, dorade
`;
