export function convertToWesternDigits(text: string): string {
  // The Arabic-Indic digits start at U+0660 and the Persian digits at U+06F0, so the low nibble is the digit's value.
  return text.replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16));
}

export function extractDigits(text: string): string {
  return convertToWesternDigits(text).replace(/\D/g, '');
}
