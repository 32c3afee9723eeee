import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { createMsisdnSchema } from '@/components/lines/msisdnSchema';
import type { GiftTariff, Line, PaymentIntent } from '@/data/api/schema';
import { formatMsisdnForInput, parseMsisdn } from '@/domain/lines/msisdn';
import { createAmountSchema } from '@/domain/money/amountSchema';
import { t } from '@/i18n';
import { GIFT_AMOUNT_OPTIONS, GIFT_TYPES } from '../giftTypes';

const DEFAULT_AMOUNT_JOD = 1;
const DEFAULT_DATA_MB = 500;

/** The route parameters that fill the form. `amount` is in JOD. */
export type GiftParams = { to?: string; type?: string; amount?: string; dataMB?: string };

export type GiftFields = Pick<PaymentIntent, 'targetMsisdn' | 'giftType' | 'amountFils' | 'dataMB'>;

export type GiftFormState = ReturnType<typeof useGiftForm>;

export function useGiftForm(params: GiftParams, sender: Line, tariffs: GiftTariff[]) {
  const { control, handleSubmit, reset, getValues } = useForm({
    resolver: zodResolver(createGiftSchema(sender.msisdn)),
    defaultValues: parseGiftParams(params),
  });
  const recipient = useController({ control, name: 'recipient' });
  const giftType = useController({ control, name: 'giftType' }).field;
  const amount = useController({ control, name: 'amount' }).field;
  const dataMB = useController({ control, name: 'dataMB' }).field;

  const typeTariffs = tariffs.filter(candidate => candidate.giftType === giftType.value);
  const tariff =
    giftType.value === 'data'
      ? typeTariffs.find(candidate => candidate.dataMB === dataMB.value)
      : typeTariffs[0];
  const amountOptions = GIFT_AMOUNT_OPTIONS[giftType.value];
  const amountFils =
    amountOptions && createAmountSchema(amountOptions.limits).safeParse(amount.value).data;

  return {
    recipientProps: {
      ref: recipient.field.ref,
      value: recipient.field.value,
      onChangeText: recipient.field.onChange,
      error: recipient.fieldState.error?.message,
    },
    giftType,
    amount,
    dataMB,
    amountOptions,
    typeTariffs,
    tariff,
    /** Undefined for a subscription gift, whose price only the quote reveals. */
    priceFils: giftType.value === 'data' ? tariff?.priceFils : amountFils,
    isGiftValid: !!tariff && (!amountOptions || amountFils !== undefined),
    clearRecipient: () => reset({ ...getValues(), recipient: '' }),
    submitForm: (onValid: (fields: GiftFields) => void) =>
      handleSubmit(values =>
        onValid({
          targetMsisdn: values.recipient,
          giftType: values.giftType,
          amountFils,
          dataMB: values.giftType === 'data' ? values.dataMB : undefined,
        }),
      )(),
  };
}

// AmountField validates the amount while it is typed, with the limits of the gift type.
function createGiftSchema(senderMsisdn: string) {
  return z.object({
    recipient: createMsisdnSchema().refine(msisdn => msisdn !== senderMsisdn, t('gifts.sameLine')),
    giftType: z.enum(GIFT_TYPES),
    amount: z.string(),
    dataMB: z.number(),
  });
}

function parseGiftParams({ to = '', type, amount, dataMB }: GiftParams) {
  const msisdn = parseMsisdn(String(to));
  return {
    recipient: msisdn ? formatMsisdnForInput(msisdn) : String(to),
    giftType: GIFT_TYPES.find(giftType => giftType === type) ?? (amount ? 'credit' : 'data'),
    amount: String(amount ?? DEFAULT_AMOUNT_JOD),
    dataMB: Number.parseInt(String(dataMB), 10) || DEFAULT_DATA_MB,
  };
}
