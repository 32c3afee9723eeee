import { useQuery } from '@tanstack/react-query';

import { useDevice } from '@/device/adapters';
import type { BiometricHardware } from '@/device/biometrics';

/** Null without a sensor, and until the phone has answered. */
export function useBiometricHardware(): BiometricHardware | null {
  const { biometrics } = useDevice();
  const hardwareQuery = useQuery({
    queryKey: ['device', 'biometric-hardware'],
    queryFn: () => biometrics.getHardware(),
  });
  return hardwareQuery.data ?? null;
}
