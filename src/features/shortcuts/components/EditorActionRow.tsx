import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Sortable from 'react-native-sortables';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TintedIcon } from '@/components/TintedIcon';
import { ToolbarButton } from '@/components/ToolbarButton';
import { Column, Row } from '@/design-system/layout';
import { t } from '@/i18n';
import { ACTION_REGISTRY, type ActionKey } from '@/navigation/actions';
import type { ShortcutEditor } from '../hooks/useShortcutEditor';

const HANDLE_SIZE = 54;

interface EditorActionRowProps {
  actionKey: ActionKey;
  editor: ShortcutEditor;
}

export function EditorActionRow({ actionKey, editor }: EditorActionRowProps) {
  const name = t(`actions.${actionKey}.label`);
  const isSelected = editor.selectedKeys.includes(actionKey);
  return (
    <Card isFlush>
      <Row style={{ paddingStart: 4 }}>
        <ToolbarButton
          isPlain
          icon={isSelected ? CircleMinus : CirclePlus}
          color={isSelected ? 'error' : 'primary'}
          label={t(isSelected ? 'shortcuts.remove' : 'shortcuts.add', { name })}
          onPress={() => editor.toggleAction(actionKey)}
        />
        <Row flex={1} gap={12} style={{ paddingVertical: 8 }}>
          <TintedIcon
            icon={ACTION_REGISTRY[actionKey].icon}
            tone={isSelected ? 'primary' : 'neutral'}
            size={34}
          />
          <Text weight="medium">{name}</Text>
        </Row>
        <DragHandle actionKey={actionKey} editor={editor} />
      </Row>
    </Card>
  );
}

function DragHandle({ actionKey, editor }: EditorActionRowProps) {
  const index = editor.rows.indexOf(actionKey);
  const moves = [
    { name: 'moveUp', label: t('shortcuts.moveUp'), toIndex: index - 1 },
    { name: 'moveDown', label: t('shortcuts.moveDown'), toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < editor.rows.length);

  function applyMove(moveName: string) {
    const move = moves.find(({ name }) => name === moveName);
    if (move) editor.moveToIndex(actionKey, move.toIndex);
  }

  return (
    <Sortable.Handle>
      <Column
        accessible
        role="button"
        aria-label={t('shortcuts.reorder', { name: t(`actions.${actionKey}.label`) })}
        accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={event => applyMove(event.nativeEvent.actionName)}
        align="center"
        justify="center"
        style={{ width: HANDLE_SIZE, height: HANDLE_SIZE }}
      >
        <Icon icon={GripVertical} color="onSurfaceVariant" />
      </Column>
    </Sortable.Handle>
  );
}
