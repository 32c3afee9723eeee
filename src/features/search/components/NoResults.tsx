import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import SearchX from 'lucide-react-native/icons/search-x';

import { Button } from '@/components/Button';
import { IllustratedMessage } from '@/components/EmptyState';
import { Column } from '@/design-system/layout';
import { joinParts } from '@/domain/text/bidi';
import { t } from '@/i18n';
import { SpellingSuggestion } from './SpellingSuggestion';

interface NoResultsProps {
  query: string;
  suggestion: string | undefined;
  onChangeQuery: (query: string) => void;
}

/** Sits at the top rather than in the centre, so that the keyboard does not cover it. */
export function NoResults({ query, suggestion, onChangeQuery }: NoResultsProps) {
  return (
    <>
      <SpellingSuggestion suggestion={suggestion} onAccept={onChangeQuery} />
      <Column align="center" gap={16} style={{ paddingTop: 8 }}>
        <IllustratedMessage
          icon={SearchX}
          tone="neutral"
          title={t('search.noResultsTitle')}
          message={t('search.noResultsMessage', { query: joinParts(query.trim()) })}
        />
        <Button
          variant="secondary"
          icon={LifeBuoy}
          label={t('search.openHelp')}
          onPress={() => router.push('/help')}
        />
      </Column>
    </>
  );
}
