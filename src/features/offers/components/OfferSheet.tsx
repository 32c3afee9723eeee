import { Card } from '@/components/Card';
import { ListSection } from '@/components/ListSection';
import { Sheet } from '@/components/Sheet';
import { SupportingText } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import type { Offer } from '@/data/api/schema';
import { localizeText, t } from '@/i18n';
import { formatDayAndMonth } from '@/i18n/dates';
import { formatJod } from '@/i18n/quantities';
import { OfferActions } from './OfferActions';
import { OfferBanner } from './OfferBanner';

interface OfferSheetProps {
  offer: Offer;
  index: number;
  onClose: () => void;
}

export function OfferSheet({ offer, index, onClose }: OfferSheetProps) {
  const { listPriceFils, discountedPriceFils } = offer;
  return (
    <Sheet
      title={localizeText(offer.deviceName)}
      subtitle={t('offers.endsOn', { date: formatDayAndMonth(offer.validUntil) })}
      onClose={onClose}
    >
      <Card isFlush>
        <OfferBanner offer={offer} index={index} />
      </Card>
      <ListSection>
        <ValueRow label={t('offers.listPrice')} value={formatJod(listPriceFils)} />
        <ValueRow
          label={t('offers.saving')}
          value={formatJod(listPriceFils - discountedPriceFils)}
          color="primary"
        />
        <ValueRow label={t('offers.price')} value={formatJod(discountedPriceFils)} />
      </ListSection>
      <SupportingText style={{ paddingHorizontal: 4 }}>
        {localizeText(offer.termsText)}
      </SupportingText>
      <OfferActions offerId={offer.id} onNavigate={onClose} />
    </Sheet>
  );
}
