import { useLocalSearchParams } from 'expo-router';

import { TitleBar } from '@/components/TitleBar';
import { t } from '@/i18n';
import { FaqList } from '../components/FaqList';
import { HelpLayout } from '../components/HelpLayout';
import { MissingAnswer } from '../components/MissingAnswer';
import { parseFaqCategory } from '../faqCategories';

export function HelpTopicScreen() {
  const category = parseFaqCategory(useLocalSearchParams<{ category: string }>().category);
  return (
    <HelpLayout header={<TitleBar title={t(`help.categories.${category}`)} />}>
      {faqs => {
        const topicFaqs = faqs.filter(faq => parseFaqCategory(faq.category) === category);
        return topicFaqs.length > 0 ? <FaqList faqs={topicFaqs} /> : <MissingAnswer />;
      }}
    </HelpLayout>
  );
}
