import type { TextStyle } from 'react-native';

export type Script = 'latin' | 'arabic';
export type Weight = 'medium' | 'semibold' | 'bold';
/** Each weight is a family of its own, because Android ignores fontWeight on a loaded font. */
export type FontFamilyName = `${Script}-${Weight}`;

export const MAX_FONT_SCALE = 2;
/** For the header, the tabs and other labels that cannot wrap. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

const ARABIC_LINE_HEIGHT = 1.5;
const ARABIC_LETTER = /[\u0621-\u064A]/;

const TYPE_SCALE = {
  title: { fontSize: 22, lineHeight: 28, weight: 'bold' },
  price: { fontSize: 19, lineHeight: 24, weight: 'bold' },
  heading: { fontSize: 18, lineHeight: 24, weight: 'bold' },
  name: { fontSize: 17, lineHeight: 22, weight: 'semibold' },
  input: { fontSize: 17, lineHeight: 22, weight: 'medium' },
  label: { fontSize: 16, lineHeight: 21, weight: 'semibold' },
  body: { fontSize: 15, lineHeight: 20, weight: 'medium' },
  control: { fontSize: 14, lineHeight: 18, weight: 'semibold' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'medium' },
} satisfies Record<string, { fontSize: number; lineHeight: number; weight: Weight }>;

export type TypeVariant = keyof typeof TYPE_SCALE;

/** The Arabic font also has Latin letters. The Latin font has no Arabic ones. */
export function getScript(text: string, isRtl: boolean): Script {
  return isRtl || ARABIC_LETTER.test(text) ? 'arabic' : 'latin';
}

export function getTypeStyle(
  variant: TypeVariant,
  script: Script,
  weight: Weight = TYPE_SCALE[variant].weight,
): Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight'> {
  const { fontSize, lineHeight } = TYPE_SCALE[variant];
  return {
    fontFamily: `${script}-${weight}`,
    fontSize,
    lineHeight: script === 'arabic' ? Math.ceil(fontSize * ARABIC_LINE_HEIGHT) : lineHeight,
  };
}
