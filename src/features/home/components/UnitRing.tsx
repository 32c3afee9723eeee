import InfinityIcon from 'lucide-react-native/icons/infinity';

import { Icon } from '@/components/Icon';
import { formatUnitQuantity, UNIT_TONES } from '@/components/lines/unitLabels';
import { ProgressRing } from '@/components/ProgressRing';
import { SupportingText, Text } from '@/components/Text';
import type { UnitBalance } from '@/data/api/schema';
import type { Tone } from '@/design-system/colors';
import { Column } from '@/design-system/layout';
import { groupThousands } from '@/domain/text/digits';
import { isRtl, t } from '@/i18n';
import { splitDataSize } from '@/i18n/quantities';

const LOW_FRACTION = 0.2;

export function UnitRing({ balance }: { balance: UnitBalance }) {
  const { fraction, tone, figure, caption, summary } = describeBalance(balance);
  return (
    <Column accessible role="img" aria-label={summary} flex={1} align="center" gap={6}>
      <ProgressRing fraction={fraction} tone={tone}>
        {balance.unlimited && <Icon icon={InfinityIcon} size={22} />}
        {figure !== undefined && (
          <Text
            variant={figure.length > 4 ? 'body' : 'title'}
            weight="bold"
            isNumeric
            allowFontScaling={false}
            style={{ marginBottom: -3 }}
          >
            {figure}
          </Text>
        )}
        <SupportingText variant="caption" allowFontScaling={false}>
          {caption}
        </SupportingText>
      </ProgressRing>
      <Text variant="footnote" weight="medium" isCentered>
        {t(`lines.units.${balance.kind}`)}
      </Text>
    </Column>
  );
}

function describeBalance({ kind, unlimited, remaining, total }: UnitBalance): {
  fraction: number;
  tone: Tone;
  figure?: string;
  caption: string;
  summary: string;
} {
  const kindName = t(`lines.units.${kind}`);
  if (unlimited || total === 0) {
    const caption = t(unlimited ? 'lines.unlimited' : 'lines.none');
    return {
      fraction: unlimited ? 1 : 0,
      tone: unlimited ? UNIT_TONES[kind] : 'neutral',
      caption,
      summary: `${kindName}: ${caption}`,
    };
  }
  const ring = {
    fraction: remaining / total,
    tone: remaining / total <= LOW_FRACTION ? 'warning' : UNIT_TONES[kind],
    caption: t('home.outOf', { total: formatUnitQuantity(kind, total) }),
    summary: t('home.unitSummary', {
      kind: kindName,
      remaining: formatUnitQuantity(kind, remaining),
      total: formatUnitQuantity(kind, total),
    }),
  } as const;
  if (kind !== 'data') return { ...ring, figure: groupThousands(remaining) };

  // "512 of 8 GB" would misread, and the Arabic total does not fit in the ring.
  const { value, unit } = splitDataSize(remaining);
  const showsTotal = unit === splitDataSize(total).unit && !isRtl();
  return {
    ...ring,
    figure: value,
    caption: showsTotal ? ring.caption : unit,
  };
}
