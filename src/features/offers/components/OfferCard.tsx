import { Card } from '@/components/Card';
import { SupportingText, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Offer } from '@/data/api/schema';
import { Column, Row } from '@/design-system/layout';
import { formatFils } from '@/domain/money/amount';
import { localizeText, t } from '@/i18n';
import { formatDayAndMonth } from '@/i18n/dates';
import { formatJod } from '@/i18n/quantities';
import { OfferActions } from './OfferActions';
import { OfferBanner } from './OfferBanner';

interface OfferCardProps {
  offer: Offer;
  index: number;
  onPress: () => void;
}

export function OfferCard({ offer, index, onPress }: OfferCardProps) {
  return (
    <Card isFlush>
      <Touchable onPress={onPress}>
        <OfferBanner offer={offer} index={index} />
        <Column gap={2} style={{ paddingHorizontal: 16, paddingVertical: 12 }}>
          <Text weight="medium">{localizeText(offer.deviceName)}</Text>
          <Row wrap align="baseline" style={{ columnGap: 8 }}>
            <Text variant="title">{formatJod(offer.discountedPriceFils)}</Text>
            <SupportingText
              isNumeric
              aria-label={t('offers.previousPrice', { amount: formatJod(offer.listPriceFils) })}
              style={{ textDecorationLine: 'line-through' }}
            >
              {formatFils(offer.listPriceFils)}
            </SupportingText>
          </Row>
          <SupportingText variant="caption">
            {t('offers.endsOn', { date: formatDayAndMonth(offer.validUntil) })}
          </SupportingText>
        </Column>
      </Touchable>
      <Column style={{ paddingHorizontal: 16, paddingBottom: 16 }}>
        <OfferActions offerId={offer.id} isCompact />
      </Column>
    </Card>
  );
}
