import CreditCard from 'lucide-react-native/icons/credit-card';

import { DisclosureIcon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { StatusTag } from '@/components/StatusTag';
import { TintedIcon } from '@/components/TintedIcon';
import { formatCard } from '@/components/transactions/transactionLabels';
import type { SavedCard } from '@/data/api/schema';
import { Row } from '@/design-system/layout';
import { t } from '@/i18n';

export function SavedCardItem({ card, onPress }: { card: SavedCard; onPress: () => void }) {
  return (
    <ListItem
      leading={<TintedIcon icon={CreditCard} tone={card.expired ? 'neutral' : 'info'} />}
      title={formatCard(card)}
      subtitle={describeExpiry(card)}
      trailing={
        <Row gap={4}>
          {card.isDefault && <StatusTag tone="primary" label={t('settings.cards.default')} />}
          {card.expired && <StatusTag tone="error" label={t('settings.cards.expired')} />}
          <DisclosureIcon />
        </Row>
      }
      onPress={onPress}
    />
  );
}

export function describeExpiry({ expired, expiry }: SavedCard): string {
  return t(expired ? 'settings.cards.expiredOn' : 'checkout.cardExpires', { expiry });
}
