import { StatusTag } from '@/components/StatusTag';
import type { ServiceState } from '@/data/api/schema';
import type { Tone } from '@/design-system/colors';
import { t } from '@/i18n';

const STATE_TONES: Record<ServiceState, Tone> = {
  active: 'primary',
  activating: 'warning',
  deactivating: 'warning',
  inactive: 'neutral',
};

export function ServiceStateTag({ state }: { state: ServiceState }) {
  return <StatusTag tone={STATE_TONES[state]} label={t(`services.states.${state}`)} />;
}
