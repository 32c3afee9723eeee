import { SupportingText } from '@/components/Text';
import type { Schedule } from '@/domain/stores/schedule';
import { useStatusTime } from '../hooks/useStatusTime';
import { describeStatus, type StatusLabel } from '../storeLabels';

export function StatusText({ tone, headline, detail }: StatusLabel) {
  return (
    <SupportingText>
      <SupportingText weight="semibold" color={tone}>
        {headline}
      </SupportingText>
      {detail !== undefined && ` · ${detail}`}
    </SupportingText>
  );
}

/** "Open now · until 10 PM". It updates itself, and can be nested in another text. */
export function StoreStatusText({ store }: { store: Schedule }) {
  const now = useStatusTime();
  return <StatusText {...describeStatus(store, now)} />;
}
