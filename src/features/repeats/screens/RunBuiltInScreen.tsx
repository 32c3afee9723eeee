import { Redirect } from 'expo-router';

import { useActiveLine } from '@/data/activeLine';
import type { Home, Line } from '@/data/api/schema';
import { useHomeQuery } from '@/data/queries/home';
import { usePaymentSource } from '@/features/checkout';
import { resolveBillCommand, resolveRechargeCommand, type CommandTarget } from '../builtInCommands';
import { RunProgress } from '../components/RunLayout';
import { useCheckoutRedirect } from '../hooks/useCheckoutRedirect';

export function RunRechargeScreen() {
  return <RunBuiltInScreen resolveCommand={resolveRechargeCommand} />;
}

export function RunBillPaymentScreen() {
  return <RunBuiltInScreen resolveCommand={resolveBillCommand} />;
}

interface RunBuiltInScreenProps {
  resolveCommand: (home: Home, activeLine: Line | undefined) => CommandTarget;
}

/** The target of a built-in voice link. It opens the confirmation with the default card. */
function RunBuiltInScreen({ resolveCommand }: RunBuiltInScreenProps) {
  const homeQuery = useHomeQuery();
  const activeLine = useActiveLine();
  const { intentFields } = usePaymentSource();
  const target = homeQuery.data && resolveCommand(homeQuery.data, activeLine);
  useCheckoutRedirect(target?.payment && intentFields && { ...target.payment, ...intentFields });

  if (target && !target.payment) return <Redirect href={target.formRoute} />;
  return <RunProgress query={homeQuery} />;
}
