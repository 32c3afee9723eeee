import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { RequestErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormIntro } from '@/components/FormIntro';
import { PasswordField } from '@/components/PasswordField';
import { ScreenLayout } from '@/components/ScreenLayout';
import { showSnackbar } from '@/components/Snackbar';
import { TitleBar } from '@/components/TitleBar';
import { useChangePasswordMutation } from '@/data/queries/account';
import { createCurrentPasswordSchema, createNewPasswordSchema } from '@/features/auth';
import { t } from '@/i18n';
import { navigateBack } from '@/navigation/stack';
import { getPasswordError } from '../passwordError';

export function ChangePasswordScreen() {
  const changePassword = useChangePasswordMutation();
  const passwordError = getPasswordError(changePassword.error);
  const schema = z.object({
    currentPassword: createCurrentPasswordSchema(),
    newPassword: createNewPasswordSchema(),
  });
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submitForm = handleSubmit(passwords =>
    changePassword.mutate(passwords, {
      onSuccess() {
        showSnackbar(t('settings.password.changed'));
        navigateBack();
      },
    }),
  );

  return (
    <ScreenLayout
      header={<TitleBar title={t('settings.password.title')} />}
      footer={
        <Button
          label={t('common.save')}
          requiresConnection
          isLoading={changePassword.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormIntro
        icon={KeyRound}
        title={t('settings.password.heading')}
        description={t('settings.password.description')}
      />
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('settings.password.current')}
        error={passwordError}
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        readOnly={changePassword.isPending}
        onChangeText={changePassword.reset}
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        returnKeyType="done"
        readOnly={changePassword.isPending}
        onSubmitEditing={submitForm}
      />
      {!passwordError && <RequestErrorBanner error={changePassword.error} />}
    </ScreenLayout>
  );
}
