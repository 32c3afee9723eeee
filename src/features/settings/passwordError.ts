import { getProblem } from '@/data/api/errors';

/** The message of a refusal that belongs beside the current password's field. */
export function getPasswordError(error: unknown): string | undefined {
  const problem = getProblem(error);
  return problem?.code === 'password_incorrect' ? problem.detail : undefined;
}
