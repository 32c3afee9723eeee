import { localizeText, t } from '@/i18n';
import { createBilledSubscriber } from '../support/bills';
import { captureScreen } from '../support/captureScreen';
import { createSubscriber } from '../support/control';
import { typeQuery } from '../support/search';
import { getVisibleText, openSignedIn, tapButton } from '../support/steps';
import { test } from '../support/test';

const QUERIES_BY_STATE = {
  results: { en: 'roaming', ar: 'تجوال' },
  command: { en: 'rechrge 5', ar: 'اشحن ٥' },
  answer: { en: 'how much data is left', ar: 'قديش ضايل نت' },
  stores: { en: 'irbid', ar: 'اربد' },
  offers: { en: 'iphone', ar: 'ايفون' },
  bills: { en: 'how much is my bill', ar: 'قديش الفاتورة' },
  'no-results': { en: 'fowcher', ar: 'تلفيسيوم' },
};

test('search results and start', async ({ page }) => {
  await openSignedIn(page, (await createBilledSubscriber()).subscriber, '/search?q=puk');
  await getVisibleText(page, t('search.bestMatch')).waitFor();
  for (const [state, query] of Object.entries(QUERIES_BY_STATE)) {
    await typeQuery(page, localizeText(query));
    await captureScreen(page, `search-${state}`, { isMainScreen: state === 'command' });
    if (['results', 'stores', 'offers'].includes(state)) await page.keyboard.press('Enter');
  }
  await typeQuery(page, localizeText(QUERIES_BY_STATE.results));
  await page.getByRole('radio', { name: t('search.kinds.service') }).click();
  await captureScreen(page, 'search-scope');
  await typeQuery(page, 'SL-2222-2222');
  await getVisibleText(page, t('search.noPaymentTitle')).waitFor();
  await captureScreen(page, 'search-unknown-reference');
  await typeQuery(page, '');
  await captureScreen(page, 'search-start', { isMainScreen: true });
});

test('search and help, loading and failed', async ({ page }) => {
  await page.route('**/v1/catalog/*', () => {});
  await openSignedIn(page, await createSubscriber([{}]), '/search?q=abdoun');
  await page.getByRole('progressbar', { name: t('common.loading') }).waitFor();
  await captureScreen(page, 'search-loading');
  await page.route('**/v1/catalog/*', route => route.abort());
  await page.goto('/search?q=help');
  await getVisibleText(page, t('search.incomplete')).waitFor();
  await captureScreen(page, 'search-incomplete');
  await tapButton(page, new RegExp(t('actions.open_help.title')));
  await getVisibleText(page, t('common.checkConnection')).waitFor();
  await captureScreen(page, 'help-failed');
});

test('help', async ({ page }) => {
  await page.goto('/help/removed');
  await getVisibleText(page, t('help.missingTitle')).waitFor();
  await captureScreen(page, 'help-missing');
  await tapButton(page, t('help.allTopics'));
  await captureScreen(page, 'help', { isMainScreen: true });
  await typeQuery(page, 'esim');
  await page.getByRole('button', { name: /eSIM/ }).first().waitFor();
  await captureScreen(page, 'help-search');
  await typeQuery(page, '');
  await tapButton(page, t('help.categories.sim'));
  await captureScreen(page, 'help-topic');
  await tapButton(page, /PUK/);
  await captureScreen(page, 'help-answer', { isMainScreen: true });
  await tapButton(page, t('help.contactUs'));
  await getVisibleText(page, t('help.callSupport')).waitFor();
  await captureScreen(page, 'help-contact');
});
