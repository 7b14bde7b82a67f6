export const electronicsGroups = `
إلكترونيات, إلكتروني, الكترونيك, أجهزة إلكترونية, إلكترونيكس | electronics, elektronik, électronique, elektronica, elektromarkt
موبايل, موبايلات, موبيل, مبايل, جوال, جوالات, هاتف, هواتف, تلفون, تليفون, تيليفون, تلفونات, (محمول), خليوي, خلوي, (نقال), بورطابل, برطابل, سمارت فون, فون, هاتف محمول, هاتف نقال, تلفون محمول, هاتف ذكي, موبايلي, جوالي, تلفوني, تليفوني, تليفونات, موبيلات, بورتابل, خلويات, تيليفونات | phone, (mobile), cellphone, cell phone, smartphone, telephone, handy, telefon, mobilfunk, (portable), téléphonie, gsm, telefoon, (mobil), handys, handyshop, handyladen, mobiltelefon
  نوكيا | nokia
  أوبو | oppo
  ريدمي | redmi
  آيفون, أيفونات, ايفن | iphone
  سامسونج, سامسونغ, سامسونك, سمسونج, جالكسي, غالاكسي | samsung, galaxy
  هواوي | huawei
  شاومي | xiaomi
شاشة, شاشات, إيكران, (باغة), (تاتش) | screen, display, bildschirm, écran, ekran, touchscreen
بطارية, بطاريات, باتري | battery, akku, batterie, batarya
شاحن, شواحن, شارجور, كابل, كيبل, (وصلة), باور بانك, شاحنات موبايل, شارجر, كابلات, مدخل شحن, سوكيت شحن | charger, cable, powerbank, ladegerät, ladekabel, kabel, chargeur, ladebuchse, adapter
(كفر), (كفرات), جراب, جرابات, (غطاء), لزقة حماية, حماية شاشة, لزقة شاشة, (سكرينة), (بوشيت) | phone case, (cover), hülle, panzerglas, coque, screen protector, handyhülle, schutzfolie
سماعة, سماعات, سبيكر | headphones, earphones, (speaker), kopfhörer, lautsprecher, écouteurs
  ايربودز, اير بودز | airpods
(شريحة), (شرائح), (شرايح), سيم كارت, (خط), (خطوط), (بيس) | sim, sim card, sim karte, simkarte, carte sim, esim
رصيد, شحن رصيد, تعبئة رصيد, كرت شحن, كروت شحن, بطاقات شحن, بطاقات اتصال, (وحدات), روشارج, كروت, كارت شحن, (تعبئة), أشحن رصيد, فليكسي, كارتات | top up, topup, prepaid, guthaben, aufladen, recharge, phone credit, calling card
  لايكا, لايكا موبايل, لايكاموبايل, ليكا موبايل | lycamobile, lyca, lyca mobile
  ليبارا, لبارا | lebara
  أورتيل, أورتل | ortel, ortel mobile
  فودافون | vodafone
  آي يلدز | ay yildiz
كمبيوتر, كومبيوتر, كمبيوترات, حاسوب, حواسيب, (حاسب), حاسبة, أورديناتور, بي سي, حاسبات, كمبيوتري, ميكرو | computer, pc, rechner, ordinateur, informatique, bilgisayar, dator, edv
  لابتوب, لاب توب, لابتوبات, (لاب), حاسوب محمول | laptop, notebook, ordinateur portable
    ماك بوك, ماكبوك | macbook
    لينوفو | lenovo
  فرمتة, فورمات, سوفت وير, ويندوز, استعادة بيانات | software, windows, data recovery, datenrettung
تابلت, آيباد, (تاب), (لوحي) | tablet, ipad, tablette
تلفزيون, تلفاز, تليفزيون, تلفزة, تلفزيونات, تلفزيوني, شاشة تلفزيون, تي في | tv, television, fernseher, télé, televizyon, fernsehen, téléviseur
ستلايت, ساتلايت, ستالايت, (دش), صحن لاقط, رسيفر, ريسيفر, رسيفرات, بارابول, قنوات, قنوات عربية, نايل سات, أقمار صناعية, طبق فضائي, فضائيات, قناة, دشات, ستلايتات, آي بي تي في, (صحن), عرب سات | satellite, receiver, iptv, satellit, satellitenschüssel, parabole, uydu, parabol, sat anlage, satellite dish
إنترنت, نت, واي فاي, وايفاي, راوتر, مودم, (شبكات) | internet, wifi, router, wlan, dsl
كاميرا, كاميرات, كمرة, كاميرات مراقبة, (إنذار) | camera, cctv, kamera, videoüberwachung, vidéosurveillance
ألعاب فيديو, جيمنج | gaming, konsole, console, video games, jeux vidéo
  بلايستيشن, بلاي ستيشن, بليستيشن, بلاستيشن, (سوني) | playstation, ps5, ps4
  اكس بوكس | xbox
  نينتندو | nintendo
طابعة, طابعات, (حبر) | printer, drucker, imprimante
كيبورد, لوحة مفاتيح, ماوس | keyboard, tastatur, clavier
فلاشة, هارد, كرت ذاكرة, ميموري | memory card, hard drive, usb, festplatte
ساعة ذكية | smartwatch
ريموت, جهاز تحكم | remote control, fernbedienung, télécommande
أجهزة منزلية, أجهزة كهربائية, أدوات كهربائية, كهربائيات | appliance, haushaltsgeräte, elektrogeräte, électroménager, beyaz eşya
  غسالة, غسالات, ماكينة صابون, مكينة غسيل | washing machine, waschmaschine, lave linge, machine à laver, washer
  جلاية, غسالة صحون | dishwasher, spülmaschine, lave vaisselle
  ثلاجة, تلاجة, (براد), برادات, فريزر, (مجمدة), فريجيدير, ثلاجات, تلاجات, فريجو, ديب فريزر | fridge, refrigerator, freezer, kühlschrank, frigo, réfrigérateur, gefrierschrank, congélateur
  مكنسة, مكانس, مكنسة كهربائية | vacuum cleaner, staubsauger, aspirateur
  خلاط, خلاطات | blender, mixer
  مروحة, مراوح, بنكة | ventilator, ventilateur
  مكواة, مكوى, مكاوي, أوتي | bügeleisen, steam iron, fer à repasser
  بوتاجاز, طباخ غاز, بوتجاز, (فرن), (أفران), (طباخ), (غاز) | cooker, stove, herd, cuisinière, oven, backofen
  مايكرويف, ميكروويف, ميكرويف | microwave, mikrowelle, micro ondes
  نشافة, مجفف | dryer, trockner, sèche linge
  غلاية, كاتل | kettle, wasserkocher, bouilloire
  قلاية هوائية, اير فراير | air fryer, heißluftfritteuse
فك شفرة, فك قفل, فتح شبكة, ديكوداج | unlock, unlocking, entsperren, déblocage
`;
