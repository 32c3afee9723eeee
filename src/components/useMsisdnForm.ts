import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { createMsisdnSchema } from './lines/msisdnSchema';

/** A form with one phone number. Spread `fieldProps` on its field. */
export function useMsisdnForm(onValid: (msisdn: string) => void) {
  const schema = z.object({
    msisdn: createMsisdnSchema(),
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
