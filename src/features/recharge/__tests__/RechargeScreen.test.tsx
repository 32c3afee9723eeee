import { screen } from 'expo-router/testing-library';

import { pressButton, renderApp, typeText } from '@test/renderApp';

it('disables Pay when the amount is not a multiple of 0.5', async () => {
  await renderApp({ path: '/recharge' });

  await typeText('Amount in JOD', '1.2');

  expect(screen.getByText('Use steps of 0.5')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
});

it('quotes an amount typed in Arabic digits', async () => {
  const { server } = await renderApp({ path: '/recharge' });

  await typeText('Amount in JOD', '٥٫٥');
  await pressButton('Pay 5.500 JOD');

  expect(server.listRequests('post', '/v1/quotes')[0]?.body.amountFils).toBe(5500);
});

it('disables redemption until the voucher has 14 digits', async () => {
  await renderApp({ path: '/recharge?method=voucher' });

  await typeText('Voucher code', '1234 5678 9012 3');

  expect(screen.getByRole('button', { name: 'Redeem voucher' })).toBeDisabled();
});

it('fills in the mobile number of a picked contact', async () => {
  const { device } = await renderApp({ path: '/recharge' });
  jest
    .mocked(device.contacts.pickPhoneNumbers)
    .mockResolvedValue(['06 500 1234', '+962-78-555-1234']);

  await pressButton('Change');
  await pressButton('Choose a contact');

  expect(screen.getByLabelText('Another number')).toHaveDisplayValue('078 555 1234');
});

it('links to Settings when contacts are denied', async () => {
  const { device } = await renderApp({ path: '/recharge' });
  jest.mocked(device.contacts.pickPhoneNumbers).mockResolvedValue('denied');

  await pressButton('Change');
  await pressButton('Choose a contact');

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});
