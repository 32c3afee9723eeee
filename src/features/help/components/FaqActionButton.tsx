import { router } from 'expo-router';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { formatLineTypes } from '@/components/lines/lineLabels';
import { showSnackbar } from '@/components/Snackbar';
import { useActiveLine } from '@/data/activeLine';
import { useSessionStore } from '@/data/session';
import { t } from '@/i18n';
import { ACTION_REGISTRY, appliesToLineType, type ActionKey } from '@/navigation/actions';
import { navigateToStart } from '@/navigation/stack';
import { isPublicRoute, resolveSystemLink } from '@/navigation/systemLinks';

/** Opens the action of an answer. Signed out, an action that needs an account opens after sign-in. */
export function FaqActionButton({ actionKey }: { actionKey: ActionKey }) {
  const isSignedIn = useSessionStore(state => state.session !== null);
  const lineType = useActiveLine()?.type;
  const { icon, route, lineTypes = [], requiresConnection } = ACTION_REGISTRY[actionKey];
  const label = t(`actions.${actionKey}.title`);

  function openOrSignIn() {
    if (isPublicRoute(route)) {
      router.push(route);
    } else if (resolveSystemLink({ path: route })) {
      // Help lies above the signed-in screens, so a push would mount a second copy of their layout.
      router.dismissTo(route);
    } else {
      showSnackbar(t('help.signInFirst'));
      navigateToStart();
    }
  }

  if (isSignedIn && !appliesToLineType(actionKey, lineType)) {
    const types = formatLineTypes(lineTypes);
    return <Banner tone="info" message={t('help.otherLineTypes', { action: label, types })} />;
  }
  return (
    <Button
      icon={icon}
      label={label}
      requiresConnection={requiresConnection}
      onPress={openOrSignIn}
    />
  );
}
