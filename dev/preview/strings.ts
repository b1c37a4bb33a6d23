const STRINGS = {
  en: {
    allow: 'Allow',
    deny: 'Don’t allow',
    close: 'Close',
    copy: 'Copy',
    cameraPermission: 'Allow Samoola to use the camera?',
    cameraPermissionDetail: 'This preview shows a drawn part instead of a camera.',
    locationPermission: 'Allow Samoola to use your location?',
    locationPermissionDetail: 'This preview places you in Riyadh.',
    dialer: 'A phone opens its dialer here',
    maps: 'A phone opens its maps app here',
    settings: 'A phone opens its settings here',
    settingsDetail: 'Allow the camera and your location in this preview?',
    share: 'Share',
    scan: 'Tap to scan this barcode',
  },
  ar: {
    allow: 'السماح',
    deny: 'عدم السماح',
    close: 'إغلاق',
    copy: 'نسخ',
    cameraPermission: 'السماح لصامولة باستخدام الكاميرا؟',
    cameraPermissionDetail: 'تعرض هذه المعاينة رسمًا بدل الكاميرا.',
    locationPermission: 'السماح لصامولة باستخدام موقعك؟',
    locationPermissionDetail: 'تضعك هذه المعاينة في الرياض.',
    dialer: 'هنا يفتح الجوال تطبيق الاتصال',
    maps: 'هنا يفتح الجوال تطبيق الخرائط',
    settings: 'هنا يفتح الجوال الإعدادات',
    settingsDetail: 'السماح بالكاميرا والموقع في هذه المعاينة؟',
    share: 'مشاركة',
    scan: 'اضغط لمسح هذا الباركود',
  },
};

/** Returns the words of the simulated system dialogs, in the app's current language. */
export function getStrings(): (typeof STRINGS)['en'] {
  return STRINGS[document.documentElement.lang === 'ar' ? 'ar' : 'en'];
}
