import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';

import { FormIntro } from '@/components/FormIntro';
import { LinkButton } from '@/components/LinkButton';
import { OneTimeCodeField } from '@/components/OneTimeCodeField';
import { ResendCodeButton } from '@/components/ResendCodeButton';
import { showSnackbar } from '@/components/Snackbar';
import { Spinner } from '@/components/Spinner';
import { useRemainingSeconds } from '@/components/useCurrentTime';
import { describeError } from '@/data/api/errors';
import { useLines } from '@/data/queries/home';
import { useVerifyLinkMutation, type PendingLink } from '@/data/queries/lines';
import { Row } from '@/design-system/layout';
import { playResultHaptic } from '@/device/haptics';
import { formatMsisdn } from '@/domain/lines/msisdn';
import { t } from '@/i18n';
import { formatCountdown } from '@/i18n/dates';
import { navigateToStart } from '@/navigation/stack';

const CODE_LENGTH = 4;

interface LinkCodeFormProps {
  link: PendingLink;
  isResending: boolean;
  onResend: () => void;
  onChangeNumber: () => void;
  onError: (error: unknown) => void;
}

export function LinkCodeForm({
  link,
  isResending,
  onResend,
  onChangeNumber,
  onError,
}: LinkCodeFormProps) {
  const verifyLink = useVerifyLinkMutation(link.id);
  const isFirstLine = useLines().length === 0;
  const [code, setCode] = useState('');
  const remainingSeconds = useRemainingSeconds(link.receivedAt, link.expiresInSeconds);

  function changeCode(nextCode: string) {
    if (verifyLink.isPending) return;
    setCode(nextCode);
    if (nextCode.length < CODE_LENGTH) return;
    verifyLink.mutate(nextCode, {
      onSettled: line => playResultHaptic(line !== undefined),
      onSuccess() {
        // After the first line, a snackbar would cover the biometric login offer's button.
        if (!isFirstLine) showSnackbar(t('lines.linked'));
        navigateToStart();
      },
      onError(error) {
        setCode('');
        onError(error);
      },
    });
  }

  const destination = t(link.sentToContactNumber ? 'lines.codeSentToContact' : 'lines.codeSent', {
    number: formatMsisdn(link.msisdn),
  });
  const expiry =
    remainingSeconds > 0
      ? t('lines.codeExpiresIn', { time: formatCountdown(remainingSeconds) })
      : t('lines.codeExpired');
  return (
    <>
      <FormIntro
        icon={MessageSquareText}
        title={t('lines.codeTitle')}
        description={`${destination} ${expiry}`}
      />
      <OneTimeCodeField
        length={CODE_LENGTH}
        value={code}
        onChange={changeCode}
        error={verifyLink.error ? describeError(verifyLink.error) : undefined}
      />
      <Row justify="space-between" gap={12} style={{ padding: 4 }}>
        <ResendCodeButton
          sentAt={link.receivedAt}
          delaySeconds={link.resendInSeconds}
          isSending={isResending}
          onResend={onResend}
        />
        <LinkButton label={t('lines.changeNumber')} onPress={onChangeNumber} />
      </Row>
      {verifyLink.isPending && <Spinner />}
    </>
  );
}
