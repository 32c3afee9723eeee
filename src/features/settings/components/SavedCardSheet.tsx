import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { RequestErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DestructiveActionSheet } from '@/components/DestructiveActionSheet';
import { Sheet } from '@/components/Sheet';
import { showSnackbar } from '@/components/Snackbar';
import { formatCard } from '@/components/transactions/transactionLabels';
import type { SavedCard } from '@/data/api/schema';
import { useRemoveCardMutation, useSetDefaultCardMutation } from '@/data/queries/cards';
import { t } from '@/i18n';
import { describeExpiry } from './SavedCardItem';

export function SavedCardSheet({ card, onClose }: { card: SavedCard; onClose: () => void }) {
  const setDefaultCard = useSetDefaultCardMutation(card.id);
  const removeCard = useRemoveCardMutation(card.id);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  function closeWithMessage(message: string) {
    showSnackbar(message);
    onClose();
  }

  if (isConfirmingRemoval) {
    return (
      <DestructiveActionSheet
        title={t('settings.cards.removeTitle', { card: formatCard(card) })}
        message={t('settings.cards.removeMessage')}
        confirmLabel={t('settings.cards.remove')}
        mutation={removeCard}
        onConfirm={() =>
          removeCard.mutate(undefined, {
            onSuccess: () => closeWithMessage(t('settings.cards.removed')),
          })
        }
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={formatCard(card)}
      subtitle={describeExpiry(card)}
      isLocked={setDefaultCard.isPending}
      onClose={onClose}
    >
      <RequestErrorBanner error={setDefaultCard.error} />
      {!card.isDefault && !card.expired && (
        <Button
          icon={Star}
          label={t('settings.cards.makeDefault')}
          requiresConnection
          isLoading={setDefaultCard.isPending}
          onPress={() =>
            setDefaultCard.mutate(undefined, {
              onSuccess: () => closeWithMessage(t('settings.cards.defaultChanged')),
            })
          }
        />
      )}
      <Button
        variant="destructive"
        icon={Trash2}
        label={t('settings.cards.remove')}
        requiresConnection
        isDisabled={setDefaultCard.isPending}
        onPress={() => setIsConfirmingRemoval(true)}
      />
    </Sheet>
  );
}
