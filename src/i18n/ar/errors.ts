import type { errors as source } from '../en/errors';
import type { ArabicTranslation } from '../translation';

export const errors: ArabicTranslation<typeof source> = {
  title: 'حدث خطأ',
  offlineTitle: 'لا يوجد اتصال',
  crash: 'تعذّر عرض هذه الشاشة. بياناتك المحفوظة بأمان.',
  deviceStorage: 'تعذّر حفظ التغيير على جوالك. وفّر بعض المساحة وحاول مرة أخرى.',
  codes: {
    unreachable: 'تعذّر الاتصال بصامولة. تأكد من الإنترنت وحاول مرة أخرى.',
    unauthorized: 'انتهت جلستك وبدأت كزائر جديد. حاول مرة أخرى.',
    rate_limited: 'طلبات كثيرة. انتظر دقيقة وحاول مرة أخرى.',
    invalid_input: 'لم تُقبل بعض البيانات. راجعها وحاول مرة أخرى.',
    not_found: 'هذا العنصر لم يعد متاحًا.',
    duplicate_vin: 'لديك سيارة محفوظة برقم الهيكل نفسه.',
    vehicle_limit_reached: 'الحد الأقصى 10 سيارات. احذف سيارة لتضيف غيرها.',
    internal_error: 'المشكلة من عندنا. حاول مرة أخرى.',
  },
  notFound: {
    route: {
      title: 'هذا الرابط لا يعمل',
      message: 'قد يكون ناقصًا، أو من إصدار أحدث من صامولة.',
    },
    part: {
      title: 'هذه القطعة غير معروضة',
      message: 'ربما سُحبت من العرض. ابحث عنها بالاسم أو بالرقم.',
    },
    offers: {
      title: 'هذه العروض لم تعد متاحة',
      message: 'ابحث عن القطعة لترى عروضها الحالية.',
    },
    vehicle: {
      title: 'هذه السيارة ليست ضمن سياراتك',
      message: 'ربما حُذفت، أو أنها من جلسة سابقة.',
    },
    quote: {
      title: 'هذا الطلب غير متاح',
      message: 'ربما حُذف، أو أنه من جلسة سابقة.',
    },
  },
};
