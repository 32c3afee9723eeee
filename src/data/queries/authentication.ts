import { useMutation } from '@tanstack/react-query';
import { modelName } from 'expo-device';

import { useDevice } from '@/device/adapters';
import { callApi } from '../api/client';
import type { Authentication } from '../api/schema';
import { clearSession, startSession } from '../session';

export interface EmailCredentials {
  email: string;
  password: string;
}

export interface EmailChallenge {
  id: string;
  email: string;
  sentAt: number;
}

const deviceName = modelName ?? '';

function useAuthenticationMutation<Input>(authenticate: (input: Input) => Promise<Authentication>) {
  const { tokenStorage } = useDevice();
  return useMutation({
    mutationFn: async (input: Input) => startSession(await authenticate(input), tokenStorage),
  });
}

export function useSignInMutation() {
  return useAuthenticationMutation((credentials: EmailCredentials) =>
    callApi('post', '/v1/sessions', { body: { ...credentials, deviceName } }),
  );
}

export function useStartSignUpMutation() {
  return useMutation({
    async mutationFn(body: EmailCredentials): Promise<EmailChallenge> {
      const { signUpId } = await callApi('post', '/v1/sign-ups', { body });
      return { id: signUpId, email: body.email, sentAt: Date.now() };
    },
  });
}

export function useVerifySignUpMutation() {
  return useAuthenticationMutation(({ id, code }: { id: string; code: string }) =>
    callApi('post', '/v1/sign-ups/{id}/verification', { id, body: { code, deviceName } }),
  );
}

export function useStartPasswordResetMutation() {
  return useMutation({
    async mutationFn(email: string): Promise<EmailChallenge> {
      const { passwordResetId } = await callApi('post', '/v1/password-resets', { body: { email } });
      return { id: passwordResetId, email, sentAt: Date.now() };
    },
  });
}

export function useVerifyPasswordResetMutation() {
  return useAuthenticationMutation(
    ({ id, ...body }: { id: string; code: string; password: string }) =>
      callApi('post', '/v1/password-resets/{id}/verification', {
        id,
        body: { ...body, deviceName },
      }),
  );
}

/** Clears the phone even when the server cannot be told. */
export function useSignOutMutation() {
  const { tokenStorage } = useDevice();
  return useMutation({
    mutationFn: () => callApi('delete', '/v1/session'),
    onSettled: () => clearSession(tokenStorage),
  });
}
