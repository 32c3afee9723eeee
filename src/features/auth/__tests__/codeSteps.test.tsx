import { screen } from 'expo-router/testing-library';

import { FakeServer } from '@test/fakeServer';
import { pressButton, renderApp, typeText } from '@test/renderApp';

it('goes back from the sign-up code to the filled form', async () => {
  const server = new FakeServer();
  server.setResponse('post', '/v1/sign-ups', () => ({
    signUpId: 'sign-up-1',
    expiresInSeconds: 600,
  }));
  await renderApp({ server, isSignedIn: false });
  await pressButton('Create an account');
  await typeText('Email', 'name@example.com');
  await typeText('Password', 'correct-horse');
  await pressButton('Continue');

  await pressButton('Back');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('name@example.com');
});

it('goes back from the password reset code to the email step', async () => {
  const server = new FakeServer();
  server.setResponse('post', '/v1/password-resets', () => ({
    passwordResetId: 'reset-1',
    expiresInSeconds: 600,
  }));
  await renderApp({ server, isSignedIn: false });
  await pressButton('Forgot password?');
  await typeText('Email', 'name@example.com');
  await pressButton('Send code');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Send code' })).toBeVisible();
});
