import type { filters as source } from '../en/filters';
import type { ArabicTranslation } from '../translation';

export const filters: ArabicTranslation<typeof source> = {
  title: 'تصفية',
  chipWithTotal: 'تصفية · {{total}}',
  priceIn: 'السعر ({{currency}})',
  minPrice: {
    label: 'أقل سعر',
    placeholder: 'من',
  },
  maxPrice: {
    label: 'أعلى سعر',
    placeholder: 'إلى',
  },
  errors: {
    invalid: 'اكتب سعرًا مثل 150 أو 149.50.',
    ambiguous: 'هذا السعر يُقرأ بطريقتين. اكتبه بدون فاصل الآلاف.',
    inverted: 'يجب ألا يزيد أقل سعر على أعلى سعر.',
  },
  checkPrice: 'صحّح السعر لتطبيق التصفية.',
  maxDistance: 'أقصى مسافة (كم)',
  anyDistance: 'الكل',
  inStock: 'المتوفر فقط',
  stores: 'المتاجر',
  otherStores: 'متاجر خارج هذه النتائج ({{total}})',
  apply: 'تطبيق',
  reset: 'إعادة ضبط',
  hidden: {
    title: 'التصفية تخفي كل العروض',
    message: 'توجد نتائج، لكن لا شيء منها يطابق التصفية التي اخترتها.',
    action: 'إعادة ضبط التصفية',
  },
};
