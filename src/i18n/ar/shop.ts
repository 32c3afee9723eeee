export const shop = {
  title: 'المتجر',
  offlineTitle: 'المتجر يحتاج إلى اتصال بالإنترنت',
  offlineMessage: 'سيفتح فور عودة الاتصال.',
  failedTitle: 'تعذّر فتح المتجر',
  failedMessage: 'قد يكون مشغولاً. حاول مرة أخرى بعد قليل.',
};
