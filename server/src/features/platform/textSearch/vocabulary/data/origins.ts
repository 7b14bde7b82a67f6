export const arabOriginGroups = `
سوري, سوريا, سورية, سوريين | syrian, syria, syrisch, syrien, syrienne, syrie, suriye, syrisk
  شامي, شوام | levantine
  دمشقي, دمشق | damascus, damascene, damaskus, damas, damaszener
  حلبي, حلب | aleppo, alep, halep
  حمصي | homs, homsi
  حماة, حموي | hama, hamwi
  لاذقية, لاذقاني | latakia, lattaquié
لبناني, لبنان | lebanese, lebanon, libanesisch, libanon, libanais, liban, libanees, libanesisk, libanaise
  بيروت, بيروتي | beirut, beyrouth
عراقي, عراق | iraqi, iraq, irakisch, irak, irakien, irakienne, irakisk
  بغداد, بغدادي | baghdad, bagdad
  موصل, موصلي, مصلاوي | mosul, mossul, mossoul
  بصرة, بصراوي | basra, bassora
  نجف, نجفي | najaf
مصري, مصر | egyptian, egypt, ägyptisch, ägypten, égyptien, égyptienne, égypte
  قاهرة | cairo, kairo, caire
  إسكندرية, إسكندراني | alexandria, alexandrie
  صعيدي, صعيد | upper egypt
فلسطيني, فلسطين | palestinian, palestine, palästinensisch, palästina, palestinien
  قدس, مقدسي | jerusalem, quds
  غزة, غزاوي | gaza
  نابلس | nablus, naplouse
  يافا | jaffa
أردني, أردن | jordanian, jordan, jordanisch, jordanien, jordanie
يمني, يمن, يماني | yemeni, yemen, jemenitisch, jemen, yéménite
  حضرمي, حضرموت | hadramout, hadramaut
  صنعاء, صنعاني | sanaa
  عدن, عدني | aden
مغاربي | maghreb, maghrébin, north african
  مغربي, مغرب, مروكي | moroccan, morocco, marokkanisch, marokko, marocain, maroc, marokkaans, marocaine
    مراكش, مراكشي | marrakech, marrakesh, marrakesch
    دار البيضاء, كازا, كازابلانكا | casablanca
    طنجة | tangier, tanger
    فاس, فاسي | fez, fès
    مكناس | meknes
    أكادير, أغادير | agadir
    تطوان | tetouan
  جزائري, جزائر, دزيري, جزايري | algerian, algeria, algerisch, algérien, algérienne, algérie, alger
    وهران, وهراني | oran
    تلمسان, تلمساني | tlemcen
    قسنطينة | constantine
    قبايلي | kabyle
  تونسي, تونس | tunisian, tunisia, tunesisch, tunesien, tunisien, tunisienne, tunisie, tunis
    قرطاج | carthage, karthago
    صفاقس, صفاقسي | sfax
    قيروان | kairouan
    جربة | djerba
  ليبي, ليبيا | libyan, libya, libysch, libyen
    بنغازي | benghazi
سوداني, سودان | sudanese, sudan, sudanesisch, soudanais
  خرطوم | khartoum, khartum
خليجي, خليج | gulf, khaleeji
  سعودي, سعودية | saudi, saoudien
    حجازي, حجاز | hijazi, hejaz
    نجدي, نجد | najdi, najd
  إماراتي, إمارات | emirati, emirates
  كويتي, كويت | kuwaiti, kuwait
  بحريني, بحرين | bahraini, bahrain
  عماني | omani, oman
  قطري | qatari, qatar
موريتاني, موريتانيا | mauritanian, mauritanie
مكة | mecca, makkah, mekka, mecque
أندلس, أندلسي | andalus, andalusia, andalous, andalousie
نيل | nile, nil
فرات | euphrates, euphrat, euphrate, furat
دجلة | tigris, tigre, dijla
بابل | babylon, babylone, babel
تدمر | palmyra, palmyre
بتراء, بترا | petra
طرابلس | tripoli
`;

export const otherOriginGroups = `
صومالي, صومال | somali, somalia, somalisch
تركي, تركيا | turkish, turkey, türkisch, türkei, turc, turque, turquie
كردي, كردستان | kurdish, kurdisch, kurde
إيراني, إيران, فارسي | iranian, persian, persisch, iranien
أفغاني | afghan, afghanisch
هندي | indian, indisch, indien
باكستاني | pakistani, pakistanisch
صيني | chinese, chinesisch, chinois
ياباني | japanese, japanisch, japonais
تايلندي | thai
إيطالي | italian, italienisch, italien
مكسيكي | mexican, mexikanisch, mexicain
يوناني | greek, griechisch, grec
أفريقي | african, afrikanisch, africain
آسيوي | asian, asiatisch, asiatique
فيتنامي | vietnamese, vietnamesisch, vietnamien
كوري | korean, koreanisch, coréen
أمريكي, أميركي, أمريكان | american, amerikanisch, américain
إريتري | eritrean
إثيوبي, حبشي | ethiopian, äthiopisch, éthiopien
`;
