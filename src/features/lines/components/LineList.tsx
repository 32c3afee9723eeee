import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListSection } from '@/components/ListSection';
import { setActiveLine, useActiveLine } from '@/data/activeLine';
import { useLines } from '@/data/queries/home';
import { playSelectionHaptic } from '@/device/haptics';
import { MAX_LINE_COUNT } from '@/domain/lines/lineType';
import { TotalDueCard } from '@/features/bills';
import { t } from '@/i18n';
import { EditLineSheet } from './EditLineSheet';
import { LineItem } from './LineItem';

interface LineListProps {
  onSelect: () => void;
  /** Called before another screen opens. */
  onNavigate?: () => void;
}

export function LineList({ onSelect, onNavigate }: LineListProps) {
  const lines = useLines();
  const activeLine = useActiveLine();
  const [editedLineId, setEditedLineId] = useState<string>();
  const editedLine = lines.find(line => line.id === editedLineId);

  function selectLine(lineId: string) {
    playSelectionHaptic();
    setActiveLine(lineId);
    onSelect();
  }

  function openAddLine() {
    onNavigate?.();
    router.navigate('/add-line');
  }

  return (
    <>
      <ListSection>
        {lines.map(line => (
          <LineItem
            key={line.id}
            line={line}
            isSelected={line.id === activeLine?.id}
            onSelect={() => selectLine(line.id)}
            onEdit={() => setEditedLineId(line.id)}
          />
        ))}
      </ListSection>
      <TotalDueCard onNavigate={onNavigate} />
      {lines.length < MAX_LINE_COUNT ? (
        <Button variant="secondary" icon={Plus} label={t('lines.add')} onPress={openAddLine} />
      ) : (
        <Banner tone="info" message={t('lines.limitReached')} />
      )}
      {editedLine && <EditLineSheet line={editedLine} onClose={() => setEditedLineId(undefined)} />}
    </>
  );
}
