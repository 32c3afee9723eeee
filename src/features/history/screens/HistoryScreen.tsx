import { router, useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { ScreenLayout } from '@/components/ScreenLayout';
import { SearchInput } from '@/components/SearchInput';
import { TitleBar } from '@/components/TitleBar';
import { ToolbarButton } from '@/components/ToolbarButton';
import { t } from '@/i18n';
import { FilterBar } from '../components/FilterBar';
import { HistoryEmptyState } from '../components/HistoryEmptyState';
import { StatementSheet } from '../components/StatementSheet';
import { SummaryCard } from '../components/SummaryCard';
import { TransactionList } from '../components/TransactionList';
import { useHistoryFilter } from '../hooks/useHistoryFilter';

export function HistoryTabScreen() {
  return <HistoryView titleKind="tab" />;
}

export function HistoryScreen() {
  const { search, lineId } = useLocalSearchParams<{ search?: string; lineId?: string }>();
  // A link with another search resets the filters.
  return (
    <HistoryView key={search} titleKind="back" initialSearchText={search} initialLineId={lineId} />
  );
}

interface HistoryViewProps {
  titleKind: 'tab' | 'back';
  initialSearchText?: string;
  initialLineId?: string;
}

function HistoryView({ titleKind, initialSearchText, initialLineId }: HistoryViewProps) {
  const { sheet } = useLocalSearchParams<{ sheet?: string }>();
  const historyFilter = useHistoryFilter({ searchText: initialSearchText, lineId: initialLineId });
  const { filter, selection, today, updateSelection } = historyFilter;
  const { searchText } = selection;
  const isSearching = searchText !== undefined;

  const toolbarButtons = (
    <>
      <ToolbarButton
        icon={isSearching ? X : Search}
        label={t(isSearching ? 'history.closeSearch' : 'history.search')}
        onPress={() => updateSelection({ searchText: isSearching ? undefined : '' })}
      />
      <ToolbarButton
        icon={Download}
        label={t('history.statement.open')}
        onPress={() => router.setParams({ sheet: 'statement' })}
      />
    </>
  );
  return (
    <ScreenLayout
      hasOwnScroll
      header={
        <>
          <TitleBar kind={titleKind} title={t('history.title')} actions={toolbarButtons} />
          {isSearching && (
            <SearchInput
              autoFocus={searchText === ''}
              placeholder={t('history.searchPlaceholder')}
              value={searchText}
              onChangeText={text => updateSelection({ searchText: text })}
            />
          )}
          <FilterBar historyFilter={historyFilter} />
        </>
      }
    >
      <TransactionList
        filter={filter}
        header={<SummaryCard filter={filter} today={today} />}
        emptyState={<HistoryEmptyState historyFilter={historyFilter} />}
      />
      {sheet === 'statement' && (
        <StatementSheet
          historyFilter={historyFilter}
          onClose={() => router.setParams({ sheet: undefined })}
        />
      )}
    </ScreenLayout>
  );
}
