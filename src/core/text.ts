/** Bidi controls, zero-width characters, the soft hyphen and the byte order mark. */
const INVISIBLE_CHARACTERS = /\p{Cf}/gu;
const COMBINING_MARKS_AND_TATWEEL = /[\p{M}\u0640]/gu;
const ARABIC_AND_PERSIAN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Converts Arabic-Indic and Persian digits to 0–9. Both blocks start at a multiple of 16. */
export function normalizeDigits(text: string): string {
  return text.replace(ARABIC_AND_PERSIAN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/**
 * Returns the form in which names are compared. The function is idempotent.
 *
 * NFKD applies the same compatibility mappings as NFKC and also splits the hamza and madda off
 * their letter, so removing combining marks folds أ, إ and آ to ا.
 */
export function normalizeText(text: string): string {
  return normalizeDigits(removeInvisibleCharacters(text.normalize('NFKD')))
    .replace(COMBINING_MARKS_AND_TATWEEL, '')
    .toLowerCase()
    .replace(/ٱ/g, 'ا')
    .replace(/ة/g, 'ه')
    .replace(/[ىی]/g, 'ي')
    .replace(/ک/g, 'ك')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns `normalizeText(text)` with nothing but its letters and digits. */
export function normalizeKey(text: string): string {
  return normalizeText(text).replace(/[^\p{L}\p{N}]/gu, '');
}
