import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useDeferredValue, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { SearchInput } from '@/components/SearchInput';
import { TileGrid } from '@/components/TileGrid';
import { TitleBar } from '@/components/TitleBar';
import type { Faq } from '@/data/api/schema';
import { t } from '@/i18n';
import { FaqSearchResults } from '../components/FaqSearchResults';
import { HelpLayout } from '../components/HelpLayout';
import { FAQ_CATEGORY_ICONS, parseFaqCategory } from '../faqCategories';

export function HelpScreen() {
  const [text, setText] = useState('');
  const query = useDeferredValue(text).trim();
  const header = (
    <>
      <TitleBar title={t('help.title')} />
      <SearchInput placeholder={t('help.placeholder')} value={text} onChangeText={setText} />
    </>
  );
  return (
    <HelpLayout header={header}>
      {faqs =>
        query === '' ? (
          <TopicTiles faqs={faqs} />
        ) : (
          <FaqSearchResults query={query} onChangeQuery={setText} />
        )
      }
    </HelpLayout>
  );
}

function TopicTiles({ faqs }: { faqs: Faq[] }) {
  if (faqs.length === 0) {
    return (
      <EmptyState
        icon={LifeBuoy}
        tone="warning"
        title={t('help.emptyTitle')}
        message={t('help.emptyMessage')}
      />
    );
  }
  const categories = new Set(faqs.map(faq => parseFaqCategory(faq.category)));
  const tiles = [...categories].map(category => ({
    ...FAQ_CATEGORY_ICONS[category],
    label: t(`help.categories.${category}`),
    onPress: () => router.push(`/help/topic/${category}`),
  }));
  return <TileGrid title={t('help.topics')} tiles={tiles} />;
}
