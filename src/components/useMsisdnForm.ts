import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { parseMsisdn } from '@/domain/lines/msisdn';
import { t } from '@/i18n';

/** A form with one phone number. Spread `fieldProps` on its field. */
export function useMsisdnForm(onValid: (msisdn: string) => void) {
  const schema = z.object({
    msisdn: z
      .string()
      .transform(parseMsisdn)
      .pipe(z.string(t('common.numberInvalid'))),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { msisdn: '' },
  });
  const { field, fieldState } = useController({ control, name: 'msisdn' });
  const submitForm = handleSubmit(({ msisdn }) => onValid(msisdn));
  const fieldProps = {
    value: field.value,
    error: fieldState.error?.message,
    onChangeText: field.onChange,
    onSubmitEditing: () => submitForm(),
  };
  return { fieldProps, submitForm };
}
