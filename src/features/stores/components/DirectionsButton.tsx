import Car from 'lucide-react-native/icons/car';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/Button';
import { DisclosureIcon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import { openExternalUrl } from '@/components/openExternalUrl';
import { Sheet } from '@/components/Sheet';
import { TintedIcon } from '@/components/TintedIcon';
import { buildDirectionsUrl } from '@/domain/stores/directions';
import type { StoreRecord } from '@/domain/stores/storeIndex';
import { localizeText, t } from '@/i18n';

const APPS = [
  { app: 'googleMaps', icon: MapPin, tone: 'primary' },
  { app: 'waze', icon: Car, tone: 'info' },
  { app: 'appleMaps', icon: MapIcon, tone: 'accent' },
] as const;

export function DirectionsButton({ store }: { store: StoreRecord }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const apps = APPS.filter(({ app }) => app !== 'appleMaps' || Platform.OS === 'ios');
  return (
    <>
      <Button
        isCompact
        grow={1}
        icon={Navigation}
        label={t('stores.directions')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('stores.directions')}
          subtitle={localizeText(store.name)}
          onClose={() => setIsSheetOpen(false)}
        >
          <ListSection>
            {apps.map(({ app, icon, tone }) => (
              <ListItem
                key={app}
                role="link"
                title={t(`stores.directionsApps.${app}`)}
                leading={<TintedIcon icon={icon} tone={tone} />}
                trailing={<DisclosureIcon />}
                onPress={() => {
                  setIsSheetOpen(false);
                  openExternalUrl(buildDirectionsUrl(app, store));
                }}
              />
            ))}
          </ListSection>
        </Sheet>
      )}
    </>
  );
}
