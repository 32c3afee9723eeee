import { actions as arabicActions } from '@/i18n/ar/actions';
import { actions as englishActions } from '@/i18n/en/actions';
import type { ActionKey } from '@/navigation/actions';

/** Every action with its texts in both languages, whatever the app's language. */
export function listSearchableActions() {
  return (Object.keys(englishActions) as ActionKey[]).map(id => ({
    id,
    title: { en: englishActions[id].title, ar: arabicActions[id].title },
    subtitle: { en: englishActions[id].subtitle, ar: arabicActions[id].subtitle },
  }));
}
