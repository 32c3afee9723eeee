import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';

import { TextField } from '@/components/TextField';
import { VOUCHER_LENGTH } from '@/domain/money/amountSchema';
import { extractDigits } from '@/domain/text/digits';
import { t } from '@/i18n';

export function VoucherField({
  value,
  onChange,
}: {
  value: string;
  onChange: (text: string) => void;
}) {
  const [isFocused, setIsFocused] = useState(true);
  const { length } = extractDigits(value);
  const isIncomplete = length > 0 && length < VOUCHER_LENGTH;
  const lengthMessage = t('checkout.voucherInvalid', { length });
  return (
    <TextField
      label={t('checkout.voucherCode')}
      icon={Ticket}
      placeholder="0000 0000 0000 00"
      keyboardType="number-pad"
      autoFocus
      isLeftToRight
      value={value}
      onChangeText={onChange}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      hint={isIncomplete ? lengthMessage : t('checkout.voucherHint')}
      error={length > VOUCHER_LENGTH || (isIncomplete && !isFocused) ? lengthMessage : undefined}
    />
  );
}
