import { router } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { DisclosureIcon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { ListSection, SectionHeading } from '@/components/ListSection';
import { QueryContent } from '@/components/QueryContent';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SkeletonList } from '@/components/SkeletonBlock';
import { StaleBanner } from '@/components/StaleBanner';
import { TintedIcon } from '@/components/TintedIcon';
import { TitleBar } from '@/components/TitleBar';
import type { VoiceShortcut } from '@/data/api/schema';
import { useVoiceShortcutsQuery } from '@/data/queries/voiceShortcuts';
import { t } from '@/i18n';
import { ACTION_REGISTRY, type ActionKey } from '@/navigation/actions';
import { EditTemplateSheet } from '../components/EditTemplateSheet';
import { TemplateCard } from '../components/TemplateCard';
import { formatVoiceCommand } from '../phrases';

export function TemplatesScreen() {
  const query = useVoiceShortcutsQuery();
  const [editedTemplate, setEditedTemplate] = useState<VoiceShortcut | null>(null);

  return (
    <ScreenLayout
      header={<TitleBar title={t('settings.repeats')} />}
      footer={
        <Button
          icon={Plus}
          label={t('repeats.addFromHistory')}
          onPress={() => router.navigate('/transactions')}
        />
      }
      onRefresh={query.refetch}
    >
      <StaleBanner query={query} />
      <QueryContent query={query} skeleton={<SkeletonList rowCount={3} />}>
        {templates => <TemplateList templates={templates} onEdit={setEditedTemplate} />}
      </QueryContent>
      <ListSection title={t('repeats.builtIn')}>
        <BuiltInItem actionKey="recharge" route="/repeats/recharge/run" />
        <BuiltInItem actionKey="pay_bill" route="/repeats/pay-bill/run" />
      </ListSection>
      <Banner tone="primary" icon={ShieldCheck} message={t('repeats.confirmationNote')} />
      {editedTemplate && (
        <EditTemplateSheet template={editedTemplate} onClose={() => setEditedTemplate(null)} />
      )}
    </ScreenLayout>
  );
}

interface TemplateListProps {
  templates: VoiceShortcut[];
  onEdit: (template: VoiceShortcut) => void;
}

function TemplateList({ templates, onEdit }: TemplateListProps) {
  if (templates.length === 0) {
    return (
      <EmptyState
        icon={Mic}
        tone="accent"
        title={t('repeats.emptyTitle')}
        message={t('repeats.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SectionHeading title={t('repeats.yourRepeats')} />
      {templates.map(template => (
        <TemplateCard key={template.id} template={template} onEdit={() => onEdit(template)} />
      ))}
    </>
  );
}

function BuiltInItem({ actionKey, route }: { actionKey: ActionKey; route: string }) {
  const { icon, tone } = ACTION_REGISTRY[actionKey];
  const title = t(`actions.${actionKey}.title`);
  return (
    <ListItem
      leading={<TintedIcon icon={icon} tone={tone} />}
      title={title}
      subtitle={formatVoiceCommand(title)}
      trailing={<DisclosureIcon />}
      onPress={() => router.push(route)}
    />
  );
}
