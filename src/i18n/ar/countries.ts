import type { countries as source } from '../en/countries';
import type { ArabicTranslation } from '../translation';

export const countries: ArabicTranslation<typeof source> = {
  SA: 'السعودية',
  AE: 'الإمارات',
  KW: 'الكويت',
  QA: 'قطر',
  BH: 'البحرين',
  OM: 'عُمان',
  YE: 'اليمن',
  IQ: 'العراق',
  JO: 'الأردن',
  LB: 'لبنان',
  SY: 'سوريا',
  PS: 'فلسطين',
  EG: 'مصر',
  SD: 'السودان',
  LY: 'ليبيا',
  TN: 'تونس',
  DZ: 'الجزائر',
  MA: 'المغرب',
  MR: 'موريتانيا',
  SO: 'الصومال',
  DJ: 'جيبوتي',
  KM: 'جزر القمر',
};
