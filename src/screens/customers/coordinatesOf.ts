/** Five decimals place a door to the metre. They keep the point in every language, as maps do. */
export function coordinatesOf(lat: number | null, lng: number | null): string | null {
  return lat === null || lng === null ? null : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
