import { useDeferredValue, useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { formatLineTypes } from '@/components/lines/lineLabels';
import { LineRadioList } from '@/components/lines/LineRadioList';
import { Sheet } from '@/components/Sheet';
import { setActiveLine } from '@/data/activeLine';
import type { Line } from '@/data/api/schema';
import { useLines } from '@/data/queries/home';
import { t } from '@/i18n';
import { ACTION_REGISTRY, appliesToLineType, type ActionKey } from '@/navigation/actions';
import { closeLineSwitch, navigateToAction, useLineSwitchStore } from '@/navigation/useOpenAction';

/** Shows the choice of line that `useOpenAction` asks for. It is mounted while a user is signed in. */
export function LineSwitchHost() {
  const actionKey = useLineSwitchStore(state => state.actionKey);
  const lines = useLines();
  useEffect(() => closeLineSwitch, []);
  if (!actionKey) return null;

  const eligibleLines = lines.filter(line => appliesToLineType(actionKey, line.type));
  return eligibleLines.length > 0 ? (
    <SwitchLineSheet actionKey={actionKey} lines={eligibleLines} />
  ) : (
    <AddLineSheet actionKey={actionKey} />
  );
}

function SwitchLineSheet({ actionKey, lines }: { actionKey: ActionKey; lines: Line[] }) {
  const [hasSwitched, setHasSwitched] = useState(false);
  // The action's route may be a tab, which exists only after the new line's deferred render.
  const isLineRendered = useDeferredValue(hasSwitched);
  useEffect(() => {
    if (isLineRendered) closeAndOpenAction(actionKey);
  }, [isLineRendered, actionKey]);

  function switchLine(line: Line) {
    setActiveLine(line.id);
    setHasSwitched(true);
  }

  return (
    <Sheet
      title={t('shortcuts.lineSwitch.title')}
      subtitle={t('shortcuts.lineSwitch.message', { action: t(`actions.${actionKey}.title`) })}
      onClose={closeLineSwitch}
    >
      <LineRadioList lines={lines} selectedLineId={undefined} onSelect={switchLine} />
      <Button variant="secondary" label={t('common.cancel')} onPress={closeLineSwitch} />
    </Sheet>
  );
}

function AddLineSheet({ actionKey }: { actionKey: ActionKey }) {
  const { lineTypes = [] } = ACTION_REGISTRY[actionKey];
  const message = t('shortcuts.lineSwitch.addMessage', {
    action: t(`actions.${actionKey}.title`),
    types: formatLineTypes(lineTypes),
  });
  return (
    <Sheet title={t('shortcuts.lineSwitch.addTitle')} subtitle={message} onClose={closeLineSwitch}>
      <Button label={t('lines.add')} onPress={() => closeAndOpenAction('add_line')} />
      <Button variant="secondary" label={t('common.cancel')} onPress={closeLineSwitch} />
    </Sheet>
  );
}

function closeAndOpenAction(actionKey: ActionKey) {
  closeLineSwitch();
  navigateToAction(actionKey);
}
