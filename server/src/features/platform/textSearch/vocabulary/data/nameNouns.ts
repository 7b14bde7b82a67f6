/** Nouns that a store's name translates, one meaning a line. The first Latin word names the meaning. */
export const nameNouns = `
قصر, قصور, بالاس | palace, palast, palais
قلعة | castle, citadel, burg, zitadelle, château, citadelle
باب, بوابة | gate, tor, porte
دار, ديار, بيت, منزل, منازل, هوم, هاوس | house, home, haus, maison
ملك, ملوك, كينج, كينغ, كنج | king, könig, roi
ملكة, كوين | queen, königin, reine
أمير, برنس | prince, prinz
أميرة | princess, prinzessin, princesse
نجمة, نجم, نجوم, ستار | star, stern, étoile
قمر | moon, mond, lune
شمس | sun, sonne, soleil
هلال | crescent, halbmond
وردة, ورد, روز | rose
ياسمين | jasmine, jasmin
أرزة, أرز | cedar, zeder, cèdre
نخلة, نخيل | palm, palme, palmier
واحة | oasis, oase
صحراء | desert, wüste
بحر | sea, meer, mer
جبل, جبال | mountain, montagne
لؤلؤة, لؤلؤ, درة, دانة | pearl, perle
جوهرة | jewel, juwel, joyau
تاج | crown, krone, couronne
ليالي, ليل, ليلة | night, nuit, nächte, nuits
جنة, فردوس | paradise, paradies, paradis
ضيعة, قرية | village, dorf
مدينة, سيتي | city, stadt, ville
ركن, زاوية, كورنر | corner, ecke, coin
خيمة | tent, zelt, tente
أهرام, أهرامات, هرم | pyramid, pyramide
إخوة, إخوان, أخوين, إخوانه | brothers, bros, brüder, frères
أصدقاء, أصحاب | friends, freunde, amis
عائلة, عيلة, فاميلي | family, familie, famille
مذاق, طعم, نكهة | taste, flavour, flavor, geschmack, saveur, goût
وادي | valley, tal, vallée
نهر | river, fluss
حديقة, حدائق, بستان, جنينة, جاردن, غاردن | garden, garten, jardin, park, parc
برج, أبراج | tower, turm, tour
متحف, متاحف | museum, musée
كاتدرائية | cathedral, dom, kathedrale, cathédrale
جسر | bridge, brücke, pont
جزيرة | island, insel
عالم, دنيا | world, welt, monde
أرض, لاند | land, terre
شارع | street, straße
صقر | falcon, falke
نسر | eagle, adler
أسد | lion, löwe
غزال | gazelle
فراشة | butterfly, papillon
ربيع | spring, frühling, printemps
سلام | peace, frieden, paix
أمل | hope, hoffnung, espoir
حياة | life
مستقبل | future, zukunft, avenir
نخبة, صفوة | elite
أبناء, أولاد, أولاده | sons, söhne, fils
اتصالات, تيليكوم, تليكوم | telecom
مركز, سنتر | center, centre, zentrum
مجمع, مول | complex, mall
مجموعة, جروب | group, gruppe, groupe
مؤسسة | establishment, est, corporation
شركة | company, co
متجر, محل, محلات, مخازن, معرض, ستور, شوب | store, shop, showroom, gallery
سوق, أسواق, بازار | market, souk, souq, bazaar
تعاونية, تعاونيات | cooperative, coop
اتحاد | union
بلد, بلدة, ديرة | town, downtown
ريف, ريفي | countryside, country, rural
حارة, حي | neighborhood, neighbourhood, quartier
ساحة, ميدان | square, platz
طريق, درب | road, way, route
محطة | station
ميناء, مرسى | port, harbour, harbor, marina, hafen
شاطئ, ساحل | beach, coast, strand, plage
محيط | ocean
بحيرة | lake, lac
موجة, أمواج | wave, welle
نبع, ينبوع, ينابيع, نافورة | fountain, source, quelle, fontaine
شلال | waterfall, cascade
تل, تلة, تلال, ربوة, روابي | hill, colline
قمة | summit, peak, top
غابة | forest, wald, forêt
حقل, حقول | field, champ
مرعى, مراعي, مروج | meadow, pasture
مزرعة, مزارع | farm, ferme
شجرة | tree, baum, arbre
ورقة, أوراق | leaf, leaves
غصن, أغصان | branch
زهرة | flower, blossom, blume, fleur
خزامى | lavender, lavande
سنبلة, سنابل, قمح | wheat, épi, blé
زيتونة | olive, olivier
رمانة | pomegranate
ليمونة | lemon, citron
تفاحة | apple, apfel, pomme
توت | berry, berries
حبة, حبوب | bean, grain
حطب, خشب | wood, wooden, firewood, holz, bois
حجر, صخرة | stone, rock, stein, pierre
نار, لهب, شعلة | fire, flame, feuer, feu
جمر, جمرة | ember
ثلج | snow, ice
سماء, سما | sky, himmel, ciel
سحاب, سحابة, غيمة | cloud, wolke, nuage
مطر | rain, pluie
نسيم, نسمة | breeze, brise
نور, أنوار, ضوء, أضواء | light, licht, lumière
فجر | dawn, aube
شروق | sunrise
غروب | sunset
صباح | morning, morgen, matin
أفق, آفاق | horizon
كوكب | planet, planète
منارة | lighthouse, phare
قبة | dome
كوخ | hut, cottage, cabin
طاحونة, مطحنة, مطاحن | mill, mühle, moulin
ملتقى | forum, meeting
واجهة | front
شرفة, تراس | terrace, balcony, terrasse
مائدة, سفرة, طاولة | table, tisch
طبق, صحن | dish, plate, teller, assiette
ملعقة | spoon, löffel
شوكة | fork, gabel, fourchette
كوب, فنجان | cup, tasse
إبريق, قدر | pot, teapot
سلة | basket, korb, panier
صندوق, علبة | box
لقمة, قضمة | bite
رشفة | sip
قطرة | drop
جرعة | dose
لمسة, لمسات | touch
نقطة, نقاط | point, dot
خطوة, خطوات | step
وقت, زمن, زمان | time, zeit, temps
لحظة, لحظات | moment
يوم, أيام, يومي | day, daily, tag, jour
موسم, مواسم, فصول | season, saison
سر, أسرار | secret
حكاية, حكايات, قصة | story, tale, histoire
ذكريات, ذكرى | memories, memory
حلم, أحلام | dream, traum, rêve
فكرة, أفكار | idea
فن, فنون | art, kunst
لون, ألوان | color, colour, couleur
مزاج | mood
حب, محبة | love, liebe, amour
قلب | heart, herz, coeur
روح | soul, spirit
ابتسامة, بسمة | smile, sourire
راحة | comfort, confort
عناية, رعاية | care, soin
شفاء | cure, healing
أمان | safety, safe
ثقة | trust, confiance
نجاح | success, erfolg, succès
نصر | victory, victoire
حرية | freedom, liberty, liberté
بركة, نعمة | blessing
تراث | heritage
جودة | quality, qualité
رائد, رواد | pioneer, leader
خبير, خبراء | expert
تقنية, تكنولوجيا | technology, tech
حلول | solutions
أنظمة, نظم | systems
قوة, طاقة | power, energy
ماسة, ماسي, ألماسة | diamond, diamant
زمرد, زمردة | emerald, émeraude
ياقوت | ruby
مرجان | coral, corail
ضيف, ضيوف, نزيل, ضيافة | guest, hospitality
جار, جيران | neighbor, neighbour, voisin
شيف, طاهي, طباخ | chef, cook
صياد | fisherman, hunter, pêcheur
فلاح | farmer
راعي | shepherd
فارس, فرسان | knight, chevalier
قبطان, كابتن | captain
عمدة, مختار | mayor
زعيم | boss
إمبراطور, إمبراطوري | emperor, imperial
فرعون, فراعنة | pharaoh, pharaon
أمي, ماما | mama, mom, mother
جدتي, تيتا, ستي | grandma, granny
عمو, خال | uncle, onkel, oncle, tonton
سيدة, سيدتي | lady, madame
رجل | man
د, دكتور | dr, doctor
مستر | mr, mister
مار, سان, سانت | saint, st
ديك | rooster, coq
حصان, جواد | horse, cheval
جمل | camel, kamel, chameau
نمر | tiger
فيل | elephant
دب | bear
طير, طائر, طيور, عصفور | bird, vogel, oiseau
حمامة, يمامة | dove, colombe
نورس | seagull
طاووس | peacock
نحلة | bee, biene, abeille
سفينة, مركب | ship
قافلة, قوافل | caravan
أبو, بو | abu, abou, abo, bou
`;
