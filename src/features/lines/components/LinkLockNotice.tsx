import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { useRemainingSeconds } from '@/components/useCurrentTime';
import { t } from '@/i18n';
import { formatCountdown } from '@/i18n/dates';

export interface LinkLock {
  startedAt: number;
  durationSeconds: number;
}

export function LinkLockNotice({ lock, onExpire }: { lock: LinkLock; onExpire: () => void }) {
  const remainingSeconds = useRemainingSeconds(lock.startedAt, lock.durationSeconds);
  useEffect(() => {
    if (remainingSeconds === 0) onExpire();
  }, [remainingSeconds, onExpire]);
  return (
    <EmptyState
      icon={LockKeyhole}
      tone="error"
      title={t('lines.lockedTitle')}
      message={t('lines.lockedMessage')}
    >
      <Text role="timer" variant="figure" isNumeric isCentered>
        {formatCountdown(remainingSeconds)}
      </Text>
    </EmptyState>
  );
}
