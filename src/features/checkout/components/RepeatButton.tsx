import Repeat from 'lucide-react-native/icons/repeat';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Transaction } from '@/data/api/schema';
import { useIsOnline } from '@/data/connectivity';
import { t } from '@/i18n';
import { openCheckout } from '../checkoutStore';

/** Opens the confirmation of a repeatable transaction. It renders nothing for any other. */
export function RepeatButton({ transaction }: { transaction: Transaction }) {
  const color = useIsOnline() ? 'primary' : 'onSurfaceVariant';
  const intent = transaction.repeatIntent;
  if (!intent) return null;
  return (
    <Touchable
      onPress={() => openCheckout({ intent })}
      style={{ flexDirection: 'row', alignItems: 'center', gap: 4, padding: 14, margin: -14 }}
    >
      <Icon icon={Repeat} size={14} color={color} />
      <Text variant="caption" weight="semibold" color={color}>
        {t('checkout.repeat')}
      </Text>
    </Touchable>
  );
}
