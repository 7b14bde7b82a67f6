export const electronicsGroups = `
إلكترونيات, إلكتروني, الكترونيك, أجهزة إلكترونية | electronics, elektronik, électronique, elektronica
موبايل, موبايلات, موبيل, مبايل, جوال, جوالات, هاتف, هواتف, تلفون, تليفون, تيليفون, تلفونات, (محمول), خليوي, خلوي, (نقال), بورطابل, برطابل, سمارت فون, فون, هاتف محمول, هاتف نقال, تلفون محمول, هاتف ذكي | phone, (mobile), cellphone, cell phone, smartphone, telephone, handy, telefon, mobilfunk, (portable), téléphonie, gsm, telefoon, (mobil)
  آيفون, أيفونات, ايفن | iphone
  سامسونج, سامسونغ, سامسونك, سمسونج, جالكسي, غالاكسي | samsung, galaxy
  هواوي | huawei
  شاومي | xiaomi
شاشة, شاشات, إيكران | screen, display, bildschirm, écran, ekran
بطارية, بطاريات, باتري | battery, akku, batterie, batarya
شاحن, شواحن, شارجور, كابل, كيبل, (وصلة), باور بانك | charger, cable, powerbank, ladegerät, ladekabel, kabel, chargeur
(كفر), (كفرات), جراب, جرابات, (غطاء), لزقة حماية | phone case, (cover), hülle, panzerglas, coque
سماعة, سماعات, سبيكر, ايربودز | headphones, earphones, (speaker), airpods, kopfhörer, lautsprecher, écouteurs
(شريحة), (شرائح), (شرايح), سيم كارت, (خط), (خطوط), (بيس) | sim, sim card, sim karte, simkarte, carte sim, esim
رصيد, شحن رصيد, تعبئة رصيد, كرت شحن, كروت شحن, بطاقات شحن, بطاقات اتصال, (وحدات), روشارج | top up, topup, prepaid, guthaben, aufladen, recharge, lycamobile, lebara
كمبيوتر, كومبيوتر, كمبيوترات, حاسوب, حواسيب, (حاسب), حاسبة, أورديناتور, بي سي | computer, pc, rechner, ordinateur, informatique, bilgisayar, dator
  لابتوب, لاب توب, لابتوبات, (لاب), حاسوب محمول, ماك بوك | laptop, notebook, macbook, ordinateur portable
  فرمتة, فورمات, سوفت وير, ويندوز, استعادة بيانات | software, windows, data recovery, datenrettung
تابلت, آيباد, (تاب), (لوحي) | tablet, ipad, tablette
تلفزيون, تلفاز, تليفزيون, تلفزة, تلفزيونات | tv, television, fernseher, télé, televizyon
ستلايت, ساتلايت, ستالايت, (دش), صحن لاقط, رسيفر, ريسيفر, رسيفرات, بارابول, قنوات, قنوات عربية, نايل سات, أقمار صناعية, طبق فضائي, فضائيات, قناة | satellite, receiver, iptv, satellit, satellitenschüssel, parabole, uydu, parabol
إنترنت, نت, واي فاي, وايفاي, راوتر, مودم, (شبكات) | internet, wifi, router, wlan, dsl
كاميرا, كاميرات, كمرة, كاميرات مراقبة, (إنذار) | camera, cctv, kamera, videoüberwachung, vidéosurveillance
بلايستيشن, بلاي ستيشن, بليستيشن, اكس بوكس, ألعاب فيديو | playstation, xbox, ps5, gaming, konsole, console
طابعة, طابعات, (حبر) | printer, drucker, imprimante
كيبورد, لوحة مفاتيح, ماوس | keyboard, tastatur, clavier
فلاشة, هارد, كرت ذاكرة, ميموري | memory card, hard drive, usb, festplatte
ساعة ذكية | smartwatch
ريموت, جهاز تحكم | remote control, fernbedienung, télécommande
أجهزة منزلية, أجهزة كهربائية, أدوات كهربائية, كهربائيات | appliance, haushaltsgeräte, elektrogeräte, électroménager, beyaz eşya
  غسالة, غسالات | washing machine, waschmaschine, lave linge, machine à laver
  جلاية, غسالة صحون | dishwasher, spülmaschine, lave vaisselle
  ثلاجة, تلاجة, (براد), برادات, فريزر, (مجمدة), فريجيدير | fridge, refrigerator, freezer, kühlschrank, frigo, réfrigérateur
  مكنسة, مكانس, مكنسة كهربائية | vacuum cleaner, staubsauger, aspirateur
  خلاط, خلاطات | blender, mixer
  مروحة, مراوح, بنكة | ventilator, ventilateur
  مكواة, مكوى | bügeleisen
  بوتاجاز, طباخ غاز, مايكرويف, ميكروويف | cooker, stove, microwave, herd, mikrowelle, cuisinière
فك شفرة, فك قفل, فتح شبكة, ديكوداج | unlock, unlocking, entsperren, déblocage
`;
