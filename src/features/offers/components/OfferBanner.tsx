import { View } from 'react-native';
import { GradientSurface } from '@/components/GradientSurface';
import { Text } from '@/components/Text';
import type { LineType, Offer } from '@/data/api/schema';
import { Column } from '@/design-system/layout';
import { isolateLtr } from '@/domain/text/bidi';
import { t } from '@/i18n';
import { DeviceArtwork } from './DeviceArtwork';

const GRADIENTS: LineType[] = ['postpaid', 'fiber', 'prepaid', '4g'];

interface OfferBannerProps {
  offer: Offer;
  /** The offer's index in the catalog, which selects its gradient. */
  index: number;
}

export function OfferBanner({ offer, index }: OfferBannerProps) {
  return (
    <GradientSurface
      lineType={GRADIENTS[index % GRADIENTS.length]}
      ringsSize={300}
      style={{ flexDirection: 'row', alignItems: 'flex-end', paddingEnd: 8 }}
    >
      <Column flex={1} style={{ paddingStart: 16, paddingVertical: 16 }}>
        <Text variant="display" color="onGradient">
          {t('offers.discount', { percent: isolateLtr(`${offer.discountPct}%`) })}
        </Text>
        {offer.commitmentMonths > 0 && (
          <Text variant="footnote" color="onGradientVariant">
            {t('offers.withCommitment', {
              months: t('units.months', { count: offer.commitmentMonths }),
            })}
          </Text>
        )}
      </Column>
      <View aria-hidden>
        <DeviceArtwork kind={offer.deviceKind} size={144} />
      </View>
    </GradientSurface>
  );
}
