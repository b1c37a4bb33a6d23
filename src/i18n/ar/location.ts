import type { location as source } from '../en/location';
import type { ArabicTranslation } from '../translation';

export const location: ArabicTranslation<typeof source> = {
  title: 'الموقع',
  nearMe: 'بالقرب مني',
  set: 'حدد موقعك',
  change: 'الموقع: {{name}}',
  clear: 'بدون موقع',
  required: 'حدد موقعك لترى المسافات وترتب وتصفّي حسبها.',
  gps: {
    title: 'استخدم موقعي',
    hint: 'لترتيب المتاجر حسب المسافة',
    inUse: 'مستخدم الآن. اضغط لتحديثه.',
    pending: 'نحدد موقعك…',
  },
  failures: {
    denied: 'لم تسمح باستخدام الموقع. اختر مدينتك، أو اضغط «استخدم موقعي» للسماح به.',
    blocked: 'إذن الموقع مغلق لصامولة. فعّله من إعدادات الجوال، أو اختر مدينتك.',
    services_off: 'خدمات الموقع مغلقة في جوالك. شغّلها، أو اختر مدينتك.',
    timeout: 'تأخر تحديد موقعك. جرّب في مكان مكشوف، أو اختر مدينتك.',
    unavailable: 'تعذّر تحديد موقعك. حاول مرة أخرى، أو اختر مدينتك.',
  },
  searchCity: 'ابحث عن مدينة',
  citiesWithStores: 'مدن فيها متاجر',
  typeCity: 'اكتب اسم مدينتك.',
  noCity: 'لم نجد مدينة بهذا الاسم. تأكد من الكتابة، أو جرّب أقرب مدينة كبيرة.',
  centreHint: 'عند اختيار مدينة تُحسب المسافات من وسطها.',
  fromCentre: 'المسافات محسوبة من وسط {{city}}.',
};
