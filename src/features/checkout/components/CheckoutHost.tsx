import { useEffect } from 'react';

import { resetCheckout, useCheckoutStore } from '../checkoutStore';
import { CheckoutSheet } from './CheckoutSheet';
import { OrderWatcher } from './OrderWatcher';

/** Shows the confirmation that `openCheckout` asks for. It is mounted while a user is signed in. */
export function CheckoutHost() {
  const checkout = useCheckoutStore(state => state.checkout);
  const watchedKeys = useCheckoutStore(state => state.watchedKeys);
  useEffect(() => resetCheckout, []);
  return (
    <>
      {checkout && <CheckoutSheet key={JSON.stringify(checkout.intent)} checkout={checkout} />}
      {watchedKeys.map(key => (
        <OrderWatcher key={key} idempotencyKey={key} />
      ))}
    </>
  );
}
