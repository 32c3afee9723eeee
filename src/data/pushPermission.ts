import { useMutation, useQuery } from '@tanstack/react-query';

import { useDevice } from '@/device/adapters';

/** `permission` is undefined until the phone has answered. */
export function usePushPermission() {
  const { pushService } = useDevice();
  const permissionQuery = useQuery({
    queryKey: ['device', 'push-permission'],
    queryFn: () => pushService.getPermission(),
    // The user can change it in the system's settings.
    refetchOnWindowFocus: 'always',
  });
  const request = useMutation({
    mutationFn: () => pushService.requestPermission(),
    onSettled: () => permissionQuery.refetch(),
  });
  return { permission: permissionQuery.data, requestPermission: request.mutate };
}
