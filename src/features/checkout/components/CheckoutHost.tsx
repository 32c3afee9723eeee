import { useEffect } from 'react';

import { resetCheckout, useCheckoutStore } from '../checkoutStore';
import { CheckoutSheet } from './CheckoutSheet';

/** Shows the confirmation that `openCheckout` asks for. It is mounted while a user is signed in. */
export function CheckoutHost() {
  const checkout = useCheckoutStore(state => state.checkout);
  useEffect(() => resetCheckout, []);
  return checkout && <CheckoutSheet key={JSON.stringify(checkout.intent)} checkout={checkout} />;
}
