import { router } from 'expo-router';
import CardSim from 'lucide-react-native/icons/card-sim';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { t } from '@/i18n';

export function NoLinesState() {
  return (
    <EmptyState icon={CardSim} title={t('lines.emptyTitle')} message={t('lines.emptyMessage')}>
      <Button icon={Plus} label={t('lines.add')} onPress={() => router.navigate('/add-line')} />
    </EmptyState>
  );
}
