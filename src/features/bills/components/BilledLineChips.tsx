import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { getLineName } from '@/components/lines/lineLabels';
import { setActiveLine } from '@/data/activeLine';
import { useLines } from '@/data/queries/home';
import { isBilled } from '@/domain/lines/lineType';

/** Switches the active line. It renders nothing unless the user has several billed lines. */
export function BilledLineChips({ selectedLineId }: { selectedLineId: string }) {
  const billedLines = useLines().filter(line => isBilled(line.type));
  if (billedLines.length < 2) return null;
  return (
    <ChipBar>
      {billedLines.map(line => (
        <Chip
          key={line.id}
          role="radio"
          label={getLineName(line)}
          isSelected={line.id === selectedLineId}
          onPress={() => setActiveLine(line.id)}
        />
      ))}
    </ChipBar>
  );
}
