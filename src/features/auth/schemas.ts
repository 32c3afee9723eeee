import { z } from 'zod';

import { normalizeDigits } from '@/domain/text/digits';
import { t } from '@/i18n';

export const EMAIL_CODE_LENGTH = 6;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;

export function createEmailSchema() {
  return z
    .string()
    .overwrite(normalizeDigits)
    .trim()
    .pipe(z.email(t('auth.emailInvalid')));
}

export function createCurrentPasswordSchema() {
  return z.string().min(1, t('auth.passwordRequired'));
}

export function createNewPasswordSchema() {
  return z
    .string()
    .min(MIN_PASSWORD_LENGTH, t('auth.passwordTooShort'))
    .refine(
      password => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
      t('auth.passwordTooLong'),
    );
}
