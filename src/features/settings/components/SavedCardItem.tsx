import CreditCard from 'lucide-react-native/icons/credit-card';

import { DisclosureIcon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { SupportingText } from '@/components/Text';
import { TintedIcon } from '@/components/TintedIcon';
import { formatCard } from '@/components/transactions/transactionLabels';
import type { SavedCard } from '@/data/api/schema';
import { t } from '@/i18n';

export function SavedCardItem({ card, onPress }: { card: SavedCard; onPress: () => void }) {
  return (
    <ListItem
      leading={<TintedIcon icon={CreditCard} tone={card.expired ? 'error' : 'info'} />}
      title={formatCard(card)}
      subtitle={
        <SupportingText color={card.expired ? 'error' : 'onSurfaceVariant'}>
          {card.isDefault && (
            <SupportingText weight="semibold" color="primary">
              {`${t('settings.cards.default')} · `}
            </SupportingText>
          )}
          {describeExpiry(card)}
        </SupportingText>
      }
      trailing={<DisclosureIcon />}
      onPress={onPress}
    />
  );
}

export function describeExpiry({ expired, expiry }: SavedCard): string {
  return t(expired ? 'settings.cards.expiredOn' : 'checkout.cardExpires', { expiry });
}
