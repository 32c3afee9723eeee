import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';

import { Icon } from '@/components/Icon';
import { ListSection } from '@/components/ListSection';
import { RadioItem } from '@/components/RadioItem';
import { Sheet } from '@/components/Sheet';
import { changeAppearance } from '@/data/appearance';
import { usePreferencesStore } from '@/data/preferences';
import { useDevice } from '@/device/adapters';
import { t } from '@/i18n';

const OPTIONS = [
  { mode: 'system', icon: Smartphone },
  { mode: 'light', icon: Sun },
  { mode: 'dark', icon: Moon },
] as const;

export function AppearanceSheet({ onClose }: { onClose: () => void }) {
  const { systemAppearance } = useDevice();
  const currentMode = usePreferencesStore(state => state.appearance);
  return (
    <Sheet title={t('settings.appearance.title')} onClose={onClose}>
      <ListSection>
        {OPTIONS.map(({ mode, icon }) => (
          <RadioItem
            key={mode}
            leading={<Icon icon={icon} color="primary" />}
            title={t(`settings.appearance.modes.${mode}`)}
            isSelected={mode === currentMode}
            onSelect={() => {
              changeAppearance(mode, systemAppearance);
              onClose();
            }}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
