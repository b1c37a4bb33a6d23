import type { common as source } from '../en/common';
import type { ArabicTranslation } from '../translation';

export const common: ArabicTranslation<typeof source> = {
  appName: 'صامولة',
  otherLanguage: 'EN',
  switchLanguage: 'التبديل إلى الإنجليزية، English',
  back: 'رجوع',
  cancel: 'إلغاء',
  close: 'إغلاق',
  delete: 'حذف',
  dismiss: 'إخفاء',
  dismissHint: 'يغلق هذه النافذة',
  retry: 'أعد المحاولة',
  loading: 'جارٍ التحميل',
  optional: '(اختياري)',
  clearText: 'مسح النص',
  openSettings: 'افتح إعدادات الجوال',
  searchParts: 'ابحث عن قطع غيار',
  offline: 'غير متصل. نعرض المحفوظ على جوالك.',
  offlineCopy: 'غير متصل. نعرض نتائج محفوظة {{age}}.',
  discard: {
    title: 'تجاهل التعديلات؟',
    message: 'ما كتبته لم يُحفظ بعد.',
    cancel: 'متابعة التعديل',
    confirm: 'تجاهل',
  },
  picker: {
    noMatches: 'لا يوجد ما يطابق بحثك. تأكد من الكتابة.',
    typeName: 'اكتب الاسم في الخانة أعلاه.',
    useText: 'استخدم «{{text}}»',
  },
  images: {
    missing: 'لا توجد صورة',
    position: 'صورة {{position}} من {{total}}',
    open: 'افتح الصورة {{position}} من {{total}}',
    previous: 'الصورة السابقة',
    next: 'الصورة التالية',
  },
};
