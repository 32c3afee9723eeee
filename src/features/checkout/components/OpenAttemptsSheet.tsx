import Clock from 'lucide-react-native/icons/clock';

import { AmountText } from '@/components/AmountText';
import { DisclosureIcon } from '@/components/Icon';
import { describeNumber } from '@/components/lines/lineLabels';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import { Sheet } from '@/components/Sheet';
import { TintedIcon } from '@/components/TintedIcon';
import type { PaymentAttempt } from '@/data/paymentAttempts';
import { useLines } from '@/data/queries/home';
import { t } from '@/i18n';

interface OpenAttemptsSheetProps {
  attempts: PaymentAttempt[];
  onSelect: (attempt: PaymentAttempt) => void;
  onClose: () => void;
}

export function OpenAttemptsSheet({ attempts, onSelect, onClose }: OpenAttemptsSheetProps) {
  const lines = useLines();
  return (
    <Sheet title={t('checkout.openAttemptsTitle')} onClose={onClose}>
      <ListSection>
        {attempts.map(attempt => {
          const { intent, quotedTotalFils } = attempt.request;
          return (
            <ListItem
              key={attempt.idempotencyKey}
              leading={<TintedIcon icon={Clock} tone="info" />}
              title={t(intent.type === 'gift' ? 'gifts.gift' : `transactions.types.${intent.type}`)}
              subtitle={describeNumber(attempt.targetMsisdn, lines)}
              trailing={
                <>
                  {quotedTotalFils > 0 && <AmountText fils={quotedTotalFils} />}
                  <DisclosureIcon />
                </>
              }
              onPress={() => onSelect(attempt)}
            />
          );
        })}
      </ListSection>
    </Sheet>
  );
}
