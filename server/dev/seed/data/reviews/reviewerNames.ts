const GIVEN_NAMES =
  'ليلى عمر نور يوسف هبة كريم رشا طارق أسماء بلال دعاء حمزة ميساء أنس سهى مصطفى إيمان زياد خديجة مهدي رغد وليد آية'.split(
    ' ',
  );
const FAMILY_NAMES =
  'الحسن النجار العلي الإدريسي الشريف الجبوري حمدان المصري الطرابلسي عثمان الكيلاني بوزيد السقاف'.split(' ');

/** The lengths of the two lists are coprime, so each index gives a different pair. */
export const REVIEWER_NAMES = Array.from(
  { length: GIVEN_NAMES.length * FAMILY_NAMES.length },
  (_, index) => `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`,
);
