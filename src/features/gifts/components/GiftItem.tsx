import { router } from 'expo-router';
import { useAmountMask } from '@/components/AmountText';
import { Button } from '@/components/Button';
import { getLineName } from '@/components/lines/lineLabels';
import { ListItem } from '@/components/ListItem';
import { showSnackbar } from '@/components/Snackbar';
import { StatusTag } from '@/components/StatusTag';
import { SupportingText } from '@/components/Text';
import { TintedIcon } from '@/components/TintedIcon';
import { describeError } from '@/data/api/errors';
import type { Gift } from '@/data/api/schema';
import { useAcceptGiftMutation } from '@/data/queries/gifts';
import { useLines } from '@/data/queries/home';
import { formatMsisdn } from '@/domain/lines/msisdn';
import { joinParts } from '@/domain/text/bidi';
import { localizeText, t } from '@/i18n';
import { formatRecentDay } from '@/i18n/dates';
import { formatDataSize, formatJod } from '@/i18n/quantities';
import { GIFT_ICONS } from '../giftTypes';

const STATUS_TONES = {
  pending: 'warning',
  delivered: 'primary',
  accepted: 'primary',
  failed: 'error',
} as const;

export function GiftItem({ gift }: { gift: Gift }) {
  const lines = useLines();
  const maskAmounts = useAmountMask();
  const line = lines.find(candidate => candidate.id === gift.lineId);
  const isSent = gift.direction === 'sent';
  const status = gift.acceptedAt ? 'accepted' : gift.status;
  const amount = gift.dataMB ? formatDataSize(gift.dataMB) : formatJod(gift.amountFils ?? 0);

  return (
    <ListItem
      leading={<TintedIcon {...GIFT_ICONS[gift.giftType]} />}
      title={t(`gifts.titles.${gift.giftType}`, { amount: maskAmounts(amount) })}
      subtitle={
        <>
          {joinParts(formatRecentDay(gift.createdAt), formatMsisdn(gift.counterpartMsisdn))}
          {line &&
            lines.length > 1 &&
            `\n${t(isSent ? 'gifts.fromLine' : 'gifts.toLine', { name: getLineName(line) })}`}
          {gift.failureReason && (
            <SupportingText color="error">{`\n${localizeText(gift.failureReason)}`}</SupportingText>
          )}
        </>
      }
      trailing={
        !isSent && status === 'delivered' ? (
          <AcceptButton giftId={gift.id} />
        ) : (
          <StatusTag tone={STATUS_TONES[status]} label={t(`gifts.statuses.${status}`)} />
        )
      }
      onPress={isSent ? () => router.navigate(`/transactions/${gift.id}`) : undefined}
    />
  );
}

function AcceptButton({ giftId }: { giftId: string }) {
  const acceptance = useAcceptGiftMutation(giftId);
  return (
    <Button
      isCompact
      requiresConnection
      label={t('gifts.accept')}
      isLoading={acceptance.isPending}
      onPress={() =>
        acceptance.mutate(undefined, { onError: error => showSnackbar(describeError(error)) })
      }
    />
  );
}
