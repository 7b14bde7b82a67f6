export const legalTranslationGroups = `
قانون وترجمة, قانون و ترجمة | legal and translation
محامي, محام, محامية, محامين, محامون, محاماة, أفوكاتو, أفوكا, بوكاضو, (قانون), قانوني, مستشار قانوني, استشارة قانونية, حقوقي, محاميين, محاميات, أفوكات, مكتب محاماة, محامى | lawyer, attorney, solicitor, barrister, law, law firm, legal, anwalt, anwältin, anwälte, rechtsanwalt, rechtsanwältin, kanzlei, rechtsberatung, avocat, juridique, avukat, advocaat, advokat, abogado, anwaltskanzlei, avocate, juriste
  طلاق, حضانة أولاد, (نفقة), قانون أسرة, أحوال شخصية | divorce, family law, scheidung, familienrecht
  جنائي, جزائي, جنايات | criminal law, strafrecht, pénal
  قانون عمل, فصل تعسفي | employment law, arbeitsrecht, droit du travail
  قانون إيجار, نزاع إيجار | mietrecht
  قضية, قضايا, دعوى, تعويض, محكمة, محاكم, طعن, استئناف | lawsuit, klage, litige, court case, appeal, widerspruch, recours
  ميراث, مواريث, إرث, تركات, وصية, حصر إرث | inheritance, erbrecht, succession
  قانون مرور, مخالفات, مخالفة | traffic law, verkehrsrecht, bußgeld
  ديون, إفلاس | debt, insolvency, schulden, insolvenz
هجرة, أجانب | immigration, migration, ausländerrecht, migrationsrecht, droit des étrangers
  لجوء, لاجئ, لاجئين, أزول, (أزيل) | asylum, refugee, asyl, asylrecht, asile, iltica, asiel
  (إقامة), إقامات, تصريح إقامة | residence permit, residency, aufenthalt, aufenthaltsrecht, aufenthaltstitel, titre de séjour, (séjour)
  لم شمل, لمشمل, جمع شمل, تجمع عائلي | family reunification, family reunion, familiennachzug, familienzusammenführung, regroupement familial
  جنسية, تجنيس, تجنس | citizenship, naturalisation, naturalization, einbürgerung, nationalité
  (ترحيل), إبعاد, (تسفير), دولدونغ | deportation, abschiebung, duldung, oqtf
  تصريح عمل, إذن عمل | work permit, arbeitserlaubnis, permis de travail
ترجمة, مترجم, ترجمان, تراجم, ترجمات, أترجم, يترجم, مترجمة, مترجمين, تترجم, نترجم, طراديكسيون | translation, translator, translate, übersetzung, übersetzer, übersetzerin, übersetzungsbüro, traduction, traducteur, traductrice, tercüman, tercüme, vertaler, vertaling, översättare, dolmetscher, interpreter, übersetzen, traduire, dolmetscherin
  ترجمة فورية, مترجم فوري, ترجمة شفهية, ترجمة شفوية | interpreting, dolmetschen, interprète, tolk
محلف, معتمد, مصدق, محلفة | sworn, certified, beglaubigt, vereidigt, beeidigt, assermenté, yeminli, beëdigd
تصديق, تصديقات, توثيق, أبوستيل, أصدق, يصدق | legalisation, legalization, attestation, apostille, beglaubigung
كاتب عدل, كاتب بالعدل, (موثق), نوتر, نوتير, شهر عقاري, (عدول) | notary, notar, notaire, (noter), notaris
  توكيل, وكالة عامة, (وكالات) | power of attorney, vollmacht, procuration
وثائق, وثيقة, مستندات, (أوراق), (وراق) | document, papers, dokument, urkunde, unterlagen, papiers
  شهادة, شهادات, شهايد | certificate, diploma, zeugnis, diplôme
    شهادة ميلاد, بيان ولادة, إخراج قيد, عقد ازدياد | birth certificate, geburtsurkunde, acte de naissance
  جواز, جوازات, جواز سفر, باسبور, بسبور | passport, reisepass, passeport
  (عقد), (عقود) | contract, vertrag, contrat
(معاملات), تعقيب, معقب, تعبئة استمارات, استمارات, كاتب عمومي, جوب سنتر, معاملة, تعبئة طلبات, (طلبات), (رسائل رسمية), تخليص معاملات | paperwork, (forms), formulare, anträge, behörden, jobcenter, démarches, écrivain public, antrag, schreibbüro
سيرة ذاتية, سي في | cv, résumé, lebenslauf, bewerbung
معادلة شهادات, تعديل شهادات, (معادلة) | anerkennung, équivalence
محاسب, محاسبة, محاسبين, مسك دفاتر, كونطابل, محاسبجي, (رواتب), تدقيق حسابات | accountant, accounting, bookkeeping, buchhalter, buchhaltung, comptable, comptabilité, muhasebe, boekhouder, steuerberater, payroll, lohnabrechnung, expert comptable
  ضرائب, ضريبة, ضرايب, ضريبي, إقرار ضريبي, مستشار ضريبي | tax, tax return, steuer, steuerberatung, steuererklärung, impôt, fiscal, vergi, belasting, skatt
تأسيس شركات, تأسيس شركة, فتح شركة, سجل تجاري | company formation, firmengründung, gewerbeanmeldung
تأمين, تأمينات, سوكرة, سيكورتا, لاسورانس | insurance, versicherung, assurance, sigorta, verzekering, försäkring
مأذون, عقد قران, كتب كتاب, عقد زواج | nikah, marriage contract
`;
