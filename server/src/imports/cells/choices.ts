import type { Condition } from '@/core/schemas/common';
import type { Category, CompatibilitySource } from '@/core/schemas/parts';
import { normalizeKey } from '@/core/text';

import { CellError, type Cell, type CellParser } from '../row';

type ChoiceFinder<Choice> = (cell: Cell) => Choice | undefined;

/** Each choice is selected by its own name and by its aliases, in any case and punctuation. */
function createChoiceFinder<Choice extends string>(
  aliasesByChoice: Record<Choice, string[]>,
): ChoiceFinder<Choice> {
  const choicesByName = new Map<Cell, Choice>();
  for (const choice in aliasesByChoice) {
    for (const name of [choice, ...aliasesByChoice[choice]]) {
      choicesByName.set(name, choice).set(normalizeKey(name) || name, choice);
    }
  }
  return (cell) => choicesByName.get(cell) ?? choicesByName.get(normalizeKey(String(cell)));
}

function requireChoice<Choice>(findChoice: ChoiceFinder<Choice>, fix: string): CellParser<Choice> {
  return (cell) => {
    const choice = findChoice(cell);
    if (choice === undefined) throw new CellError(fix);
    return choice;
  };
}

export const parseCondition = requireChoice(
  createChoiceFinder<Condition>({
    new: ['brand new', 'جديد', 'جديدة'],
    used: ['second hand', 'مستعمل', 'مستعملة', 'مستخدم', 'مستخدمة', 'تشليح'],
    refurbished: ['remanufactured', 'reconditioned', 'rebuilt', 'مجدد', 'مجددة', 'معاد تصنيعه'],
  }),
  'must be new, used or refurbished (جديد، مستعمل، مجدد)',
);

export const parseSource = requireChoice(
  createChoiceFinder<CompatibilitySource>({
    supplier: ['مورد', 'المورد'],
    catalog: ['catalogue', 'كتالوج', 'الكتالوج', 'كاتالوج'],
  }),
  'must be supplier or catalog (مورد، كتالوج)',
);

const findCurrency = createChoiceFinder<string>({
  ...Object.fromEntries(Intl.supportedValuesOf('currency').map((code) => [code, []])),
  SAR: ['SR', 'ر.س', 'ريال سعودي'],
  AED: ['درهم إماراتي'],
  KWD: ['KD', 'د.ك', 'دينار كويتي'],
  QAR: ['QR', 'ر.ق', 'ريال قطري'],
  BHD: ['BD', 'د.ب', 'دينار بحريني'],
  OMR: ['RO', 'ر.ع', 'ريال عماني'],
  JOD: ['JD', 'دينار أردني'],
  IQD: ['د.ع', 'دينار عراقي'],
  EGP: ['LE', 'ج.م', 'جنيه مصري'],
  USD: ['$', 'دولار أمريكي'],
  EUR: ['€', 'يورو'],
});

/** Each of these names several currencies, so it can label a price but not select its currency. */
const SHARED_CURRENCY_NAMES = [
  { names: ['ريال', 'riyal'], currencies: ['SAR', 'QAR', 'OMR', 'YER'] },
  { names: ['درهم', 'dirham', 'Dh', 'Dhs'], currencies: ['AED', 'MAD'] },
  { names: ['دينار', 'dinar'], currencies: ['KWD', 'BHD', 'JOD', 'IQD', 'LYD', 'TND', 'DZD'] },
  { names: ['جنيه'], currencies: ['EGP', 'SDG'] },
  { names: ['د.إ'], currencies: ['AED', 'JOD'] },
];

export function isCurrencyLabel(label: string, currency: string): boolean {
  const isSharedName = SHARED_CURRENCY_NAMES.some(
    ({ names, currencies }) =>
      currencies.includes(currency) && names.map(normalizeKey).includes(normalizeKey(label)),
  );
  return isSharedName || findCurrency(label) === currency;
}

export const parseCurrency = requireChoice(
  findCurrency,
  'must be a three-letter ISO 4217 code, such as SAR',
);

export const findCategory = createChoiceFinder<Category>({
  brakes: ['brake', 'فرامل', 'الفرامل', 'مكابح'],
  filters: ['filter', 'فلاتر', 'الفلاتر'],
  ignition: ['إشعال', 'الإشعال'],
  suspension: ['تعليق', 'التعليق', 'عفشة'],
  electrical: ['electrics', 'كهرباء', 'الكهرباء'],
  cooling: ['تبريد', 'التبريد'],
  lighting: ['lights', 'إضاءة', 'الإضاءة', 'إنارة', 'الإنارة'],
  engine: ['محرك', 'المحرك'],
  steering: ['توجيه', 'التوجيه'],
  transmission: ['gearbox', 'ناقل الحركة', 'قير'],
  climate: ['air conditioning', 'تكييف', 'التكييف'],
  body: ['هيكل', 'الهيكل', 'بودي'],
  other: ['أخرى'],
});
