import { z } from 'zod';

import { parseMsisdn } from '@/domain/lines/msisdn';
import { t } from '@/i18n';

/** Parses a typed phone number into an MSISDN, with the error in the current language. */
export function createMsisdnSchema() {
  return z
    .string()
    .transform(parseMsisdn)
    .pipe(z.string(t('common.numberInvalid')));
}
