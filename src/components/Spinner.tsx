import { ActivityIndicator } from 'react-native';

import { useColors } from '@/design-system/useColors';
import { t } from '@/i18n';

export function Spinner() {
  return <ActivityIndicator aria-label={t('common.loading')} color={useColors().primary} />;
}
