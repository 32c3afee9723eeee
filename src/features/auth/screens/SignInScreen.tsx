import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';
import { z } from 'zod';

import { RequestErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { LinkButton } from '@/components/LinkButton';
import { PasswordField } from '@/components/PasswordField';
import { KEYBOARD_CLEARANCE } from '@/components/ScreenLayout';
import { useSignInMutation } from '@/data/queries/authentication';
import { Column, Row } from '@/design-system/layout';
import { SCREEN_PADDING } from '@/design-system/metrics';
import { t } from '@/i18n';
import { EmailField } from '../components/EmailField';
import { SignInHero } from '../components/SignInHero';
import { createCurrentPasswordSchema, createEmailSchema } from '../schemas';

export function SignInScreen() {
  const signIn = useSignInMutation();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(
      z.object({
        email: createEmailSchema(),
        password: createCurrentPasswordSchema(),
      }),
    ),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit(credentials => signIn.mutate(credentials));

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <SignInHero />
      <View style={styles.form}>
        <EmailField
          control={control}
          name="email"
          returnKeyType="next"
          submitBehavior="submit"
          readOnly={signIn.isPending}
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          label={t('auth.password')}
          labelTrailing={
            <LinkButton
              label={t('auth.forgotPassword')}
              onPress={() => router.navigate('/reset-password')}
            />
          }
          autoComplete="current-password"
          returnKeyType="go"
          readOnly={signIn.isPending}
          onSubmitEditing={submitForm}
        />
        <RequestErrorBanner error={signIn.error} />
        <Column gap={8} justify="flex-end" style={{ flexGrow: 1 }}>
          <Button label={t('auth.signIn')} isLoading={signIn.isPending} onPress={submitForm} />
          <Button
            variant="secondary"
            label={t('auth.createAccount')}
            onPress={() => router.navigate('/sign-up')}
          />
          <Row justify="center" gap={32} style={{ paddingVertical: 12 }}>
            <LinkButton
              label={t('stores.findStore')}
              onPress={() => router.navigate('/find-store')}
            />
            <LinkButton label={t('help.title')} onPress={() => router.navigate('/help')} />
          </Row>
        </Column>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create((_, runtime) => ({
  form: {
    flexGrow: 1,
    gap: 16,
    paddingTop: 32,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: runtime.insets.bottom + SCREEN_PADDING,
  },
}));
