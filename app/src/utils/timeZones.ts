export const deviceTimeZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** America/New_York reads "New York (America)". */
export function zoneName(zone: string): string {
  const [region = zone, ...places] = zone.replaceAll('_', ' ').split('/');
  return places.length > 0 ? `${places.at(-1)} (${region})` : region;
}
