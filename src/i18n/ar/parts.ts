import type { parts as source } from '../en/parts';
import type { ArabicTranslation } from '../translation';

export const parts: ArabicTranslation<typeof source> = {
  title: 'تفاصيل القطعة',
  image: 'صورة القطعة',
  oeNumber: 'رقم OE',
  otherOeNumbers: 'أرقام OE أخرى',
  share: 'مشاركة',
  shareFailed: 'تعذّرت المشاركة. حاول مرة أخرى.',
  confirmed: 'توافق مؤكد',
  notConfirmed: 'غير مؤكد',
  confirmedFor: 'توافق مؤكد مع {{vehicle}}',
  confirmedYear: '{{source}}، لموديل {{yearFrom}}',
  confirmedYears: '{{source}}، لموديلات {{yearFrom}} إلى {{yearTo}}',
  sources: {
    supplier: 'من المورّد',
    catalog: 'من الكتالوج',
  },
  notConfirmedFor: 'التوافق مع {{vehicle}} غير مؤكد',
  notConfirmedReason: 'قد تناسبها، لكن لم يؤكد ذلك مورّد ولا كتالوج.',
  checkWithStore: 'تأكد من رقم القطعة ومواصفات سيارتك مع المتجر قبل الشراء أو التركيب.',
  categories: {
    brakes: 'الفرامل',
    filters: 'الفلاتر',
    ignition: 'الإشعال',
    suspension: 'التعليق',
    electrical: 'الكهرباء',
    cooling: 'التبريد',
    lighting: 'الإنارة',
    engine: 'المحرك',
    steering: 'التوجيه',
    transmission: 'القير',
    climate: 'التكييف',
    body: 'البودي',
    other: 'أخرى',
  },
};
