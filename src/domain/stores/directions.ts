import type { Coordinates } from './coordinates';

export type DirectionsApp = 'googleMaps' | 'waze' | 'appleMaps';

/** The URL holds only the destination. It opens the app, or its website when it is not installed. */
export function buildDirectionsUrl(app: DirectionsApp, { lat, lng }: Coordinates): string {
  switch (app) {
    case 'googleMaps':
      return `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}`;
    case 'waze':
      return `https://waze.com/ul?ll=${lat}%2C${lng}&navigate=yes`;
    case 'appleMaps':
      return `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`;
  }
}
