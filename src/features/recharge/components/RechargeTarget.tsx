import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';

import { useAmountMask } from '@/components/AmountText';
import { Button } from '@/components/Button';
import { LineAvatar } from '@/components/lines/LineAvatar';
import { getLineName } from '@/components/lines/lineLabels';
import { LineRadioList } from '@/components/lines/LineRadioList';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import { PhoneNumberField } from '@/components/PhoneNumberField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TintedIcon } from '@/components/TintedIcon';
import { useMsisdnForm } from '@/components/useMsisdnForm';
import type { Line } from '@/data/api/schema';
import { useLines } from '@/data/queries/home';
import { isBilled } from '@/domain/lines/lineType';
import { formatMsisdn } from '@/domain/lines/msisdn';
import { formatFils } from '@/domain/money/amount';
import { joinParts } from '@/domain/text/bidi';
import { t } from '@/i18n';

interface RechargeTargetProps {
  msisdn: string | undefined;
  /** The user's line with that number, if there is one. */
  line: Line | undefined;
  onChange: (msisdn: string) => void;
}

export function RechargeTarget({ msisdn, line, onChange }: RechargeTargetProps) {
  const lines = useLines();
  const maskAmounts = useAmountMask();
  const [isChoosing, setIsChoosing] = useState(false);

  function chooseNumber(chosenMsisdn: string) {
    onChange(chosenMsisdn);
    setIsChoosing(false);
  }

  const number = msisdn ? formatMsisdn(msisdn) : t('recharge.chooseNumber');
  return (
    <>
      <ListSection>
        <ListItem
          leading={
            line ? <LineAvatar type={line.type} /> : <TintedIcon icon={UserRound} tone="neutral" />
          }
          title={line ? getLineName(line) : number}
          subtitle={
            line ? joinParts(number, maskAmounts(describeAmount(line))) : t('recharge.otherNumber')
          }
          trailing={
            <Text variant="footnote" weight="semibold" color="primary">
              {t('common.change')}
            </Text>
          }
          onPress={() => setIsChoosing(true)}
        />
      </ListSection>
      {isChoosing && (
        <Sheet title={t('recharge.chooseTarget')} onClose={() => setIsChoosing(false)}>
          {/* The field is first, because the keyboard covers the end of a long sheet. */}
          <OtherNumberForm onChoose={chooseNumber} />
          {lines.length > 0 && (
            <LineRadioList
              title={t('lines.title')}
              lines={lines}
              selectedLineId={line?.id}
              onSelect={chosen => chooseNumber(chosen.msisdn)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

function OtherNumberForm({ onChoose }: { onChoose: (msisdn: string) => void }) {
  const { fieldProps, submitForm } = useMsisdnForm(onChoose);
  return (
    <>
      <PhoneNumberField {...fieldProps} label={t('recharge.otherNumber')} />
      <Button
        label={t('recharge.useNumber')}
        isDisabled={fieldProps.value === ''}
        onPress={submitForm}
      />
    </>
  );
}

function describeAmount(line: Line): string {
  return isBilled(line.type)
    ? t('recharge.due', { amount: formatFils(line.amountDueFils) })
    : t('recharge.balance', { amount: formatFils(line.balanceFils) });
}
