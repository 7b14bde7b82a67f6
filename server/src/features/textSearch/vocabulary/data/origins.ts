export const originGroups = `
سوري, سوريا, سورية, سوريين | syrian, syria, syrisch, syrien, syrienne, syrie, suriye, syrisk
  شامي, شوام | levantine
  دمشقي, دمشق | damascus, damascene, damaskus, damas, damaszener
  حلبي, حلب | aleppo, alep, halep
لبناني, لبنان | lebanese, lebanon, libanesisch, libanon, libanais, liban, libanees, libanesisk
  بيروت, بيروتي | beirut, beyrouth
عراقي, عراق | iraqi, iraq, irakisch, irak, irakien, irakienne, irakisk
  بغداد, بغدادي | baghdad, bagdad
  موصل, موصلي, مصلاوي | mosul, mossul, mossoul
مصري, مصر | egyptian, egypt, ägyptisch, ägypten, égyptien, égyptienne, égypte
  قاهرة | cairo, kairo, caire
  إسكندرية, إسكندراني | alexandria, alexandrie
فلسطيني, فلسطين | palestinian, palestine, palästinensisch, palästina, palestinien
  قدس, مقدسي | jerusalem, quds
أردني, أردن | jordanian, jordan, jordanisch, jordanien, jordanie
يمني, يمن, يماني | yemeni, yemen, jemenitisch, jemen, yéménite
  حضرمي, حضرموت | hadramout, hadramaut
مغاربي | maghreb, maghrébin, north african
  مغربي, مغرب, مروكي | moroccan, morocco, marokkanisch, marokko, marocain, maroc, marokkaans
    مراكش, مراكشي | marrakech, marrakesh, marrakesch
    دار البيضاء, كازا, كازابلانكا | casablanca
    طنجة | tangier, tanger
  جزائري, جزائر, دزيري, جزايري | algerian, algeria, algerisch, algérien, algérienne, algérie, alger
    وهران, وهراني | oran
  تونسي, تونس | tunisian, tunisia, tunesisch, tunesien, tunisien, tunisienne, tunisie, tunis
    قرطاج | carthage, karthago
  ليبي, ليبيا | libyan, libya, libysch, libyen
سوداني, سودان | sudanese, sudan, sudanesisch, soudanais
صومالي, صومال | somali, somalia, somalisch
خليجي, خليج | gulf, khaleeji
  سعودي, سعودية | saudi, saoudien
  إماراتي, إمارات | emirati, emirates
  كويتي, كويت | kuwaiti, kuwait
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
إريتري, إثيوبي | eritrean, ethiopian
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
