/** Adjectives and numbers that a store's name translates, in the format of `nameNouns`. */
export const nameModifiers = `
ملكي, رويال | royal
ذهبي, جولدن, غولدن | golden, goldene, doré
أخضر, خضراء, جرين, غرين | green, grün, vert, verte
شرق, شرقي | east, eastern, orient
وطني, أهلي | national
دولي, عالمي | international, global
متحد | united
حديث, عصري, مودرن | modern
جديد, نيو | new, neu, nouveau
قديم, عتيق | old, vieux
كبير, كبرى | big, grand
أول, أولى | first, premier
أبيض, بيضاء | white, weiß, blanc, blanche
أسود, سوداء | black, schwarz, noir
أحمر, حمراء | red, rouge, rot, rote, roter, rotes
أزرق, زرقاء | blue, blau, bleu
سريع, إكسبرس, إكسبريس | express, quick, fast, speed, rapide
تجارة, تجاري | trading, trade, commercial
غرب, غربي | west, western, ouest
شمال, شمالي | north, northern, nord
جنوب, جنوبي | south, southern, süd, sud
وسط, أوسط, مركزي | central, middle, zentral
سعادة, سعيد, فرح | happy, happiness, joy, glück, bonheur
أناقة, أنيق | elegance, elegant
جميل | beautiful, belle, beau
سحر, سحري | magic, magique
أصيل, أصلي, أصالة | original, authentic
مميز, متميز, تميز, خاص | special, distinctive, excellence
مثالي | ideal, perfect
فاخر, فخامة | luxury, deluxe, premium, luxe
إبداع, مبدع | creative, creativity
متقدم, متطور | advanced
ذكي | smart
توفير, اقتصادي | saving, economy, economic
شعبي, شعب | popular, people, populaire
لذيذ, شهي | delicious, tasty, yummy, délice, lecker
حار, ساخن | hot, spicy
طبيعة, طبيعي | nature, natural
صغير | little, small, klein, petit
فضي | silver, silber
أصفر, صفراء | yellow, gelb, jaune
وردي, زهري | pink
واحد, ون, وان | one, 1
اثنين, تو | two, 2
ثلاث, ثلاثة, ثري | three, 3
أربع, أربعة, فور | four, 4
خمس, خمسة, فايف | five, 5
ستة, سكس | six, 6
سبع, سبعة, سفن, سيفن | seven, 7
ثمانية, إيت | eight, 8
تسعة, ناين | nine, 9
عشرة, تن | ten, 10
ألف | thousand, 1000, mille
`;
