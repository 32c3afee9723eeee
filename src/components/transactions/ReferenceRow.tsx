import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';

import { isolateLtr } from '@/domain/text/bidi';
import { t } from '@/i18n';
import { Icon } from '../Icon';
import { showSnackbar } from '../Snackbar';
import { Touchable } from '../Touchable';
import { ValueRow } from '../ValueRow';

export function ReferenceRow({ reference }: { reference: string }) {
  async function copyReference() {
    await setStringAsync(reference);
    showSnackbar(t('transactions.referenceCopied'));
  }
  return (
    <Touchable aria-label={t('transactions.copyReference', { reference })} onPress={copyReference}>
      <ValueRow
        label={t('transactions.reference')}
        value={isolateLtr(reference)}
        trailing={<Icon icon={Copy} size={16} color="primary" />}
      />
    </Touchable>
  );
}
