import { zodResolver } from '@hookform/resolvers/zod';
import CardSim from 'lucide-react-native/icons/card-sim';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Banner, RequestErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import { PasswordField } from '@/components/PasswordField';
import { ScreenLayout } from '@/components/ScreenLayout';
import { showSnackbar } from '@/components/Snackbar';
import { TintedIcon } from '@/components/TintedIcon';
import { TitleBar } from '@/components/TitleBar';
import { useDeleteAccountMutation } from '@/data/queries/account';
import { createCurrentPasswordSchema } from '@/features/auth';
import { t } from '@/i18n';
import { getPasswordError } from '../passwordError';

export function DeleteAccountScreen() {
  const deleteAccount = useDeleteAccountMutation(() =>
    showSnackbar(t('settings.deletion.deleted')),
  );
  const passwordError = getPasswordError(deleteAccount.error);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ password: createCurrentPasswordSchema() })),
    defaultValues: { password: '' },
  });

  return (
    <ScreenLayout
      header={<TitleBar title={t('settings.deletion.title')} />}
      footer={
        <Button
          variant="destructive"
          label={t('settings.deletion.confirm')}
          requiresConnection
          isLoading={deleteAccount.isPending}
          onPress={handleSubmit(values => deleteAccount.mutate(values))}
        />
      }
    >
      <Banner tone="warning" message={t('settings.deletion.warning')} />
      <ListSection>
        <ListItem
          leading={<TintedIcon icon={Trash2} tone="error" />}
          title={t('settings.deletion.removedTitle')}
          subtitle={t('settings.deletion.removed')}
        />
        <ListItem
          leading={<TintedIcon icon={CardSim} />}
          title={t('settings.deletion.keptTitle')}
          subtitle={t('settings.deletion.kept')}
        />
      </ListSection>
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        hint={t('settings.deletion.passwordHint')}
        error={passwordError}
        autoComplete="current-password"
        readOnly={deleteAccount.isPending}
        onChangeText={deleteAccount.reset}
      />
      {!passwordError && <RequestErrorBanner error={deleteAccount.error} />}
    </ScreenLayout>
  );
}
