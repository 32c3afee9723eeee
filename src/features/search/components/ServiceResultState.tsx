import { DisclosureIcon } from '@/components/Icon';
import { useLineDetailQuery } from '@/data/queries/lineDetail';
import { ServiceStateTag } from '@/features/services';

/** The state of a service that the line has, and otherwise the usual chevron. */
export function ServiceResultState({ lineId, serviceId }: { lineId: string; serviceId: string }) {
  const lineServices = useLineDetailQuery(lineId).data?.services;
  const state = lineServices?.find(service => service.serviceId === serviceId)?.state;
  return state && state !== 'inactive' ? <ServiceStateTag state={state} /> : <DisclosureIcon />;
}
