import { useAmountMask } from '@/components/AmountText';
import { Banner } from '@/components/Banner';
import { LineAvatar } from '@/components/lines/LineAvatar';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import { StatusTag } from '@/components/StatusTag';
import { ValueRow } from '@/components/ValueRow';
import type { Line, LineStatus } from '@/data/api/schema';
import type { Tone } from '@/design-system/colors';
import { isBilled } from '@/domain/lines/lineType';
import { joinParts } from '@/domain/text/bidi';
import { countDaysUntil } from '@/domain/time/calendar';
import { localizeText, t } from '@/i18n';
import { formatDayAndMonth } from '@/i18n/dates';
import { formatJod } from '@/i18n/quantities';

const STATUS_TONES: Record<LineStatus, Tone> = {
  active: 'primary',
  suspended: 'error',
  expired: 'warning',
  pending_link: 'neutral',
};

export function PlanCard({ line }: { line: Line }) {
  const maskAmounts = useAmountMask();
  return (
    <>
      <ListSection>
        <ListItem
          leading={<LineAvatar type={line.type} />}
          title={localizeText(line.planName)}
          subtitle={describeValidity(line)}
          trailing={
            <StatusTag
              tone={STATUS_TONES[line.status]}
              label={t(`lines.statuses.${line.status}`)}
            />
          }
        />
        <ValueRow label={t('renewal.price')} value={formatJod(line.planPriceFils)} />
        {isBilled(line.type) ? (
          <ValueRow
            label={t('home.amountDue')}
            value={maskAmounts(formatJod(line.amountDueFils))}
          />
        ) : (
          <ValueRow label={t('home.balance')} value={maskAmounts(formatJod(line.balanceFils))} />
        )}
      </ListSection>
      {line.debtDueDate !== undefined && (
        <Banner
          tone="warning"
          title={`${t('home.debt', {
            amount: maskAmounts(formatJod(line.deferredDebtFils)),
            date: formatDayAndMonth(line.debtDueDate),
          })}.`}
          message={t('lineDetail.debtHint')}
        />
      )}
    </>
  );
}

function describeValidity({ type, expiryDate }: Line): string {
  if (!expiryDate) return joinParts(t(`lines.types.${type}`), t('lineDetail.billedMonthly'));

  const date = formatDayAndMonth(expiryDate);
  const count = countDaysUntil(expiryDate);
  if (count < 0) return t('lines.expiredOn', { date });
  return joinParts(
    t('lineDetail.validUntil', { date }),
    count === 0
      ? t('lineDetail.lastDay')
      : t('lineDetail.remainingDays', { days: t('units.days', { count }) }),
  );
}
