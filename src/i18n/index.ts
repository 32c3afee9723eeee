import { I18n } from 'i18n-js';
import { ar as getArabicPluralForm } from 'make-plural/cardinals';

import * as ar from './ar';
import * as en from './en';
import type { ArabicMessages, MessagePaths } from './types';

export type Language = 'ar' | 'en';
export type MessageKey = MessagePaths<typeof en>;

const i18n = new I18n({ en: { ...en }, ar: { ...ar } satisfies ArabicMessages<typeof en> });
i18n.pluralization.register('ar', (_, count) => [getArabicPluralForm(count)]);

/** Called once at start-up. Changing the language reloads the app, so `t` is not a hook. */
export function setLanguage(language: Language) {
  i18n.locale = language;
}

export function getLanguage(): Language {
  return i18n.locale === 'ar' ? 'ar' : 'en';
}

export function isRtl(): boolean {
  return getLanguage() === 'ar';
}

/** Translates a message. `count` selects the plural form. */
export function t(key: MessageKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}

/** Picks the app's language from a text that the server sends in both. */
export function localizeText(text: Record<Language, string>): string {
  return text[getLanguage()];
}
