import { useState } from 'react';
import { useAmountMask } from '@/components/AmountText';
import { LineAvatar } from '@/components/lines/LineAvatar';
import { getLineName } from '@/components/lines/lineLabels';
import { LineRadioList } from '@/components/lines/LineRadioList';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import { Sheet } from '@/components/Sheet';
import { SupportingText } from '@/components/Text';
import { setActiveLine, useActiveLine } from '@/data/activeLine';
import type { Line } from '@/data/api/schema';
import { useLines } from '@/data/queries/home';
import { isBilled } from '@/domain/lines/lineType';
import { formatMsisdn } from '@/domain/lines/msisdn';
import { formatFils } from '@/domain/money/amount';
import { joinParts } from '@/domain/text/bidi';
import { t } from '@/i18n';

interface LinePickerProps {
  line: Line;
  /** The line's name unless given. */
  title?: string;
  onChange: (lineId: string) => void;
}

/** A row that names a line and, when the user has others, opens a sheet to change it. */
export function LinePicker({ line, title, onChange }: LinePickerProps) {
  const lines = useLines();
  const maskAmounts = useAmountMask();
  const [isOpen, setIsOpen] = useState(false);
  const canChange = lines.length > 1;
  const detail = isBilled(line.type)
    ? t(`lines.types.${line.type}`)
    : t('recharge.balance', { amount: maskAmounts(formatFils(line.balanceFils)) });

  function selectLine(selectedLine: Line) {
    setIsOpen(false);
    onChange(selectedLine.id);
  }

  return (
    <>
      <ListSection>
        <ListItem
          leading={<LineAvatar type={line.type} />}
          title={title ?? getLineName(line)}
          subtitle={joinParts(formatMsisdn(line.msisdn), detail)}
          trailing={
            canChange && (
              <SupportingText weight="semibold" color="primary">
                {t('common.change')}
              </SupportingText>
            )
          }
          onPress={canChange ? () => setIsOpen(true) : undefined}
        />
      </ListSection>
      {isOpen && (
        <Sheet title={t('lines.title')} onClose={() => setIsOpen(false)}>
          <LineRadioList lines={lines} selectedLineId={line.id} onSelect={selectLine} />
        </Sheet>
      )}
    </>
  );
}

/** Names and switches the active line. It renders nothing for a user with one line. */
export function ActiveLinePicker() {
  const lines = useLines();
  const line = useActiveLine();
  return line && lines.length > 1 ? <LinePicker line={line} onChange={setActiveLine} /> : null;
}
