import type { Line } from '@/data/api/schema';
import { formatMsisdn } from '@/domain/lines/msisdn';
import { joinParts } from '@/domain/text/bidi';
import { t } from '@/i18n';

export function getLineName(line: Line): string {
  return line.nickname || t(`lines.defaultNames.${line.type}`);
}

/** "My line · 079 000 0101" for one of `lines`, and otherwise only the number. */
export function describeNumber(msisdn: string, lines: Line[]): string {
  const line = lines.find(candidate => candidate.msisdn === msisdn);
  return joinParts(line && getLineName(line), formatMsisdn(msisdn));
}

/** "Prepaid, 4G". */
export function formatLineTypes(lineTypes: readonly Line['type'][]): string {
  return lineTypes.map(type => t(`lines.types.${type}`)).join(t('common.comma'));
}
