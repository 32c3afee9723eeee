import { isAxiosError } from 'axios';

import { t } from '@/i18n';
import type { Problem } from './schema';

/** Returns the server's problem. A proxy's error page is not one. */
export function getProblem(error: unknown): Problem | undefined {
  const body = isAxiosError<Problem | undefined>(error) ? error.response?.data : undefined;
  return body?.code ? body : undefined;
}

/** A refusal changed nothing. After any other error the outcome is unknown. */
export function isRefusal(error: unknown): boolean {
  const problem = getProblem(error);
  return problem !== undefined && problem.status < 500;
}

export function isConnectionError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

export function describeError(error: unknown): string {
  if (isConnectionError(error)) return t('common.connectionHint');
  return getProblem(error)?.detail ?? t('common.unexpectedError');
}
