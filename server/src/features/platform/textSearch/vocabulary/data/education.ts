export const educationGroups = `
تعليم, تعلم, أتعلم, يتعلم, تدريس, دراسة, تعليمي | education, learn, learning, teaching, bildung, lernen, enseignement, apprendre, eğitim, onderwijs
مدرسة, مدارس, معهد, معاهد, أكاديمية, مركز تعليمي, ليكول, مدرسة نهاية الأسبوع, أكاديمي, سكول, (سنتر) | school, institute, academy, schule, institut, akademie, école, académie, okul, skola, college
  مدرسة سواقة, مدرسة قيادة, مدرسة سياقة, تعليم سواقة, تعليم قيادة, تعليم سياقة, سواقة, سياقة, (قيادة), مدرب سواقة, أوتو إيكول, فارشولة, (رخصة قيادة), (رخصة سواقة), (شهادة سواقة), (بيرمي), أتعلم سواقة, أتعلم قيادة, أتعلم سياقة, دروس سواقة, دروس قيادة, دروس سياقة, مدرب قيادة, مدرب سياقة, مدرسة سواقه, مدارس سواقة, مدارس قيادة, معلم سواقة, تعليم السواقة, (تيوري) | driving school, driving, driving lesson, driving instructor, fahrschule, fahrstunde, fahrlehrer, auto école, autoécole, (conduite), sürücü kursu, rijschool, trafikskola, körskola, (führerschein), (driving licence), (permis de conduire), (theorie), code de la route
رخصة, رخصة قيادة, رخصة سواقة, رخصة سياقة, شهادة سواقة, إجازة سوق, بيرمي, برمي, ليسن | driving licence, driving license, drivers license, führerschein, (permis), permis de conduire, ehliyet, rijbewijs, körkort
دورة, دورات, كورس, كورسات, درس, دروس, (حصة), حصص, (صف), (صفوف), تعليم, تعلم, أتعلم, يعلم, أعلم, يدرس, أدرس, نتعلم, ورشة تدريبية, (تدريب), كورص | course, (class), lesson, learn, kurs, unterricht, lernen, cours, apprendre, cursus, workshop, training, formation
مدرس, (معلم), (أستاذ), أساتذة, مدرسين, معلمة, (آنسة), مدرسات, معلمين, معلمات, أستاذة, (مدرب) | teacher, lehrer, lehrerin, professeur, prof, öğretmen, enseignant
  دروس خصوصية, درس خصوصي, مدرس خصوصي, أستاذ خصوصي, (خصوصي), (تقوية), دروس تقوية, دعم مدرسي, دروس دعم, سوايع, واجبات | tutor, tutoring, tuition, homework, nachhilfe, hausaufgaben, soutien scolaire, cours particuliers, bijles, läxhjälp
لغة, لغات | language, sprache, sprachschule, sprachkurs, langue
  لغة عربية, تعليم عربي, تعلم عربي, دروس عربي, مدرسة عربية, مدرسة عربي, مدرس عربي, كورس عربي, دورة عربي, (نحو) | arabic language, arabic school, arabic lesson, arabic class, arabic course, learn arabic, arabischunterricht, arabischkurs, arabisch lernen, arabische schule, cours d'arabe, langue arabe, école arabe
  لغة ألمانية, (ألماني), دويتش | (german), (deutsch), deutschkurs, allemand
    اندماج, دورة اندماج | (integration), integrationskurs
  لغة إنجليزية, (إنجليزي), (إنكليزي), إنغليزي, انقليزي, انجلش | (english), englisch, anglais, ielts, toefl
  لغة فرنسية, (فرنسي), (فرنساوي) | (french), französisch, (français)
  لغة سويدية, (سويدي) | (swedish), svenska, sfi
  لغة هولندية, (هولندي) | (dutch), nederlands, inburgering
  لغة تركية, تعليم تركي | turkish language, türkischkurs
  لغة إسبانية, (إسباني) | (spanish), spanisch, espagnol
قرآن, قرءان, قرآن كريم, قرآني | quran, koran, coran, kuran, qoran
  تحفيظ, تحفيظ قرآن, حفظ قرآن, (محفظ), كتاتيب, (حلقات), مسيد, يحفظ, أحفظ, محفظة قرآن, (كتاب), دار قرآن, خلوة, (إجازة) | hifz, tahfiz, koranschule, koranunterricht, école coranique, quran memorization
  تجويد, تلاوة, ترتيل, قاعدة نورانية | tajweed, tajwid, tadschwid
تربية إسلامية, علوم شرعية, دراسات إسلامية, فقه | islamic studies, islamunterricht
رياضيات, (حساب), (جبر) | math, maths, mathematics, mathe, mathematik, mathématiques
فيزياء | physics, physik, physique
كيمياء | chemistry, chemie, chimie
أحياء, بيولوجيا | biology, biologie
(علوم) | science, naturwissenschaften
حضانة, حضانات, (روضة), روضات, رياض أطفال, كيتا, (كريش), جليسة أطفال, مربية, حضانة أطفال, روضة أطفال, روضه أطفال, حاضنة, (ناني), بيبي سيتر | nursery, kindergarten, daycare, preschool, childcare, babysitter, kita, tagesmutter, kinderbetreuung, crèche, garderie, maternelle, förskola, nanny, kinderkrippe, nounou
برمجة, روبوتيك | programming, coding, programmieren, programmation
محادثة | conversation, konversation
محو أمية | literacy, alphabetisierung
بكالوريا, ثانوية عامة, توجيهي | baccalaureate, abitur
موسيقى, موسيقا, مزيكا, عزف | music, musik, musikschule, musique
  بيانو | piano, klavier
  غيتار, جيتار | guitar, gitarre, guitare
  (عود) | lute, (oud)
  كمنجة, (كمان), كمنجا | violin, geige, violon
  طبلة, دربكة, دربوكة, إيقاع | darbuka, drums, derbouka
  غناء, مقامات, صولفيج | singing, gesang, chant
خط عربي, خطاط | calligraphy, kalligrafie, calligraphie
(رسم), (فنون), رسام | drawing, zeichnen, dessin, (painting), malkurs
قبول جامعي, جامعة, جامعات, منح دراسية | university, scholarship, studium, studienkolleg, université
تدريب مهني, أوسبيلدونغ, اوسبلدونغ, تكوين مهني | vocational training, ausbildung, weiterbildung
امتحان, امتحانات, (اختبار) | exam, prüfung, examen, telc
`;
