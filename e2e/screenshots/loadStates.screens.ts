// The loading and error states of the screens whose own file does not capture them.
import { t } from '@/i18n';
import { WORK_LINE } from '../support/bills';
import { captureScreen } from '../support/captureScreen';
import { createSubscriber } from '../support/control';
import { getVisibleText, openSignedIn } from '../support/steps';
import { test } from '../support/test';

const RECORD_ID = '00000000-0000-4000-8000-000000000000';

const SCREENS = [
  { name: 'invoice', path: `/invoices/${RECORD_ID}`, endpoint: 'invoices/*' },
  { name: 'transaction', path: `/transactions/${RECORD_ID}`, endpoint: 'transactions/*' },
  { name: 'pay-bill', path: '/pay-bill', endpoint: 'lines/*/invoices' },
  { name: 'pay-all', path: '/pay-all', endpoint: 'home' },
  { name: 'lines', path: '/lines', endpoint: 'home' },
  { name: 'line', path: '/line', endpoint: 'lines/*' },
  { name: 'offers', path: '/offers', endpoint: 'catalog/offers' },
  { name: 'gifts', path: '/gifts', endpoint: 'catalog/gift-tariffs' },
  { name: 'gifts-received', path: '/gifts?tab=received', endpoint: 'gifts?*' },
  { name: 'recharge', path: '/recharge', endpoint: 'home' },
  { name: 'result', path: `/payment/${RECORD_ID}`, endpoint: 'idempotency-keys/*' },
  {
    name: 'repeats-new',
    path: `/repeats/new?transactionId=${RECORD_ID}`,
    endpoint: 'transactions/*',
  },
  { name: 'search-reference', path: '/search?q=SL-7K2M-9QX4', endpoint: 'transactions?*' },
  { name: 'store', path: '/store/amman_abdali', endpoint: 'catalog/stores' },
  { name: 'repeats-list', path: '/repeats', endpoint: 'voice-shortcuts' },
  { name: 'help', path: '/help', endpoint: 'catalog/faqs' },
  { name: 'cards', path: '/settings/cards', endpoint: 'cards' },
  { name: 'devices', path: '/settings/devices', endpoint: 'sessions' },
  {
    name: 'notification-settings',
    path: '/settings/notifications',
    endpoint: 'me/notification-preferences',
  },
];

for (const { name, path, endpoint } of SCREENS) {
  test(`${name}, loading and failed`, async ({ page }) => {
    let failRequests = () => {};
    const failure = new Promise<void>(resolve => (failRequests = resolve));
    await page.route(`**/v1/${endpoint}`, route => failure.then(() => route.abort()));

    await openSignedIn(page, await createSubscriber([WORK_LINE]), path);
    await page
      .getByRole('progressbar', { name: t('common.loading') })
      .last()
      .waitFor();
    await captureScreen(page, `${name}-loading`);

    failRequests();
    await getVisibleText(page, t('common.retry')).waitFor();
    await captureScreen(page, `${name}-error`);
  });
}
