import PackageOpen from 'lucide-react-native/icons/package-open';
import { formatUnitQuantity, UNIT_TONES } from '@/components/lines/unitLabels';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import { SupportingText, Text } from '@/components/Text';
import { TintedIcon } from '@/components/TintedIcon';
import { useCurrentTime } from '@/components/useCurrentTime';
import type { Bundle } from '@/data/api/schema';
import { Column, Row } from '@/design-system/layout';
import { joinParts } from '@/domain/text/bidi';
import { countDaysUntil, getLastValidTime } from '@/domain/time/calendar';
import { localizeText, t } from '@/i18n';
import { formatDayAndMonth } from '@/i18n/dates';
import { formatDataSize } from '@/i18n/quantities';
import { MeterBar, MeterMarker } from './MeterBar';

export function BundleList({ bundles }: { bundles: Bundle[] }) {
  const now = useCurrentTime(60_000);
  const legend = (
    <Row aria-hidden gap={6}>
      <MeterMarker />
      <SupportingText variant="caption">{t('common.today')}</SupportingText>
    </Row>
  );

  return (
    <ListSection title={t('lineDetail.bundles')} trailing={bundles.some(isMetered) && legend}>
      {bundles.length === 0 && (
        <ListItem
          leading={<TintedIcon icon={PackageOpen} tone="neutral" />}
          title={t('lineDetail.noBundlesTitle')}
          subtitle={t('lineDetail.noBundlesMessage')}
        />
      )}
      {bundles.map(bundle => (
        <BundleItem key={bundle.id} bundle={bundle} now={now} />
      ))}
    </ListSection>
  );
}

function BundleItem({ bundle, now }: { bundle: Bundle; now: number }) {
  const { kind, remaining } = bundle;
  const expiresAt = Date.parse(bundle.expiresAt);
  const remainingTimeFraction = (expiresAt - now) / (expiresAt - Date.parse(bundle.startsAt));

  return (
    <Column accessible gap={8} style={{ paddingHorizontal: 16, paddingVertical: 14 }}>
      <Row wrap justify="space-between" style={{ columnGap: 12 }}>
        <Text weight="medium">
          {joinParts(t(`lines.units.${kind}`), localizeText(bundle.name))}
        </Text>
        <Text weight="semibold">
          {bundle.unlimited
            ? t('lines.unlimited')
            : t('lineDetail.remaining', { quantity: formatUnitQuantity(kind, remaining) })}
        </Text>
      </Row>
      {isMetered(bundle) && (
        <MeterBar
          fraction={remaining / bundle.total}
          markerFraction={remainingTimeFraction}
          tone={UNIT_TONES[kind]}
        />
      )}
      <SupportingText variant="caption">{describeBundle(bundle, now)}</SupportingText>
    </Column>
  );
}

function isMetered(bundle: Bundle): boolean {
  return !bundle.unlimited && bundle.total > 0;
}

function describeBundle(bundle: Bundle, now: number): string {
  const lastValidAt = getLastValidTime(bundle.expiresAt);
  const dayCount = countDaysUntil(lastValidAt, now) + 1;
  const hasDailyAllowance = bundle.kind === 'data' && dayCount > 1 && bundle.remaining >= dayCount;
  return joinParts(
    isMetered(bundle) && t('home.outOf', { total: formatUnitQuantity(bundle.kind, bundle.total) }),
    t('lineDetail.until', { date: formatDayAndMonth(lastValidAt) }),
    hasDailyAllowance &&
      t('lineDetail.dailyAllowance', { quantity: formatDataSize(bundle.remaining / dayCount) }),
  );
}
