import { SupportingText, Text } from '@/components/Text';
import type { GiftTariff } from '@/data/api/schema';
import { Row } from '@/design-system/layout';
import { formatFils } from '@/domain/money/amount';
import { joinParts } from '@/domain/text/bidi';
import { t } from '@/i18n';
import { formatJod } from '@/i18n/quantities';

/** The total by the operator's tariff. The confirmation shows the server's quote. */
export function GiftPrice({ priceFils, tariff }: { priceFils: number; tariff: GiftTariff }) {
  const { feeFils, validityDays } = tariff;
  return (
    <Row accessible wrap justify="space-between" style={{ columnGap: 12, paddingHorizontal: 4 }}>
      <SupportingText>
        {joinParts(
          feeFils > 0
            ? t('gifts.priceWithFee', { amount: formatFils(priceFils), fee: formatFils(feeFils) })
            : t('gifts.noFee'),
          !!validityDays && t('gifts.validity', { days: t('units.days', { count: validityDays }) }),
        )}
      </SupportingText>
      <Text weight="semibold">{formatJod(priceFils + feeFils)}</Text>
    </Row>
  );
}
