import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import { QueryContent } from '@/components/QueryContent';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SkeletonList } from '@/components/SkeletonBlock';
import { StaleBanner } from '@/components/StaleBanner';
import { SupportingText } from '@/components/Text';
import { TitleBar } from '@/components/TitleBar';
import type { Session } from '@/data/api/schema';
import { useSessionsQuery } from '@/data/queries/account';
import { t } from '@/i18n';
import { SessionItem } from '../components/SessionItem';

export function DevicesScreen() {
  const sessionsQuery = useSessionsQuery();
  return (
    <ScreenLayout
      header={<TitleBar title={t('settings.devices.title')} />}
      onRefresh={sessionsQuery.refetch}
    >
      <StaleBanner query={sessionsQuery} />
      <QueryContent query={sessionsQuery} skeleton={<SkeletonList rowCount={2} />}>
        {sessions => <SessionSections sessions={sessions} />}
      </QueryContent>
    </ScreenLayout>
  );
}

function SessionSections({ sessions }: { sessions: Session[] }) {
  const currentSession = sessions.find(session => session.current);
  const otherSessions = sessions.filter(session => !session.current);
  return (
    <>
      <ListSection title={t('settings.devices.current')}>
        {currentSession && <SessionItem session={currentSession} />}
      </ListSection>
      <ListSection title={t('settings.devices.others')}>
        {otherSessions.map(session => (
          <SessionItem key={session.id} session={session} />
        ))}
        {otherSessions.length === 0 && (
          <ListItem title={t('settings.devices.noOthers')} titleColor="onSurfaceVariant" />
        )}
      </ListSection>
      {otherSessions.length > 0 && (
        <SupportingText style={{ paddingHorizontal: 4 }}>
          {t('settings.devices.unrecognized')}
        </SupportingText>
      )}
    </>
  );
}
