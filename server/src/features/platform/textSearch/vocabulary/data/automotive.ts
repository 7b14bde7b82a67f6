export const automotiveGroups = `
سيارة, سيارات, عربيات, عربيتي, طوموبيل, طونوبيل, طوموبيلات, كرهبة, كراهب, موتر, مواتر, مركبة, مركبات, أوتو, لوطو, سيارتي, كارز, موتورز, طوموبيلتي, كرهبتي, سيايير, (كار) | car, cars, auto, automotive, vehicle, motors, kfz, pkw, wagen, fahrzeug, voiture, automobile, araba, (oto), autos, bil
ميكانيكي, ميكانيك, ميكانيكا, مكانيكي, ميكانيسيان, مكنسيان, فيتر, فيترجي, كراج, جراج, قراج, غاراج, كاراج, (ورشة), (ورش), ورشة سيارات, تصليح سيارات, صيانة سيارات, إصلاح سيارات, تصليح عربيات, تصليح عربية, يصلح سيارة, أصلح سيارة, يصلح عربية, أصلح عربية, مصلح سيارات, ميكانيكي سيارات, ميكانيكية, ميكانيكيين, ميكانسيان, كراجات, جراجات, فيترچي, ورشة تصليح, مكنيكي, ميكانيكي عربيات | mechanic, garage, car repair, auto repair, (werkstatt), autowerkstatt, kfz werkstatt, mechaniker, autoreparatur, autoservice, mécanicien, mécanique, garagiste, oto tamir, bilverkstad, kfz meister, meisterwerkstatt
  (زيت), تغيير زيت, غيار زيت, تبديل زيت, تبديل دهن, زيت محرك, فيدونج, أغير زيت, يغير زيت, أبدل زيت | oil change, ölwechsel, vidange
  فرامل, فرام, (بريك), بريكات, مكابح, فرانات, فحمات, تيل فرامل | brake, bremse, frein
  محرك, محركات, موتور, ماتور, (مكينة) | engine, motor, moteur
  (قير), (جير), فتيس, علبة سرعة, دبرياج, كلتش, جيربوكس, قيربوكس, ناقل حركة, بواط | gearbox, clutch, getriebe, kupplung, embrayage, transmission, boîte de vitesses
  عادم, شكمان, اشطمان, اكزوز, صالنصة | exhaust, auspuff, échappement
  (مساعدات), (مساعدين), أمورتيسور | shock absorber, stoßdämpfer, amortisseur
  رادياتير, رديتر, ردياتير | radiator, kühler
  بوجيهات, بواجي, بلكات | spark plug, zündkerze
  زجاج سيارات, بربريز, جام سيارة | windscreen, windshield, autoglas, pare brise
  فحص فني, فحص دوري, معاينة فنية, (توف), فحص كمبيوتر | (mot), inspection, tüv, hauptuntersuchung, inspektion, contrôle technique, apk, besiktning
  كهربائي سيارات, كهرباء سيارات, كهربجي سيارات, دينامو | auto electrician, autoelektrik
  تكييف سيارات, مكيف سيارة, تعبئة فريون, (تكييف), (مكيف) | car air conditioning, klimaservice
  (بطارية), (بطاريات), بطارية سيارة | car battery, autobatterie, (battery), (batterie)
  سير كاتينة, قشاط تايمنغ, سير تايمن | timing belt, zahnriemen, courroie
  (فلتر), (فلاتر) | (filter), ölfilter, (filtre)
إطارات, (إطار), دواليب, (دولاب), (كفرات), (كفر), تواير, تاير, تايرات, كاوتش, كاوتشوك, كوشوك, عجلات, عجال, بنوات, (بنو), روايض, بنشر, بنشرجي, بنجرجي, كومجي, بنوة, كوتش, ستبنة, دواليب سيارات, إطارات سيارات, كفرات سيارات, عجلات سيارات, كاوتش عربيات, بناشر, (عجل), (عجلة), كاوتشات, لساتك, (لستك) | tyre, tire, wheel, puncture, reifen, reifenwechsel, pneu, lastik, banden, däck, winterreifen, sommerreifen, reifenservice, pneumatique
  جنوط, (جنط), ترصيص, ميزان دواليب | rims, alignment, felgen, jante
سمكرة, (سمكري), حدادة سيارات, صواج, تصويج, طولوري, تجليس, دهان سيارات, بخ سيارات, صبغ سيارات, دوكو, سمكري سيارات, سمكري عربيات, (دهان), (صبغ), (بويا), طولي, (حدادة) | bodywork, body shop, karosserie, lackiererei, lackierung, carrosserie, tôlier, kaporta, panel beater, dent repair, lackierer, carrossier
غسيل سيارات, مغسلة سيارات, مغسل سيارات, غسل سيارات, (مغسل), (مغسلة), لافاج, كار ووش, أغسل سيارة, يغسل سيارة, أغسل عربية, غسيل عربيات | car wash, carwash, autowäsche, waschanlage, waschstraße, autopflege, (lavage), lavage auto, oto yıkama, biltvätt
  (تلميع), بوليش, تظليل, فيميه | detailing, (polish), aufbereitung, politur
معرض سيارات, معارض سيارات, بيع سيارات, تاجر سيارات, تجارة سيارات, شراء سيارات, أشتري سيارة, أشتري عربية, (معرض), تصدير سيارات | car dealer, dealership, car sales, autohaus, autohandel, autohändler, concessionnaire, oto galeri, autoankauf, autoexport
  سيارات مستعملة, سيارة مستعملة, عربيات مستعملة | used car, gebrauchtwagen, voiture d'occasion
تأجير سيارات, إيجار سيارات, أجار سيارات, كراء سيارات, استئجار سيارة, أستأجر سيارة, أستأجر عربية, أأجر عربية, تأجير عربيات, نكري طوموبيل, كراء طوموبيلات, كراء كراهب | car rental, car hire, rent a car, autovermietung, mietwagen, location de voiture, leihwagen
قطع غيار, قطع تبديل, قطع سيارات, أدوات احتياطية, سبير, بياس, تشليح, سكراب, قطع غيار سيارات | spare parts, (parts), ersatzteile, autoteile, pièces détachées, pièces auto, yedek parça
سطحة, ونش, سحب سيارات, قطر سيارات, ديباناج, (كرين), ونش إنقاذ, ريكفري, رافعة | towing, tow truck, breakdown, abschleppdienst, pannenhilfe, dépanneuse, remorquage, recovery
حادث, حوادث, خبير حوادث, تقدير أضرار, كسيدة | accident, unfall, gutachter, gutachten
دراجة نارية, موتوسيكل, موتسكل, ماطور, سكوتر | motorcycle, scooter, motorrad, moto
شاحنة, شاحنات, كميون, تريلا | truck, lorry, lkw, camion
مرسيدس, مارسيدس, مرسيدس بنز | mercedes, mercedes benz
بي إم دبليو, بي إم | bmw
تويوتا | toyota
فولكس فاغن, فولكس واجن, فولكس فاجن, فولكسفاغن, فولكس | volkswagen, vw
نيسان | nissan
هيونداي, هونداي | hyundai
بيجو | peugeot
رينو | renault
أوبل | opel
أودي | audi
فورد | ford
سكودا | skoda
سيتروين, ستروين | citroën
فولفو | volvo
دراجة, دراجات, بسكليت, بسكليتة, بايسكل, سيكل, بشكليط | bicycle, bike, fahrrad, vélo, fiets, cykel
`;
