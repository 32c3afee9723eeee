import { useMutation, useQueries } from '@tanstack/react-query';
import { useRef } from 'react';

import { isRefusal } from '@/data/api/errors';
import type { Line, PaymentIntent } from '@/data/api/schema';
import { homeQuery } from '@/data/queries/home';
import { buildQuoteQuery, refreshAfterPayment } from '@/data/queries/payments';
import { userQueryClient } from '@/data/queryClients';
import { useDevice } from '@/device/adapters';
import { sendLinePayments, type LinePayment } from '../linePayments';
import type { SourceFields } from './usePaymentSource';

/** Quotes the amount due of each line, and pays the quoted ones on one confirmation. */
export function usePayAll(lines: Line[]) {
  const { cardPage } = useDevice();
  const quoteQueries = useQueries({
    queries: lines.map(line => buildQuoteQuery(buildIntent(line))),
  });
  const batch = useMutation({
    mutationFn: (payments: LinePayment[]) => sendLinePayments(payments, cardPage),
    // The result counts the lines with nothing due, so it waits for them.
    onSuccess() {
      refreshAfterPayment();
      return userQueryClient.refetchQueries(homeQuery, { cancelRefetch: false });
    },
  });
  // A second tap can arrive before the render that disables the button.
  const isConfirmedRef = useRef(false);

  const quotedLines = quoteQueries.map(({ data, error }, index) => ({
    line: lines[index]!,
    quote: data,
    error,
  }));
  const failedQueries = quoteQueries.filter(query => query.error && !isRefusal(query.error));

  function confirmPayments(sourceFields: SourceFields) {
    if (isConfirmedRef.current) return;
    isConfirmedRef.current = true;
    batch.mutate(
      quotedLines.flatMap(({ line, quote }) =>
        quote ? [{ line, quote, intent: { ...buildIntent(line), ...sourceFields } }] : [],
      ),
    );
  }

  return {
    quotedLines,
    totalFils: quotedLines.reduce((total, { quote }) => total + (quote?.totalFils ?? 0), 0),
    isQuoting: quoteQueries.some(query => query.isFetching),
    /** A quote that could not be requested. A refused quote only leaves its line out. */
    quoteError: failedQueries[0]?.error,
    retryQuotes: () => failedQueries.forEach(query => query.refetch()),
    isSending: batch.isPending,
    results: batch.data,
    confirmPayments,
  };
}

function buildIntent(line: Line): PaymentIntent {
  return { type: 'bill_payment', lineId: line.id, method: 'card' };
}
