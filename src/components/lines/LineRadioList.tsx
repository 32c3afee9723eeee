import type { Line } from '@/data/api/schema';
import { formatMsisdn } from '@/domain/lines/msisdn';
import { joinParts } from '@/domain/text/bidi';
import { t } from '@/i18n';
import { ListSection } from '../ListSection';
import { RadioItem } from '../RadioItem';
import { LineAvatar } from './LineAvatar';
import { getLineName } from './lineLabels';

interface LineRadioListProps {
  title?: string;
  lines: Line[];
  selectedLineId: string | undefined;
  onSelect: (line: Line) => void;
}

export function LineRadioList({ title, lines, selectedLineId, onSelect }: LineRadioListProps) {
  return (
    <ListSection title={title}>
      {lines.map(line => (
        <RadioItem
          key={line.id}
          leading={<LineAvatar type={line.type} />}
          title={getLineName(line)}
          subtitle={joinParts(t(`lines.types.${line.type}`), formatMsisdn(line.msisdn))}
          isSelected={line.id === selectedLineId}
          onSelect={() => onSelect(line)}
        />
      ))}
    </ListSection>
  );
}
