/** Keeps a phone number, reference or signed amount in order inside right-to-left text. */
export function isolateLtr(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Joins the parts of a subtitle. Each is isolated, so a Latin part cannot reorder its neighbours. */
export function joinParts(...parts: (string | false | undefined)[]): string {
  return parts
    .filter(Boolean)
    .map(part => `\u2068${part}\u2069`)
    .join(' · ');
}
