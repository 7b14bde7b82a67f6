import { storeInputSchema } from '../../marketplace/stores/schemas.ts';

/** Lists mark their rows with symbols such as 📍 and ✅. */
const EMOJI_PATTERN = /(?:\p{Emoji_Presentation}\uFE0F?|\p{Extended_Pictographic}\uFE0F)\u200D?/gu;

export function hasArabicScript(text: string): boolean {
  return /\p{Script=Arabic}/u.test(text);
}

/** A store has one name, which holds both scripts where the source has both and they fit. */
export function joinNames(sourceName = '', sourceArabicName = ''): string {
  const [name = '', arabicName = ''] = [sourceName, sourceArabicName].map(text =>
    text.replaceAll(EMOJI_PATTERN, '').trim(),
  );
  if (arabicName.toLowerCase().includes(name.toLowerCase())) {
    return arabicName;
  }
  const joinedName = `${arabicName} - ${name}`;
  return arabicName && !hasArabicScript(name) && storeInputSchema.shape.name.safeParse(joinedName).success
    ? joinedName
    : name;
}
