import { useLocalSearchParams } from 'expo-router';

import { Card } from '@/components/Card';
import { SupportingText, Text } from '@/components/Text';
import { TintedIcon } from '@/components/TintedIcon';
import { TitleBar } from '@/components/TitleBar';
import type { Faq } from '@/data/api/schema';
import { Column, Row } from '@/design-system/layout';
import { localizeText, t } from '@/i18n';
import { isActionKey } from '@/navigation/actions';
import { FaqActionButton } from '../components/FaqActionButton';
import { FaqList } from '../components/FaqList';
import { HelpLayout } from '../components/HelpLayout';
import { MissingAnswer } from '../components/MissingAnswer';
import { FAQ_CATEGORY_ICONS, listRelatedFaqs, parseFaqCategory } from '../faqCategories';

export function FaqScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <HelpLayout header={<TitleBar title={t('help.title')} />}>
      {faqs => {
        const faq = faqs.find(candidate => candidate.id === id);
        if (!faq) return <MissingAnswer />;
        return (
          <>
            <FaqArticle faq={faq} />
            <FaqList title={t('help.related')} faqs={listRelatedFaqs(faq, faqs)} />
          </>
        );
      }}
    </HelpLayout>
  );
}

function FaqArticle({ faq }: { faq: Faq }) {
  const category = parseFaqCategory(faq.category);
  const { actionKey = '' } = faq;
  return (
    <>
      <Column gap={10} style={{ padding: 4 }}>
        <Row gap={8}>
          <TintedIcon {...FAQ_CATEGORY_ICONS[category]} size={32} />
          <SupportingText weight="medium">{t(`help.categories.${category}`)}</SupportingText>
        </Row>
        <Text role="heading" variant="heading">
          {localizeText(faq.question)}
        </Text>
      </Column>
      <Card style={{ gap: 16 }}>
        <Text selectable>{localizeText(faq.answer)}</Text>
        {isActionKey(actionKey) && <FaqActionButton actionKey={actionKey} />}
      </Card>
    </>
  );
}
