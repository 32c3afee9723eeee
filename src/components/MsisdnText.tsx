import { formatMsisdn } from '@/domain/lines/msisdn';
import { Text, type TextProps } from './Text';

export function MsisdnText({ msisdn, ...textProps }: TextProps & { msisdn: string }) {
  return (
    <Text isNumeric {...textProps}>
      {formatMsisdn(msisdn)}
    </Text>
  );
}
