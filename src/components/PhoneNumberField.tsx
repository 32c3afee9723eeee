import Contact from 'lucide-react-native/icons/contact';
import { useState } from 'react';
import { Linking } from 'react-native';

import { Column, Row } from '@/design-system/layout';
import { useDevice } from '@/device/adapters';
import { formatMsisdn, formatMsisdnForInput, parseMsisdn } from '@/domain/lines/msisdn';
import { t } from '@/i18n';
import { Banner } from './Banner';
import { Chip } from './Chip';
import { TextField, type TextFieldProps } from './TextField';
import { ToolbarButton } from './ToolbarButton';

interface PhoneNumberFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** A number field with a contact picker. Parse its text with `parseMsisdn`. */
export function PhoneNumberField(props: PhoneNumberFieldProps) {
  const { contacts } = useDevice();
  const [contactNumbers, setContactNumbers] = useState<string[]>();
  const [isDenied, setIsDenied] = useState(false);

  async function pickContact() {
    const result = await contacts.pickPhoneNumbers();
    setIsDenied(result === 'denied');
    if (typeof result === 'string') return;
    const msisdns = [...new Set(result.flatMap(number => parseMsisdn(number) ?? []))];
    setContactNumbers(msisdns);
    if (msisdns[0]) props.onChangeText(formatMsisdnForInput(msisdns[0]));
  }

  return (
    <Column gap={8}>
      <TextField
        {...props}
        placeholder="07X XXX XXXX"
        keyboardType="phone-pad"
        isLeftToRight
        trailing={
          <ToolbarButton
            isPlain
            icon={Contact}
            color="primary"
            label={t('common.pickContact')}
            onPress={pickContact}
          />
        }
      />
      {isDenied && (
        <Banner
          tone="info"
          message={t('common.contactsDenied')}
          action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }}
        />
      )}
      {contactNumbers?.length === 0 && (
        <Banner tone="info" message={t('common.contactHasNoNumber')} />
      )}
      {contactNumbers && contactNumbers.length > 1 && (
        <Row wrap gap={8}>
          {contactNumbers.map(msisdn => (
            <Chip
              key={msisdn}
              role="radio"
              label={formatMsisdn(msisdn)}
              isSelected={parseMsisdn(props.value) === msisdn}
              onPress={() => props.onChangeText(formatMsisdnForInput(msisdn))}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
