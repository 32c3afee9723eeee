import { ListSection } from '@/components/ListSection';
import { PushPermissionBanner } from '@/components/PushPermissionBanner';
import { QueryContent } from '@/components/QueryContent';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SkeletonList } from '@/components/SkeletonBlock';
import { showSnackbar } from '@/components/Snackbar';
import { StaleBanner } from '@/components/StaleBanner';
import { SwitchItem } from '@/components/SwitchItem';
import { SupportingText } from '@/components/Text';
import { TintedIcon } from '@/components/TintedIcon';
import { TitleBar } from '@/components/TitleBar';
import { describeError } from '@/data/api/errors';
import type { NotificationCategory, NotificationPreferences } from '@/data/api/schema';
import {
  useNotificationPreferencesQuery,
  useSaveNotificationPreferencesMutation,
} from '@/data/queries/notifications';
import { t } from '@/i18n';
import { CATEGORIES, CATEGORY_ICONS } from '../categories';

export function NotificationSettingsScreen() {
  const preferencesQuery = useNotificationPreferencesQuery();
  return (
    <ScreenLayout header={<TitleBar title={t('actions.notification_settings.title')} />}>
      <StaleBanner query={preferencesQuery} />
      <PushPermissionBanner />
      <QueryContent
        query={preferencesQuery}
        skeleton={<SkeletonList rowCount={CATEGORIES.length} />}
      >
        {preferences => <CategorySwitches savedPreferences={preferences} />}
      </QueryContent>
    </ScreenLayout>
  );
}

function CategorySwitches({ savedPreferences }: { savedPreferences: NotificationPreferences }) {
  const savePreferences = useSaveNotificationPreferencesMutation();
  // A switch moves at once, and moves back if its request fails.
  const { mutedCategories } = savePreferences.isPending
    ? savePreferences.variables
    : savedPreferences;

  function setCategoryEnabled(category: NotificationCategory, isEnabled: boolean) {
    const otherCategories = mutedCategories.filter(muted => muted !== category);
    savePreferences.mutate(
      { mutedCategories: isEnabled ? otherCategories : [...otherCategories, category] },
      { onError: error => showSnackbar(describeError(error)) },
    );
  }

  return (
    <>
      <ListSection title={t('notifications.categoriesTitle')}>
        {CATEGORIES.map(category => (
          <SwitchItem
            key={category}
            leading={<TintedIcon {...CATEGORY_ICONS[category]} />}
            title={t(`notifications.categories.${category}.title`)}
            subtitle={t(`notifications.categories.${category}.subtitle`)}
            isOn={!mutedCategories.includes(category)}
            onChange={isOn => setCategoryEnabled(category, isOn)}
          />
        ))}
      </ListSection>
      <SupportingText style={{ paddingHorizontal: 4 }}>
        {t('notifications.categoriesHint')}
      </SupportingText>
    </>
  );
}
