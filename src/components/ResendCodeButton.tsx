import { t } from '@/i18n';
import { formatCountdown } from '@/i18n/dates';
import { LinkButton } from './LinkButton';
import { SupportingText } from './Text';
import { useRemainingSeconds } from './useCurrentTime';

interface ResendCodeButtonProps {
  sentAt: number;
  delaySeconds: number;
  isSending: boolean;
  onResend: () => void;
}

export function ResendCodeButton({
  sentAt,
  delaySeconds,
  isSending,
  onResend,
}: ResendCodeButtonProps) {
  const remainingSeconds = useRemainingSeconds(sentAt, delaySeconds);
  if (isSending) return <SupportingText>{t('common.sending')}</SupportingText>;
  if (remainingSeconds === 0)
    return <LinkButton label={t('common.resendCode')} onPress={onResend} />;
  return (
    <SupportingText>
      {t('common.resendCodeIn', { time: formatCountdown(remainingSeconds) })}
    </SupportingText>
  );
}
