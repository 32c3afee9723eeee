export const documents = {
  createdAt: 'أُنشئ عبر تطبيق صلة في {{time}} بتوقيت عمّان.',
};
