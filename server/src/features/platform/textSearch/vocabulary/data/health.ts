export const healthGroups = `
(صحة), (طبي), رعاية صحية | health, healthcare, medical, gesundheit, santé, sağlık
طبيب, أطباء, دكتور, (د), دكاترة, دختر, (حكيم), عيادة, مستوصف, مركز طبي, طب, كلينيك, دكتورة, طبيبة, عيادات, طبيبات, دكتورات, أطبة, دخاترة, مجمع طبي | doctor, (dr), physician, clinic, arzt, ärztin, ärzte, (praxis), arztpraxis, klinik, doktor, médecin, docteur, clinique, cabinet médical, toubib, dokter, läkare, polyclinic, medical centre, medical center, facharzt, surgery
  طبيب عام, طب عام, دكتور عام, طبيب عائلة, طبيب أسرة, طبيب أسرة وأطفال, طب عام وأطفال, طبيب عام وأطفال, طب أسرة, دكتور عائلة, طبيب منزل | gp, general practitioner, family doctor, hausarzt, hausärztin, allgemeinmedizin, allgemeinarzt, allgemeinmediziner, praktischer arzt, family medicine, general practice, médecine générale, médecin de famille, généraliste, médecin généraliste, huisarts, vårdcentral
  باطنية, باطنية وأطفال, باطنة, باطني, طب داخلي, (داخلية) | internist, internal medicine, innere medizin
  أسنان, (سنان), سنون, ضرس, أضراس, ضروس, طبيب أسنان, دكتور أسنان, دكتور سنان, طب أسنان, عيادة أسنان, حكيم سنان, دونتيست, دانتيست, أسناني, سناني, ضرسي, سناني بتوجعني, طبيب سنان, طبيب ضروس, دنتال, دينتال, تسوس, لثة | dentist, dental, dentistry, teeth, tooth, toothache, zahnarzt, zahnärztin, zahnarztpraxis, zahn, zähne, dentiste, dentaire, dents, dişçi, tandarts, tandläkare, zahnklinik, zahnschmerzen, zahnmedizin
    (تقويم), تقويم أسنان | braces, orthodontist, zahnspange, kieferorthopäde, orthodontiste, orthodontie
    زراعة أسنان, زرع أسنان, زرعات | implant, implantat, implantologie
    تبييض, تبييض أسنان, ابتسامة هوليود, فينير | whitening, bleaching, veneers, blanchiment
    تيجان, تلبيسة, تلبيسات, طقم أسنان, زيركون | dentures, zahnersatz, prothèse dentaire
    (حشوة), (حشوات), حشو عصب, سحب عصب, علاج عصب, خلع ضرس, (قلع) | (filling), root canal, (füllung), wurzelbehandlung
    تنظيف أسنان, إزالة جير | teeth cleaning, zahnreinigung, détartrage
  طبيب أطفال, دكتور أطفال, طب أطفال, عيادة أطفال, بيدياتر, حكيم أطفال, حكيم ولاد, دكتور ولاد, دكتور عيال, طبيب دراري, طبيب صغار, أخصائي أطفال, استشاري أطفال, أمراض أطفال, باطنية وأطفال, طبيب أسرة وأطفال, طب عام وأطفال, طبيب عام وأطفال | pediatrician, children doctor, kids doctor, doctor for children, doctor for kids, arzt für kinder, facharzt für kinder, kinderheilkunde, jugendmedizin, jugendarzt, médecin pour enfants, paediatrician, pediatric, kinderarzt, kinderärztin, pédiatre, kinderarts, barnläkare, kinderarztpraxis, pediatrics, pédiatrie
  طبيب نسائية, دكتور نسائية, نسائية وتوليد, نساء وتوليد, نسا وولادة, أمراض نساء, توليد, (ولادة), حوامل, متابعة حمل, جينيكولوج, دكتور نسا, طبيب نساء, (نسائية), طبيب نسا, دكتور نساء, دكتور ولادة, طبيب توليد, أخصائي نساء, (حامل) | gynecologist, gynaecologist, obstetrician, pregnancy, frauenarzt, frauenärztin, gynäkologe, gynäkologie, gynécologue, gynecology, schwangerschaft, grossesse, gynéco, gynäkologin, frauenheilkunde, arzt für frauen, doctor for women, médecin pour femmes
  (جلدية), (جلد), طبيب جلد, دكتور جلد, أكزيما, حب الشباب, طبيب جلدية, دكتور جلدية, أمراض جلدية, صدفية | dermatologist, dermatology, hautarzt, hautärztin, dermatologe, dermatologue, dermato, dermatologie
  (عيون), طبيب عيون, دكتور عيون, رمد, حكيم عيون, طب عيون, ليزك | ophthalmologist, eye doctor, augenarzt, ophtalmologue, ophtalmo, oogarts, augenärztin, lasik
  أنف وأذن, أذن وحنجرة, أنف وأذن وحنجرة, أذنية, حنجرة | (ent), hno, orl
  (عظام), عظمية, مفاصل, كسور, طبيب عظام, دكتور عظام, ديسك, عمود فقري | orthopedic, orthopaedic, orthopäde, orthopädie, orthopédiste
  قلبية, (قلب), طبيب قلب, دكتور قلب, أمراض قلب, تخطيط قلب | cardiologist, cardiology, kardiologe, cardiologue, ekg, ecg
  أعصاب, (عصبية) | neurologist, neurologe, neurologue
  هضمية, جهاز هضمي, معدة, قولون, تنظير | gastroenterologist, gastroenterologe
  صدرية, ربو | pulmonologist, asthma, lungenarzt, pneumologue
  أورام | oncologist, onkologe
  عقم, إخصاب, أطفال أنابيب | fertility, ivf, kinderwunsch
  جراحة تجميل, عمليات تجميل | plastic surgery, schönheitschirurgie, chirurgie esthétique
  مسالك, بولية, مسالك بولية | urologist, urologe, urologue
  (سكري), غدد, (سكر), غدة درقية | diabetes, diabetologe, diabète, endocrinologist, endokrinologe
  جراح, جراحة | surgeon, chirurg, chirurgie, chirurgien
  ختان, طهور, (طهارة), (مطهر) | circumcision, beschneidung, circoncision, sünnet
  زراعة شعر | hair transplant, haartransplantation
  روماتيزم | rheumatologist, rheumatologe, rhumatologue
  كلى, غسيل كلى | nephrologist, dialysis, dialyse
ضغط الدم, قياس ضغط, (ضغط) | blood pressure, blutdruck, tension artérielle
قياس سكر, سكر الدم | blood sugar, blutzucker, glycémie
حساسية | allergy, allergie, allergologie, allergologe, allergologue, allergist
مستشفى, مشفى, مستشفيات, سبيطار, طوارئ, إسعاف | hospital, krankenhaus, hôpital, hastane, ziekenhuis, sjukhus
صيدلية, صيدلي, صيدلاني, أجزخانة, اجزاخانة, فرمسيان, فارماسي, فرماسي, فارماسيان, فرمشية, (دواء), (أدوية), فارمسي, صيدليات, صيادلة, فارما, فارمسية | pharmacy, pharmacist, chemist, drugstore, apotheke, pharmacie, eczane, apotheek, apotek, farmacia, (medicine), (medikament), (médicament), pharma, apotheker, pharmacien, parapharmacie
  دواء, دوا, أدوية, وصفة طبية, روشتة, راشيتة | medicine, medication, prescription, medikament, arznei, (rezept), médicament, ordonnance, ilaç
  فيتامين, فيتامينات, مكملات | vitamin, supplement
  مسكن, مسكنات, بنادول | painkiller, paracetamol, schmerzmittel
  مضاد حيوي, مضادات حيوية | antibiotic, antibiotika, antibiotique
  حليب أطفال, حليب رضع | baby formula, babynahrung
(نفسي), نفساني, طبيب نفسي, دكتور نفسي, معالج نفسي, علاج نفسي, اكتئاب, (قلق), طب نفسي, صحة نفسية, أخصائي نفسي, (نفسية), استشارة نفسية | psychologist, psychiatrist, psychotherapy, mental health, psychologe, psychiater, psychotherapie, psychologue, psychiatre, therapist, counselling, psychotherapeut, psy
علاج طبيعي, علاج فيزيائي, معالج فيزيائي, فيزيائي, فيزيو, ترويض, كيني, (تأهيل), علاج فيزيا, معالج طبيعي, فيزيوثيرابي, ترويض طبي | physiotherapy, physiotherapist, physio, physical therapy, physiotherapie, krankengymnastik, kiné, kinésithérapeute, fysiotherapie, physiotherapeut, kinésithérapie, osteopath, chiropractor
نظارات, نظارة, نضارات, نضارة, بصريات, عوينات, نظاراتي, (مناظر), نواظر, نضاضر, نظارات طبية, أوبتيك, نظاير | optician, optics, (glasses), eyewear, optiker, optik, brille, opticien, optique, lunettes, gözlük, optical, optometrist, spectacles, augenoptik
  عدسات, عدسات لاصقة | contact lenses, (lenses), kontaktlinsen
  فحص نظر, كشف نظر, قياس نظر | eye test, sehtest
  نظارات شمسية, نضارات شمس | sunglasses, sonnenbrille, lunettes de soleil
مختبر, مخبر, تحاليل, (تحليل), معمل تحاليل, فحص دم, مختبرات, مخابر, تحليل دم, أحلل | laboratory, lab, blood test, labor, bluttest, laboratoire, blutabnahme, prise de sang, analyses
أشعة, سونار, (إيكو), رنين, تصوير شعاعي, طبقي محوري, (راديو) | x ray, ultrasound, röntgen, ultraschall, radiologie, échographie, mri, mrt, radiology
تطعيم, تطعيمات, لقاح, لقاحات, تلقيح | vaccine, vaccination, impfung, vaccin
(تغذية), حمية, رجيم, ريجيم, دايت, تخسيس, تنحيف | nutritionist, nutrition, dietitian, diet, ernährungsberatung, diététicien
حجامة, (حجام), كاسات هوا | hijama, cupping, schröpfen, hacamat
طب بديل, طب نبوي, علاج بالأعشاب | alternative medicine, heilpraktiker, naturheilkunde
إبر صينية, وخز بالإبر | acupuncture, akupunktur
رقية شرعية, راقي شرعي | ruqyah, roqya
(قابلة), داية | midwife, hebamme, sage femme
تمريض, ممرض, رعاية مسنين, رعاية منزلية | nursing, nurse, home care, pflegedienst, infirmier
نطق, تخاطب | speech therapy, logopädie, orthophoniste
سمعيات, سماعات طبية | hearing aid, hörgerät
مستلزمات طبية, أجهزة طبية, كرسي متحرك, عكازات | medical supplies, wheelchair, sanitätshaus, rollstuhl
`;
