import { DisclosureIcon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import { ScreenLayout } from '@/components/ScreenLayout';
import { TintedIcon } from '@/components/TintedIcon';
import { TitleBar } from '@/components/TitleBar';
import { SignOutItem } from '@/features/auth';
import { t } from '@/i18n';
import { ACTION_REGISTRY, type ActionKey } from '@/navigation/actions';
import { useOpenAction } from '@/navigation/useOpenAction';
import { SignedInUserCard } from '../components/SignedInUserCard';

export function MoreScreen() {
  return (
    <ScreenLayout header={<TitleBar kind="tab" title={t('shell.tabs.more')} />}>
      <SignedInUserCard />
      <ActionSection
        actionKeys={['view_lines', 'manage_services', 'send_gift', 'payment_history', 'open_shop']}
      />
      <ActionSection actionKeys={['open_help', 'open_settings']} />
      <ListSection>
        <SignOutItem hasTintedIcon />
      </ListSection>
    </ScreenLayout>
  );
}

function ActionSection({ actionKeys }: { actionKeys: ActionKey[] }) {
  const openAction = useOpenAction();
  return (
    <ListSection>
      {actionKeys.map(key => (
        <ListItem
          key={key}
          leading={<TintedIcon icon={ACTION_REGISTRY[key].icon} tone={ACTION_REGISTRY[key].tone} />}
          title={t(`actions.${key}.label`)}
          trailing={<DisclosureIcon />}
          onPress={() => openAction(key)}
        />
      ))}
    </ListSection>
  );
}
