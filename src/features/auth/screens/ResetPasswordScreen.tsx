import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { RequestErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormIntro } from '@/components/FormIntro';
import { PasswordField } from '@/components/PasswordField';
import { ScreenLayout } from '@/components/ScreenLayout';
import { TitleBar } from '@/components/TitleBar';
import { useBackInterceptor } from '@/components/useBackInterceptor';
import { describeError } from '@/data/api/errors';
import {
  useStartPasswordResetMutation,
  useVerifyPasswordResetMutation,
  type EmailChallenge,
} from '@/data/queries/authentication';
import { t } from '@/i18n';
import { EmailCodeEntry } from '../components/EmailCodeEntry';
import { EmailField } from '../components/EmailField';
import { createEmailSchema, createNewPasswordSchema, EMAIL_CODE_LENGTH } from '../schemas';

interface StepProps {
  onChallengeChange: (challenge: EmailChallenge | undefined) => void;
}

export function ResetPasswordScreen() {
  const [challenge, setChallenge] = useState<EmailChallenge>();
  useBackInterceptor(challenge !== undefined, () => setChallenge(undefined));
  return challenge ? (
    <NewPasswordStep challenge={challenge} onChallengeChange={setChallenge} />
  ) : (
    <EmailStep onChallengeChange={setChallenge} />
  );
}

function EmailStep({ onChallengeChange }: StepProps) {
  const startReset = useStartPasswordResetMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ email: createEmailSchema() })),
    defaultValues: { email: '' },
  });
  const sendCode = handleSubmit(({ email }) =>
    startReset.mutate(email, { onSuccess: onChallengeChange }),
  );
  return (
    <ScreenLayout
      header={<TitleBar title={t('auth.resetPassword')} />}
      footer={
        <Button label={t('auth.sendCode')} isLoading={startReset.isPending} onPress={sendCode} />
      }
    >
      <FormIntro
        icon={KeyRound}
        title={t('auth.forgotPassword')}
        description={t('auth.resetDescription')}
      />
      <EmailField
        control={control}
        name="email"
        autoFocus
        readOnly={startReset.isPending}
        onSubmitEditing={sendCode}
      />
      <RequestErrorBanner error={startReset.error} />
    </ScreenLayout>
  );
}

function NewPasswordStep({
  challenge,
  onChallengeChange,
}: StepProps & { challenge: EmailChallenge }) {
  const resendCode = useStartPasswordResetMutation();
  const verifyReset = useVerifyPasswordResetMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        code: z.string().length(EMAIL_CODE_LENGTH, t('auth.codeIncomplete')),
        password: createNewPasswordSchema(),
      }),
    ),
    defaultValues: { code: '', password: '' },
  });
  const code = useController({ control, name: 'code' });
  const submitForm = handleSubmit(values => verifyReset.mutate({ id: challenge.id, ...values }));
  return (
    <ScreenLayout
      header={<TitleBar title={t('auth.resetPassword')} />}
      footer={
        <Button
          label={t('auth.saveAndSignIn')}
          isLoading={verifyReset.isPending}
          onPress={submitForm}
        />
      }
    >
      <EmailCodeEntry
        challenge={challenge}
        code={code.field.value}
        error={
          verifyReset.error ? describeError(verifyReset.error) : code.fieldState.error?.message
        }
        isResending={resendCode.isPending}
        onChangeCode={code.field.onChange}
        onResend={() => resendCode.mutate(challenge.email, { onSuccess: onChallengeChange })}
        onChangeEmail={() => onChallengeChange(undefined)}
      />
      <RequestErrorBanner error={resendCode.error} />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        readOnly={verifyReset.isPending}
        onSubmitEditing={submitForm}
      />
    </ScreenLayout>
  );
}
