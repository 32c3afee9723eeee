import { zodResolver } from '@hookform/resolvers/zod';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { RequestErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormIntro } from '@/components/FormIntro';
import { PasswordField } from '@/components/PasswordField';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Spinner } from '@/components/Spinner';
import { TitleBar } from '@/components/TitleBar';
import { useBackInterceptor } from '@/components/useBackInterceptor';
import { describeError } from '@/data/api/errors';
import {
  useStartSignUpMutation,
  useVerifySignUpMutation,
  type EmailChallenge,
} from '@/data/queries/authentication';
import { t } from '@/i18n';
import { EmailCodeEntry } from '../components/EmailCodeEntry';
import { EmailField } from '../components/EmailField';
import { createEmailSchema, createNewPasswordSchema, EMAIL_CODE_LENGTH } from '../schemas';

export function SignUpScreen() {
  const startSignUp = useStartSignUpMutation();
  const verifySignUp = useVerifySignUpMutation();
  const [challenge, setChallenge] = useState<EmailChallenge>();
  const [code, setCode] = useState('');
  useBackInterceptor(challenge !== undefined, () => setChallenge(undefined));
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(
      z.object({ email: createEmailSchema(), password: createNewPasswordSchema() }),
    ),
    defaultValues: { email: '', password: '' },
  });

  const sendCode = handleSubmit(credentials => {
    verifySignUp.reset();
    startSignUp.mutate(credentials, { onSuccess: setChallenge });
  });

  function changeCode(nextCode: string) {
    if (!challenge || verifySignUp.isPending) return;
    setCode(nextCode);
    if (nextCode.length === EMAIL_CODE_LENGTH) {
      verifySignUp.mutate({ id: challenge.id, code: nextCode }, { onError: () => setCode('') });
    }
  }

  return (
    <ScreenLayout
      header={<TitleBar title={t('auth.createAccount')} />}
      footer={
        !challenge && (
          <Button
            label={t('common.continue')}
            isLoading={startSignUp.isPending}
            onPress={sendCode}
          />
        )
      }
    >
      {challenge ? (
        <EmailCodeEntry
          challenge={challenge}
          code={code}
          error={verifySignUp.error ? describeError(verifySignUp.error) : undefined}
          isResending={startSignUp.isPending}
          onChangeCode={changeCode}
          onResend={sendCode}
          onChangeEmail={() => setChallenge(undefined)}
        />
      ) : (
        <>
          <FormIntro
            icon={UserRoundPlus}
            title={t('auth.signUpTitle')}
            description={t('auth.signUpDescription')}
          />
          <EmailField
            control={control}
            name="email"
            returnKeyType="next"
            submitBehavior="submit"
            readOnly={startSignUp.isPending}
            onSubmitEditing={() => setFocus('password')}
          />
          <PasswordField
            control={control}
            name="password"
            label={t('auth.password')}
            hint={t('auth.passwordHint')}
            autoComplete="new-password"
            readOnly={startSignUp.isPending}
            onSubmitEditing={sendCode}
          />
        </>
      )}
      <RequestErrorBanner error={startSignUp.error} />
      {verifySignUp.isPending && <Spinner />}
    </ScreenLayout>
  );
}
