import { openURL } from 'expo-linking';
import Download from 'lucide-react-native/icons/download';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Text } from '@/components/Text';
import { isolateLtr } from '@/domain/text/bidi';
import { t } from '@/i18n';

interface UpdateScreenProps {
  installedVersion: string;
  storeUrl: string | undefined;
  supportPhone: string;
}

export function UpdateScreen({ installedVersion, storeUrl, supportPhone }: UpdateScreenProps) {
  const [errorMessage, setErrorMessage] = useState<string>();

  function openLink(url: string, failureMessage: string) {
    setErrorMessage(undefined);
    openURL(url).catch(() => setErrorMessage(failureMessage));
  }

  function callSupport() {
    openLink(`tel:${supportPhone}`, t('update.callFailed', { number: isolateLtr(supportPhone) }));
  }

  return (
    <ScreenLayout
      footer={
        <>
          {errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
          {storeUrl !== undefined && (
            <Button
              label={t('update.action')}
              onPress={() => openLink(storeUrl, t('update.storeFailed'))}
            />
          )}
          <Button variant="secondary" icon={Phone} label={t('update.call')} onPress={callSupport} />
        </>
      }
    >
      <EmptyState icon={Download} title={t('update.title')} message={t('update.message')}>
        <Text variant="footnote" color="onSurfaceVariant" isCentered>
          {t('update.installedVersion', { version: isolateLtr(installedVersion) })}
        </Text>
      </EmptyState>
    </ScreenLayout>
  );
}
