import { lightColors as colors } from '@/design-system/colors';
import { markup } from '@/domain/text/markup';

// The system fonts shape Arabic on both platforms and need no loading before the page is printed.
export const DOCUMENT_STYLES = markup`
  @page { margin: 36pt }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  html { background: ${colors.surface} }
  body {
    margin: 0;
    color: ${colors.onSurface};
    font: 14px/1.5 -apple-system, Roboto, 'Noto Sans', 'Noto Sans Arabic', sans-serif;
    font-variant-numeric: tabular-nums;
  }
  header {
    display: flex;
    align-items: center;
    gap: 12px;
    margin-bottom: 24px;
    padding-bottom: 16px;
    border-bottom: 2px solid ${colors.primary};
  }
  header strong { flex: 1; font-size: 24px; color: ${colors.primary} }
  header div { text-align: end }
  h1 { margin: 0; font-size: 20px }
  h2 { margin: 24px 0 4px; font-size: 16px; break-after: avoid }
  p { margin: 0 }
  table { width: 100%; border-collapse: collapse }
  tr { break-inside: avoid }
  th, td {
    padding: 9px 8px;
    border-bottom: 1px solid ${colors.outline};
    text-align: start;
    vertical-align: top;
  }
  th { font-weight: 400; color: ${colors.onSurfaceVariant} }
  footer { margin-top: 24px; font-size: 12px }
  footer, .secondary { color: ${colors.onSurfaceVariant} }
  .value { text-align: end }
  td.value { font-weight: 600 }
  .nowrap { white-space: nowrap }
  .figures {
    display: flex;
    gap: 16px;
    margin-bottom: 16px;
    padding: 16px 20px;
    border-radius: 12px;
    background: ${colors.background};
  }
  .figures div { flex: 1 }
  .figures strong { font-size: 24px; white-space: nowrap }
  .compact { margin-top: 16px; font-size: 12px }
  .compact th, .compact td { padding: 6px 8px }
  .group { break-after: avoid }
  .group th { font-weight: 700; color: ${colors.onSurface}; background: ${colors.background} }
`;
