interface Destination {
  lat: number;
  lng: number;
}

/** Returns the universal link that opens a route to `destination` in the maps app. */
export function buildDirectionsUrl(
  {lat, lng}: Destination,
  platform: 'apple' | 'google',
): string {
  return platform === 'apple'
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}
