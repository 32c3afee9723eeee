import { skipToken, useQuery } from '@tanstack/react-query';

import { callApi } from '../api/client';
import { downloadBytes } from '../api/download';
import { PERSISTED } from '../queryClients';

/** The invoices of a line, newest first. */
export function useInvoicesQuery(lineId: string | undefined) {
  return useQuery({
    ...PERSISTED,
    queryKey: ['invoices', 'list', lineId],
    queryFn: lineId ? () => callApi('get', '/v1/lines/{id}/invoices', { id: lineId }) : skipToken,
  });
}

export function useInvoiceQuery(id: string) {
  return useQuery({
    ...PERSISTED,
    queryKey: ['invoices', 'detail', id],
    queryFn: () => callApi('get', '/v1/invoices/{id}', { id }),
  });
}

export function downloadInvoicePdf(id: string) {
  return downloadBytes(`/v1/invoices/${id}/pdf`);
}
