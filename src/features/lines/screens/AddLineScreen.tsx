import CardSim from 'lucide-react-native/icons/card-sim';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';

import { RequestErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormIntro } from '@/components/FormIntro';
import { ScreenLayout } from '@/components/ScreenLayout';
import { TextField } from '@/components/TextField';
import { TitleBar } from '@/components/TitleBar';
import { useBackInterceptor } from '@/components/useBackInterceptor';
import { useMsisdnForm } from '@/components/useMsisdnForm';
import { getProblem } from '@/data/api/errors';
import { useRequestLinkMutation, type PendingLink } from '@/data/queries/lines';
import { t } from '@/i18n';
import { LinkCodeForm } from '../components/LinkCodeForm';
import { LinkLockNotice, type LinkLock } from '../components/LinkLockNotice';

export function AddLineScreen() {
  const requestLink = useRequestLinkMutation();
  const [link, setLink] = useState<PendingLink>();
  const [lock, setLock] = useState<LinkLock>();
  useBackInterceptor(link !== undefined, () => setLink(undefined));

  function showLockIfReported(error: unknown) {
    const problem = getProblem(error);
    if (problem?.code !== 'linking_locked') return;
    setLock({ startedAt: Date.now(), durationSeconds: problem.retryAfterSeconds ?? 0 });
    setLink(undefined);
    requestLink.reset();
  }

  function sendCode(msisdn: string) {
    requestLink.mutate(msisdn, { onSuccess: setLink, onError: showLockIfReported });
  }

  const { fieldProps, submitForm } = useMsisdnForm(sendCode);
  const isEnteringNumber = !link && !lock;
  return (
    <ScreenLayout
      header={<TitleBar title={t('lines.addTitle')} />}
      footer={
        isEnteringNumber && (
          <Button
            label={t('lines.sendCode')}
            requiresConnection
            isLoading={requestLink.isPending}
            onPress={submitForm}
          />
        )
      }
    >
      {isEnteringNumber && (
        <>
          <FormIntro
            icon={CardSim}
            title={t('lines.numberTitle')}
            description={t('lines.numberDescription')}
          />
          <TextField
            {...fieldProps}
            label={t('lines.number')}
            icon={Smartphone}
            placeholder="07X XXX XXXX"
            keyboardType="phone-pad"
            autoComplete="tel"
            autoFocus
            isLeftToRight
            readOnly={requestLink.isPending}
          />
        </>
      )}
      {link && (
        <LinkCodeForm
          key={link.receivedAt}
          link={link}
          isResending={requestLink.isPending}
          onResend={() => sendCode(link.msisdn)}
          onChangeNumber={() => setLink(undefined)}
          onError={showLockIfReported}
        />
      )}
      {lock && <LinkLockNotice lock={lock} onExpire={() => setLock(undefined)} />}
      <RequestErrorBanner error={requestLink.error} />
    </ScreenLayout>
  );
}
