import { useState } from 'react';

import type { PaymentIntent } from '@/data/api/schema';
import { useCardsQuery } from '@/data/queries/cards';
import { voucherCodeSchema } from '@/domain/money/amountSchema';

export const NEW_CARD = 'new_card';
export const VOUCHER = 'voucher';

export type SourceFields = Pick<
  PaymentIntent,
  'method' | 'savedCardId' | 'saveCard' | 'voucherCode'
>;
export type PaymentSource = ReturnType<typeof usePaymentSource>;

/** The state of a PaymentSourceField. `intentFields` is undefined until the choice is complete. */
export function usePaymentSource({ startsWithVoucher = false } = {}) {
  const cardsQuery = useCardsQuery();
  const [chosenOption, selectOption] = useState(startsWithVoucher ? VOUCHER : undefined);
  const [saveCard, setSaveCard] = useState(false);
  const [voucherText, setVoucherText] = useState('');

  const cards = cardsQuery.data?.filter(card => !card.expired) ?? [];
  /** A saved card's id, NEW_CARD or VOUCHER. */
  const option = chosenOption ?? (cardsQuery.isPending ? undefined : (cards[0]?.id ?? NEW_CARD));

  function buildIntentFields(): SourceFields | undefined {
    if (option === undefined) return undefined;
    if (option === NEW_CARD) return { method: 'card', saveCard };
    if (option !== VOUCHER) return { method: 'card', savedCardId: option };
    const voucherCode = voucherCodeSchema.safeParse(voucherText).data;
    return voucherCode ? { method: 'voucher', voucherCode } : undefined;
  }

  return {
    cards,
    isLoading: cardsQuery.isPending,
    hasLoadingError: cardsQuery.isLoadingError,
    refetchCards: cardsQuery.refetch,
    option,
    selectOption,
    isVoucher: option === VOUCHER,
    saveCard,
    setSaveCard,
    voucherText,
    setVoucherText,
    intentFields: buildIntentFields(),
  };
}
