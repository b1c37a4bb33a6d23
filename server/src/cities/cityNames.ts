import { normalizeText } from '@/core/text';

/** The Arabic article, and its transliterations as a word of their own: Al Khobar, Ar Riyad. */
const ARTICLE = /(?<=^| )(ال(?=\S)|([ae]l|a[dnrstz]|a[dst]h) )/g;

/** Returns the normalised words of `name`, separated by one space. Ta'if stays one word. */
export function normalizeCityName(name: string): string {
  return normalizeText(name)
    .replace(/['‘’ʻʼʿʾ`]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

export function removeArticles(normalizedName: string): string {
  return normalizedName.replace(ARTICLE, '');
}

/**
 * Returns the consonants on which the transliterations of a name agree: Tabuk and Tabouk both give
 * "tbk". A name in Arabic script gives ''.
 */
export function getPhoneticKey(normalizedName: string): string {
  return removeArticles(normalizedName)
    .replace(/^[ae]l|h\b/g, '')
    .replace(/[cq]/g, 'k')
    .replace(/g/g, 'j')
    .replace(/[aeiouwy]|[^a-z]/g, '')
    .replace(/(.)\1+/g, '$1');
}
