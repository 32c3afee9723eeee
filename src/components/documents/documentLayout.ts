import { lightColors, LOGO_DOT_COLOR } from '@/design-system/colors';
import { markup, type Markup } from '@/domain/text/markup';
import { getLanguage, isRtl, t } from '@/i18n';
import { formatTimestamp } from '@/i18n/dates';
import { LOGO_PATH } from '../LogoMark';
import type { ValueRowProps } from '../ValueRow';
import { DOCUMENT_STYLES } from './documentStyles';

const LOGO = markup`
  <svg width="44" height="44" viewBox="-16 -16 96 96">
    <rect x="-16" y="-16" width="96" height="96" rx="24" fill="${lightColors.primary}" />
    <path d="${LOGO_PATH}" fill="none" stroke="${lightColors.onPrimary}" stroke-width="9" stroke-linecap="round" />
    <circle cx="49" cy="8" r="5.5" fill="${LOGO_DOT_COLOR}" />
    <circle cx="15" cy="56" r="5.5" fill="${LOGO_DOT_COLOR}" />
  </svg>`;

interface DocumentContent {
  title: string;
  subtitle: string;
  sections: Markup[];
  /** Small print after the sections. */
  note?: string;
}

/** A complete HTML page with Sila's letterhead, in the app's language and direction. */
export function renderDocument({ title, subtitle, sections, note }: DocumentContent): string {
  return markup`<!doctype html>
    <html lang="${getLanguage()}" dir="${isRtl() ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>${DOCUMENT_STYLES}</style>
      </head>
      <body>
        <header>
          ${LOGO}
          <strong>${t('shell.appName')}</strong>
          <div><h1>${title}</h1><p class="secondary">${subtitle}</p></div>
        </header>
        ${sections}
        <footer>
          <p>${note}</p>
          <p>${t('documents.createdAt', { time: formatTimestamp(Date.now()) })}</p>
        </footer>
      </body>
    </html>`.source;
}

/** A band of large figures, each under its label. */
export function renderFigures(figures: ValueRowProps[]): Markup {
  const cells = figures.map(
    ({ label, value, color = 'onSurface' }) => markup`
      <div>
        <p class="secondary">${label}</p>
        <strong style="color: ${lightColors[color]}">${value}</strong>
      </div>`,
  );
  return markup`<section class="figures">${cells}</section>`;
}

/** Labels and their values, under an optional heading. */
export function renderValueTable(rows: ValueRowProps[], heading?: string): Markup {
  const tableRows = rows.map(
    ({ label, value, color = 'onSurface' }) => markup`
      <tr>
        <th scope="row">${label}</th>
        <td class="value" style="color: ${lightColors[color]}">${value}</td>
      </tr>`,
  );
  return markup`${heading !== undefined && markup`<h2>${heading}</h2>`}<table>${tableRows}</table>`;
}
