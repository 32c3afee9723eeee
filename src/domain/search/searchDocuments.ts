import { ACTION_ALIASES } from './vocabulary/actionAliases';

export type DocumentKind = 'action' | 'service' | 'offer' | 'faq' | 'store';

export interface SearchDocument {
  /** The kind and the item's code, as in "faq:puk_code". */
  id: string;
  kind: DocumentKind;
  /** The title in each language. */
  titles: string[];
  aliases: string[];
  bodies: string[];
}

interface Bilingual {
  en: string;
  ar: string;
}

/** The fields of the API's catalog that are searched, and the app's actions. */
export interface SearchCatalog {
  actions: { id: string; title: Bilingual; subtitle: Bilingual }[];
  services: { id: string; name: Bilingual; description: Bilingual; keywords: string[] }[];
  offers: { id: string; deviceName: Bilingual; deviceKind: string; keywords: string[] }[];
  faqs: { id: string; question: Bilingual; answer: Bilingual; keywords: string[] }[];
  stores: {
    id: string;
    name: Bilingual;
    city: Bilingual;
    address: Bilingual;
    facilities: string[];
  }[];
}

// Most stores sell devices and take bills, so only the rarer facilities identify a store.
const FACILITY_WORDS: Record<string, string> = {
  device_repair: 'repair',
  parking: 'parking',
  wheelchair_access: 'wheelchair',
};

export function buildDocumentId(kind: DocumentKind, code: string): string {
  return `${kind}:${code}`;
}

export function buildSearchDocuments(catalog: SearchCatalog): SearchDocument[] {
  return [
    ...catalog.actions.map(({ id, title, subtitle }) => ({
      ...buildHeader('action', id, title),
      aliases: ACTION_ALIASES[id]?.split(',') ?? [],
      bodies: [subtitle.en, subtitle.ar],
    })),
    ...catalog.services.map(({ id, name, description, keywords }) => ({
      ...buildHeader('service', id, name),
      aliases: keywords,
      bodies: [description.en, description.ar, 'service, activate, cancel, price'],
    })),
    ...catalog.offers.map(({ id, deviceName, deviceKind, keywords }) => ({
      ...buildHeader('offer', id, deviceName),
      aliases: [deviceKind, ...keywords],
      bodies: ['offer, device, buy, price, installment'],
    })),
    ...catalog.faqs.map(({ id, question, answer, keywords }) => ({
      ...buildHeader('faq', id, question),
      aliases: keywords,
      bodies: [answer.en, answer.ar],
    })),
    ...catalog.stores.map(({ id, name, city, address, facilities }) => ({
      ...buildHeader('store', id, name),
      aliases: [name.en.replace('Store', ''), name.ar.replace('معرض', ''), city.en, city.ar],
      bodies: [
        address.en,
        address.ar,
        'hours, where, when, nearby',
        ...facilities.flatMap(code => FACILITY_WORDS[code] ?? []),
      ],
    })),
  ];
}

function buildHeader(kind: DocumentKind, code: string, title: Bilingual) {
  return { id: buildDocumentId(kind, code), kind, titles: [title.en, title.ar] };
}
