import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from '@/components/EmptyState';
import { SkeletonList } from '@/components/SkeletonBlock';
import { useAnnouncement } from '@/components/useAnnouncement';
import { HighlightedText, SpellingSuggestion, useCatalogSearch } from '@/features/search';
import { t } from '@/i18n';
import { FaqList } from './FaqList';

const MAX_RESULT_COUNT = 10;

interface FaqSearchResultsProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function FaqSearchResults({ query, onChangeQuery }: FaqSearchResultsProps) {
  const { results, suggestion, highlightText, isLoading } = useCatalogSearch(query, {
    kind: 'faq',
  });
  const faqs = results
    .flatMap(({ kind, item }) => (kind === 'faq' ? item : []))
    .slice(0, MAX_RESULT_COUNT);
  useAnnouncement(isLoading ? undefined : t('search.resultCount', { count: faqs.length }));

  if (faqs.length > 0) {
    return (
      <FaqList
        faqs={faqs}
        renderQuestion={question => <HighlightedText segments={highlightText(question)} />}
      />
    );
  }
  if (isLoading) return <SkeletonList rowCount={3} />;
  return (
    <>
      <SpellingSuggestion suggestion={suggestion} onAccept={onChangeQuery} />
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('search.noResultsTitle')}
        message={t('help.noResultsMessage')}
      />
    </>
  );
}
