/** Maps a URL from the system to a route, or to null to stay on the current screen. */
export function resolveSystemLink({ path }: { path: string }): string | null {
  // On Android, the card page's return URL also arrives here.
  return path.startsWith('sila://card-return') ? null : path;
}
