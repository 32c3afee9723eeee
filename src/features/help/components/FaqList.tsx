import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DisclosureIcon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import type { Faq } from '@/data/api/schema';
import { localizeText } from '@/i18n';

interface FaqListProps {
  title?: string;
  faqs: Faq[];
  renderQuestion?: (question: string) => ReactNode;
}

export function FaqList({ title, faqs, renderQuestion }: FaqListProps) {
  if (faqs.length === 0) return null;
  return (
    <ListSection title={title}>
      {faqs.map(faq => {
        const question = localizeText(faq.question);
        return (
          <ListItem
            key={faq.id}
            title={renderQuestion?.(question) ?? question}
            trailing={<DisclosureIcon />}
            onPress={() => router.push(`/help/${encodeURIComponent(faq.id)}`)}
          />
        );
      })}
    </ListSection>
  );
}
