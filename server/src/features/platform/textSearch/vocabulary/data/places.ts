/** Cities and districts. Any other word of an address is found by its spelling or its sound. */
export const placeGroups = `
برلين | berlin
  نويكولن, نيوكولن, نويكلن, نوي كولن | neukölln
  كرويتسبرغ, كرويزبرغ, كرويتزبرغ, كروزبرج | kreuzberg
  فيدينغ, فيدنغ, ويدينغ, فيدينج, ودينغ | berlin wedding, wedding
  موابيت, مؤابيت | moabit
  شارلوتنبورغ, شارلوتنبورج | charlottenburg
  شبانداو, سبانداو | spandau
  شونبرغ, شونيبرغ | schöneberg
  تمبلهوف | tempelhof
  زونن اليه, زونن آلي, زوننالي, زونين اليه, سونن اليه, شارع العرب, شارع الشمس | sonnenallee, sonnen allee
هامبورغ, هامبورج, همبورغ, هامبورك | hamburg, hambourg
  ألتونا | altona
  هاربورغ, هاربورج | harburg
ميونخ, ميونيخ, مونشن, منشن | münchen, munich
كولن, كولونيا, كولون | köln, cologne
فرانكفورت, فرنكفورت | frankfurt, francfort
شتوتغارت, شتوتجارت, ستوتغارت | stuttgart
دوسلدورف, دسلدورف | düsseldorf
دورتموند | dortmund
إيسن, إسن | essen ruhr, essen
لايبزيغ, لايبزغ, لايبتسيغ, لايبزيج | leipzig
بريمن | bremen, brême
دريسدن, درسدن | dresden, dresde
هانوفر | hannover, hanover, hanovre
نورنبرغ, نورمبرغ, نورنبيرغ | nürnberg, nuremberg
دويسبورغ, ديسبورغ | duisburg
بوخوم | bochum
فوبرتال | wuppertal
بيليفيلد | bielefeld
بون | bonn
مانهايم | mannheim
كارلسروه | karlsruhe
فيسبادن | wiesbaden
ماينز, ماينتس | mainz, mayence
آخن | aachen
كاسل | kassel
غيلزنكيرشن | gelsenkirchen
ساربروكن, زاربروكن | saarbrücken, sarrebruck
أوفنباخ | offenbach
فيينا, ڤيينا | wien, vienna, vienne
غراتس, غراز | graz
سالزبورغ | salzburg, salzbourg
زيورخ, زيوريخ | zürich
جنيف | genève, geneva, genf
باريس, باريز | paris
  باربيس, بارباس, بربيس | barbès
  بلفيل, بيلفيل | belleville
سان دوني, سان دني, سانت دينيس, سان دونيس | saint denis, st denis
أوبرفيلييه, أوبيرفيليي | aubervilliers
أرجنتوي | argenteuil
مونتروي | montreuil
نانتير | nanterre
مرسيليا, مارسيليا, مارساي, مرساي | marseille, marseilles
  نواي | noailles
ليون | lyon
  غيوتيير | guillotière
فيلوربان | villeurbanne
تولوز | toulouse
نانت | nantes
ستراسبورغ, ستراسبورج | strasbourg, straßburg
مونبلييه, مونبيليه | montpellier
بوردو | bordeaux
مدينة ليل | lille
روبيه, روبي | roubaix
غرونوبل | grenoble
بروكسل, بروكسيل | bruxelles, brussels, brüssel, brussel
  مولنبيك, مولانبيك | molenbeek
  سكاربيك | schaerbeek
  أندرلخت | anderlecht
أنتويرب, أنفرس | antwerpen, antwerp, anvers
لييج | liège, lüttich
أمستردام | amsterdam
روتردام | rotterdam
لاهاي, دنهاخ | den haag, the hague, la haye
أوتريخت | utrecht
لندن | london, londres
  إدجوير, إدجور, اجور رود | edgware
مانشستر | manchester
برمنغهام, برمنجهام | birmingham
ليفربول | liverpool
ستوكهولم, استوكهولم | stockholm
مالمو | malmö
يوتبوري, غوتنبرغ, يوتيبوري | göteborg, gothenburg
كوبنهاغن, كوبنهاجن | københavn, copenhagen, kopenhagen, copenhague
أوسلو | oslo
هلسنكي | helsinki
مدريد | madrid
برشلونة | barcelona, barcelone
ميلانو | milano, milan, mailand
روما | roma, rome, rom
أثينا | athens, athen, athènes
إسطنبول, إستانبول, استنبول, اسطمبول | istanbul
  الفاتح | fatih
غازي عنتاب | gaziantep
مونتريال | montréal
تورونتو, تورنتو | toronto
نيويورك | new york
ديربورن | dearborn
شيكاغو | chicago
سيدني | sydney
ملبورن | melbourne
`;

/** Kinds of street and area that stand before a name. Addresses abbreviate or omit them. */
export const leadingStreetWords = `
  شارع, بشارع, جادة, ساحة, بساحة, بحي, منطقة, بمنطقة, بولفار, rue, boulevard, bd, blvd, avenue, av, quai, bezirk, stadtteil, plz`;

/** The kinds that tell apart German streets of one name: Karl-Marx-Straße and Karl-Marx-Allee. */
export const streetKinds = 'straße, str, platz, allee, damm, weg, chaussee, gasse, promenade';

/** Kinds of street and area that follow a name. */
export const trailingStreetWords = `
  شتراسه, شتراسي, شتراسا, ستراسه, بلاتز, بلاتس, ${streetKinds}, street, square, road, rd, ave, arrondissement`;
