import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { SectionHeading } from '@/components/ListSection';
import { ScreenLayout } from '@/components/ScreenLayout';
import { showSnackbar } from '@/components/Snackbar';
import { SupportingText } from '@/components/Text';
import { TitleBar } from '@/components/TitleBar';
import { saveShortcutKeys } from '@/data/shortcuts';
import { Column } from '@/design-system/layout';
import { CARD_GAP, SCREEN_PADDING } from '@/design-system/metrics';
import { playSelectionHaptic } from '@/device/haptics';
import { t } from '@/i18n';
import { isActionKey } from '@/navigation/actions';
import { navigateBack } from '@/navigation/stack';
import { EditorActionRow } from '../components/EditorActionRow';
import { MAX_SHORTCUT_COUNT, SEPARATOR } from '../editorRows';
import { useShortcutEditor } from '../hooks/useShortcutEditor';

export function EditShortcutsScreen() {
  const editor = useShortcutEditor();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const selectedCount = editor.selectedKeys.length;

  function saveAndClose() {
    saveShortcutKeys(editor.selectedKeys);
    showSnackbar(t('shortcuts.saved'));
    navigateBack();
  }

  return (
    <ScreenLayout
      hasOwnScroll
      header={<TitleBar kind="close" title={t('actions.edit_shortcuts.title')} />}
      footer={<Button label={t('common.save')} onPress={saveAndClose} />}
    >
      <Animated.ScrollView
        ref={scrollRef}
        contentContainerStyle={{
          gap: 8,
          paddingHorizontal: SCREEN_PADDING,
          paddingBottom: CARD_GAP,
        }}
      >
        <SectionHeading
          title={t('shortcuts.onHome')}
          trailing={
            <SupportingText weight="medium">
              {t('shortcuts.usedCount', { used: selectedCount, max: MAX_SHORTCUT_COUNT })}
            </SupportingText>
          }
        />
        {selectedCount === 0 && <Banner tone="info" message={t('shortcuts.emptyHint')} />}
        <Sortable.Grid
          columns={1}
          rowGap={6}
          data={editor.rows}
          renderItem={({ item }) =>
            item === SEPARATOR ? (
              <SeparatorRow />
            ) : (
              <EditorActionRow actionKey={item} editor={editor} />
            )
          }
          customHandle
          scrollableRef={scrollRef}
          overDrag="vertical"
          dragActivationDelay={0}
          enableActiveItemSnap={false}
          activeItemScale={1.03}
          inactiveItemOpacity={1}
          onDragStart={playSelectionHaptic}
          onOrderChange={playSelectionHaptic}
          onDragEnd={({ key, toIndex }) => isActionKey(key) && editor.moveToIndex(key, toIndex)}
        />
      </Animated.ScrollView>
    </ScreenLayout>
  );
}

function SeparatorRow() {
  return (
    <Column style={{ paddingTop: 8, paddingBottom: 2 }}>
      <SectionHeading title={t('shortcuts.moreActions')} />
    </Column>
  );
}
