import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import { Banner, RequestErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListSection } from '@/components/ListSection';
import { QueryContent } from '@/components/QueryContent';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SkeletonList } from '@/components/SkeletonBlock';
import { showSnackbar } from '@/components/Snackbar';
import { StaleBanner } from '@/components/StaleBanner';
import { TitleBar } from '@/components/TitleBar';
import type { CardSetup, SavedCard } from '@/data/api/schema';
import { useAddCardMutation, useCardsQuery } from '@/data/queries/cards';
import { localizeText, t } from '@/i18n';
import { SavedCardItem } from '../components/SavedCardItem';
import { SavedCardSheet } from '../components/SavedCardSheet';

export function SavedCardsScreen() {
  const cardsQuery = useCardsQuery();
  const addCard = useAddCardMutation();
  const [selectedCard, setSelectedCard] = useState<SavedCard>();
  const failureReason = addCard.data?.failureReason;
  return (
    <ScreenLayout
      header={<TitleBar title={t('settings.cards.title')} />}
      footer={
        <Button
          icon={Plus}
          label={t('settings.cards.add')}
          requiresConnection
          isLoading={addCard.isPending}
          onPress={() => addCard.mutate(undefined, { onSuccess: announceSetup })}
        />
      }
      onRefresh={cardsQuery.refetch}
    >
      <StaleBanner query={cardsQuery} />
      <RequestErrorBanner error={addCard.error} />
      {failureReason && (
        <Banner
          tone="error"
          title={t('settings.cards.setupFailed')}
          message={localizeText(failureReason)}
        />
      )}
      <QueryContent query={cardsQuery} skeleton={<SkeletonList rowCount={2} />}>
        {cards =>
          cards.length === 0 ? (
            <EmptyState
              icon={CreditCard}
              tone="info"
              title={t('settings.cards.emptyTitle')}
              message={t('settings.cards.emptyMessage')}
            />
          ) : (
            <ListSection>
              {cards.map(card => (
                <SavedCardItem key={card.id} card={card} onPress={() => setSelectedCard(card)} />
              ))}
            </ListSection>
          )
        }
      </QueryContent>
      <Banner tone="neutral" icon={ShieldCheck} message={t('settings.cards.securityNote')} />
      {selectedCard && (
        <SavedCardSheet card={selectedCard} onClose={() => setSelectedCard(undefined)} />
      )}
    </ScreenLayout>
  );
}

function announceSetup({ status, actionUrl }: CardSetup) {
  if (status === 'succeeded') showSnackbar(t('settings.cards.added'));
  if (status === 'pending') {
    showSnackbar(t(actionUrl ? 'settings.cards.setupUnfinished' : 'settings.cards.setupPending'));
  }
}
