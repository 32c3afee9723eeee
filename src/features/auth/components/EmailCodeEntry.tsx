import MailCheck from 'lucide-react-native/icons/mail-check';

import { FormIntro } from '@/components/FormIntro';
import { LinkButton } from '@/components/LinkButton';
import { OneTimeCodeField } from '@/components/OneTimeCodeField';
import { ResendCodeButton } from '@/components/ResendCodeButton';
import type { EmailChallenge } from '@/data/queries/authentication';
import { Row } from '@/design-system/layout';
import { isolateLtr } from '@/domain/text/bidi';
import { t } from '@/i18n';
import { EMAIL_CODE_LENGTH } from '../schemas';

const RESEND_DELAY_SECONDS = 60;

interface EmailCodeEntryProps {
  challenge: EmailChallenge;
  code: string;
  error: string | undefined;
  isResending: boolean;
  onChangeCode: (code: string) => void;
  onResend: () => void;
  onChangeEmail: () => void;
}

export function EmailCodeEntry({
  challenge,
  code,
  error,
  isResending,
  onChangeCode,
  onResend,
  onChangeEmail,
}: EmailCodeEntryProps) {
  return (
    <>
      <FormIntro
        icon={MailCheck}
        title={t('auth.checkEmail')}
        description={t('auth.codeSent', { email: isolateLtr(challenge.email) })}
      />
      <OneTimeCodeField
        length={EMAIL_CODE_LENGTH}
        value={code}
        onChange={onChangeCode}
        error={error}
      />
      <Row justify="space-between" gap={12} style={{ padding: 4 }}>
        <ResendCodeButton
          sentAt={challenge.sentAt}
          delaySeconds={RESEND_DELAY_SECONDS}
          isSending={isResending}
          onResend={onResend}
        />
        <LinkButton label={t('auth.changeEmail')} onPress={onChangeEmail} />
      </Row>
    </>
  );
}
