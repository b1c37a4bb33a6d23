import type { favourites as source } from '../en/favourites';
import type { ArabicTranslation } from '../translation';

export const favourites: ArabicTranslation<typeof source> = {
  title: 'المفضلة',
  save: 'حفظ',
  saved: 'محفوظة',
  saveOffer: 'احفظ عرض {{name}}',
  removeOffer: 'أزل عرض {{name}} من المفضلة',
  remove: 'أزل {{name}} من المفضلة',
  removed: 'تمت الإزالة من المفضلة',
  undo: 'تراجع',
  previousPrice: 'كان {{amount}}',
  savedPrice: 'السعر عند الحفظ',
  unlisted: 'لم يعد معروضًا',
  empty: {
    title: 'لا توجد مفضلة بعد',
    message: 'اضغط النجمة على أي قطعة أو عرض لتجده هنا وتتابع سعره.',
  },
};
