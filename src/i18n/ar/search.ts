import type { search as source } from '../en/search';
import type { ArabicTranslation } from '../translation';

export const search: ArabicTranslation<typeof source> = {
  title: 'البحث',
  modeLabel: 'البحث حسب',
  modes: {
    name: 'الاسم',
    oe: 'رقم OE',
    sku: 'SKU',
    barcode: 'الباركود',
  },
  placeholders: {
    name: 'ما القطعة التي تبحث عنها؟',
    oe: 'رقم القطعة الأصلي',
    sku: 'رمز الصنف لدى المتجر',
    barcode: 'من 8 إلى 14 رقمًا',
  },
  barcodeErrors: {
    not_digits: 'الباركود أرقام فقط. إذا كان فيه حروف فاختر رقم OE أو SKU.',
    too_short: 'الباركود من 8 إلى 14 رقمًا. كتبت {{length}} حتى الآن.',
    too_long: 'الباركود لا يزيد على 14 رقمًا، وقد كتبت {{length}}.',
  },
  recent: 'عمليات البحث الأخيرة',
  clear: 'مسح',
  clearRecent: 'مسح عمليات البحث الأخيرة',
  showAll: 'عرض الكل ({{total}})',
  browse: 'تصفح حسب الفئة',
  category: 'الفئة: {{category}}',
  leaveCategory: 'الخروج من فئة {{category}}',
  partCount_zero: 'لا توجد قطع',
  partCount_one: 'قطعة واحدة',
  partCount_two: 'قطعتان',
  partCount_few: '{{count}} قطع',
  partCount_many: '{{count}} قطعة',
  partCount_other: '{{count}} قطعة',
  partCountOrMore: '{{minimum}} قطعة',
  partialMatch: 'تطابق جزئي',
  corrected: 'نعرض نتائج «{{query}}»',
  omitted: 'لا توجد قطعة فيها كل الكلمات. نعرض النتائج بدون «{{words}}».',
  loadingMore: 'جارٍ تحميل المزيد',
  loadMoreFailed: 'تعذّر تحميل المزيد من القطع.',
  noMatches: {
    title: 'لا توجد نتائج',
    name: 'لا يعرض أي متجر هذه القطعة حاليًا. أرسل صورة وسترد عليك المتاجر القريبة بالسعر.',
    oe: 'لا يعرض أي متجر هذا الرقم حاليًا. أرسل صورة وسترد عليك المتاجر القريبة بالسعر.',
    sku: 'لا يعرض أي متجر هذا الرمز حاليًا. أرسل صورة وسترد عليك المتاجر القريبة بالسعر.',
    barcode: 'لا يعرض أي متجر هذا الباركود حاليًا. أرسل صورة وسترد عليك المتاجر القريبة بالسعر.',
    category: 'لا توجد قطع في هذه الفئة حاليًا. ابحث بالاسم أو اسأل المتاجر القريبة.',
    vehicleCategory: 'لا توجد قطع لسيارتك في هذه الفئة حاليًا. ابحث بالاسم أو اسأل المتاجر القريبة.',
  },
  otherMode: {
    name: {
      message: 'لكنه يطابق اسم إحدى القطع.',
      action: 'ابحث بالاسم',
    },
    oe: {
      message: 'لكنه يطابق رقم OE لإحدى القطع.',
      action: 'ابحث برقم OE',
    },
    sku: {
      message: 'لكنه يطابق رمز SKU لإحدى القطع.',
      action: 'ابحث برمز SKU',
    },
    barcode: {
      message: 'لكنه يطابق باركود إحدى القطع.',
      action: 'ابحث بالباركود',
    },
  },
  quoteDescriptions: {
    oe: 'قطعة رقمها الأصلي {{number}}',
    sku: 'قطعة رمزها {{number}}',
    barcode: 'قطعة باركودها {{number}}',
  },
  scanner: {
    title: 'مسح الباركود',
    rationale: 'وجّه الكاميرا إلى الباركود على العلبة لنجد لك القطعة. لا نلتقط أي صورة ولا نرسلها.',
    aim: 'ضع الباركود داخل الإطار',
    otherCode: 'جرّب الباركود المكوّن من 8 إلى 14 رقمًا',
    typeInstead: 'اكتب الأرقام بنفسك',
  },
};
