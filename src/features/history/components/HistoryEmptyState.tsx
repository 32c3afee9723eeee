import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { t } from '@/i18n';
import { useOpenAction } from '@/navigation/useOpenAction';
import type { HistoryFilter } from '../hooks/useHistoryFilter';

export function HistoryEmptyState({ historyFilter }: { historyFilter: HistoryFilter }) {
  const { filter, isFiltered, clearSelection } = historyFilter;
  const openAction = useOpenAction();
  if (isFiltered) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('history.noResultsTitle')}
        message={t(filter.search ? 'history.noSearchResultsMessage' : 'history.noResultsMessage')}
      >
        <Button variant="secondary" label={t('history.clearFilters')} onPress={clearSelection} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={History} title={t('history.emptyTitle')} message={t('history.emptyMessage')}>
      <Button
        label={t('actions.recharge.label')}
        requiresConnection
        onPress={() => openAction('recharge')}
      />
    </EmptyState>
  );
}
