import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';

import { Button } from '@/components/Button';
import { showSnackbar } from '@/components/Snackbar';
import { buildApiUrl } from '@/data/api/client';
import { Row } from '@/design-system/layout';
import { getLanguage, t } from '@/i18n';

interface OfferActionsProps {
  offerId: string;
  isCompact?: boolean;
  /** Called before the shop opens. */
  onNavigate?: () => void;
}

export function OfferActions({ offerId, isCompact, onNavigate }: OfferActionsProps) {
  function openShop() {
    onNavigate?.();
    router.navigate({ pathname: '/shop', params: { offer: offerId } });
  }

  function openTerms() {
    const path = `/v1/catalog/offers/${encodeURIComponent(offerId)}/terms?language=${getLanguage()}`;
    openBrowserAsync(buildApiUrl(path)).catch(() => showSnackbar(t('common.noAppForLink')));
  }

  return (
    <Row wrap gap={8}>
      <Button
        grow={3}
        isCompact={isCompact}

        label={t('offers.viewInShop')}
        onPress={openShop}
      />
      <Button
        grow={1}
        isCompact={isCompact}
        variant="secondary"
        requiresConnection
        label={t('offers.terms')}
        onPress={openTerms}
      />
    </Row>
  );
}
