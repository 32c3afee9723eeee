import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Banner } from '@/components/Banner';
import { SkeletonList } from '@/components/SkeletonBlock';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { Line } from '@/data/api/schema';
import { t } from '@/i18n';
import { useOpenAction } from '@/navigation/useOpenAction';
import { useSearch } from '../hooks/useSearch';
import { saveRecentSearch } from '../recentSearches';
import { groupResults, type ResultKind, type SearchResult } from '../searchResults';
import { CommandCard } from './CommandCard';
import { NoResults } from './NoResults';
import { ResultRow } from './ResultRow';
import { ResultOverview, ScopedResults } from './ResultSections';
import { ScopeChips } from './ScopeChips';

const ROUTE_PREFIXES = {
  service: '/services?service=',
  faq: '/help/',
  store: '/store/',
  line: '/line?lineId=',
  invoice: '/invoices/',
};

interface SearchResultsProps {
  query: string;
  line: Line | undefined;
  onChangeQuery: (query: string) => void;
}

export function SearchResults({ query, line, onChangeQuery }: SearchResultsProps) {
  const { results, command, suggestion, highlightText, isLoading, isIncomplete, retryLoading } =
    useSearch(query, line);
  const openAction = useOpenAction();
  const [scope, setScope] = useState<ResultKind>();
  const groups = groupResults(results);
  const scopedGroup = groups.find(group => group.kind === scope);
  const isEmpty = results.length === 0 && !command;
  useAnnouncement(isLoading ? undefined : t('search.resultCount', { count: results.length }));

  function finishSearch() {
    Keyboard.dismiss();
    saveRecentSearch(query);
  }

  function openResult({ kind, item }: SearchResult) {
    finishSearch();
    if (kind === 'action') openAction(item.id);
    // Offers is a tab and has no way back, so its sheet opens over the results.
    else if (kind === 'offer') router.setParams({ offer: item.id });
    else router.push(ROUTE_PREFIXES[kind] + encodeURIComponent(item.id));
  }

  const renderRow = (result: SearchResult) => (
    <ResultRow
      key={result.item.id}
      result={result}
      activeLineId={line?.id}
      highlightText={highlightText}
      onPress={() => openResult(result)}
    />
  );

  if (isEmpty && isLoading) return <SkeletonList rowCount={4} />;
  return (
    <>
      {groups.length > 0 && (
        <ScopeChips groups={groups} scope={scopedGroup?.kind} onChange={setScope} />
      )}
      {isIncomplete && (
        <Banner
          tone="warning"
          message={t('search.incomplete')}
          action={{ label: t('common.retry'), onPress: retryLoading }}
        />
      )}
      {isEmpty && <NoResults query={query} suggestion={suggestion} onChangeQuery={onChangeQuery} />}
      {command && !scopedGroup && <CommandCard command={command} onOpen={finishSearch} />}
      {scopedGroup && <ScopedResults key={scope} group={scopedGroup} renderRow={renderRow} />}
      {!scopedGroup && groups.length > 0 && (
        <ResultOverview
          bestResult={command ? undefined : results[0]}
          groups={groups}
          renderRow={renderRow}
          onSelectScope={setScope}
        />
      )}
    </>
  );
}
