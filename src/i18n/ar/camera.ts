import type { camera as source } from '../en/camera';
import type { ArabicTranslation } from '../translation';

export const camera: ArabicTranslation<typeof source> = {
  torchOn: 'شغّل الكشاف',
  torchOff: 'أطفئ الكشاف',
  undetermined: {
    title: 'استخدم الكاميرا',
    action: 'متابعة',
  },
  denied: {
    title: 'لم تسمح باستخدام الكاميرا',
    message: 'اسمح بالكاميرا لتستخدمها هنا. لا تعمل إلا وهذه الشاشة مفتوحة.',
    action: 'اسمح بالكاميرا',
  },
  blocked: {
    title: 'إذن الكاميرا مغلق',
    message: 'فعّل الكاميرا لصامولة من إعدادات الجوال ثم ارجع إلى هنا.',
    action: 'افتح إعدادات الجوال',
  },
  failed: {
    title: 'تعذّر تشغيل الكاميرا',
    message: 'ربما يستخدمها تطبيق آخر. أغلقه وحاول مرة أخرى.',
    action: 'أعد المحاولة',
  },
};
