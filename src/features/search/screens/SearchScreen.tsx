import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import { ScreenLayout } from '@/components/ScreenLayout';
import { SearchInput } from '@/components/SearchInput';
import { StaleBanner } from '@/components/StaleBanner';
import { BackButton } from '@/components/TitleBar';
import { useActiveLine } from '@/data/activeLine';
import { useHomeQuery } from '@/data/queries/home';
import { Column, Row } from '@/design-system/layout';
import { parseReference } from '@/domain/search/accountRecords';
import { OfferSheet } from '@/features/offers';
import { t } from '@/i18n';
import { BrowseTiles } from '../components/BrowseTiles';
import { LineSuggestions } from '../components/LineSuggestions';
import { RecentSearches } from '../components/RecentSearches';
import { ReferenceResult } from '../components/ReferenceResult';
import { SearchResults } from '../components/SearchResults';
import { useSearchIndex } from '../hooks/useSearchIndex';
import { saveRecentSearch } from '../recentSearches';

/** The route's `q` is the initial query, and its `offer` opens that offer over the results. */
export function SearchScreen() {
  const params = useLocalSearchParams<{ q?: string; offer?: string }>();
  const [text, setText] = useState(String(params.q ?? ''));
  const query = useDeferredValue(text);

  const header = (
    <Row gap={8}>
      <BackButton />
      <Column flex={1}>
        <SearchInput
          autoFocus
          placeholder={t('search.placeholder')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => saveRecentSearch(text)}
        />
      </Column>
    </Row>
  );

  return (
    <ScreenLayout header={header}>
      <SearchContent query={query} offerId={params.offer} onChangeQuery={setText} />
    </ScreenLayout>
  );
}

interface SearchContentProps {
  query: string;
  offerId: string | undefined;
  onChangeQuery: (query: string) => void;
}

/** Holds the screen's subscriptions, so that a keystroke's own task renders only the field. */
function SearchContent({ query, offerId, onChangeQuery }: SearchContentProps) {
  const line = useActiveLine();
  const homeQuery = useHomeQuery();
  // Also starts to build the index before the first keystroke.
  const { offers } = useSearchIndex().catalog;
  const reference = parseReference(query);
  const isBlank = query.trim() === '';
  const offer = offers.find(({ id }) => id === offerId);

  return (
    <>
      <StaleBanner query={homeQuery} />
      {isBlank && (
        <>
          <RecentSearches onSelect={onChangeQuery} />
          <LineSuggestions line={line} />
          <BrowseTiles lineType={line?.type} />
        </>
      )}
      {reference !== undefined && <ReferenceResult reference={reference} />}
      {!isBlank && !reference && (
        <SearchResults query={query} line={line} onChangeQuery={onChangeQuery} />
      )}
      {offer && line?.type === 'postpaid' && (
        <OfferSheet
          offer={offer}
          index={offers.indexOf(offer)}
          onClose={() => router.setParams({ offer: undefined })}
        />
      )}
    </>
  );
}
