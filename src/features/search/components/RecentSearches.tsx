import Clock from 'lucide-react-native/icons/clock';

import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { LinkButton } from '@/components/LinkButton';
import { SectionHeading } from '@/components/ListSection';
import { Column } from '@/design-system/layout';
import { t } from '@/i18n';
import { clearRecentSearches, useRecentSearchesStore } from '../recentSearches';

export function RecentSearches({ onSelect }: { onSelect: (query: string) => void }) {
  const queries = useRecentSearchesStore(state => state.queries);
  if (queries.length === 0) return null;
  return (
    <Column gap={8}>
      <SectionHeading
        title={t('search.recent')}
        trailing={<LinkButton label={t('search.clear')} onPress={clearRecentSearches} />}
      />
      <ChipBar>
        {queries.map(query => (
          <Chip key={query} icon={Clock} label={query} onPress={() => onSelect(query)} />
        ))}
      </ChipBar>
    </Column>
  );
}
