/** Phones and browsers know no place names, so these are the ones that Swedish spells otherwise. */
const swedish: Record<string, string> = {
  Addis_Ababa: 'Addis Abeba',
  Africa: 'Afrika',
  Algiers: 'Alger',
  America: 'Amerika',
  Antarctica: 'Antarktis',
  Arctic: 'Arktis',
  Asia: 'Asien',
  Athens: 'Aten',
  Atlantic: 'Atlanten',
  Australia: 'Australien',
  Azores: 'Azorerna',
  Baghdad: 'Bagdad',
  Belgrade: 'Belgrad',
  Brussels: 'Bryssel',
  Bucharest: 'Bukarest',
  Cairo: 'Kairo',
  Canary: 'Kanarieöarna',
  Cape_Verde: 'Kap Verde',
  Cayman: 'Caymanöarna',
  Christmas: 'Julön',
  Cocos: 'Kokosöarna',
  Comoro: 'Komorerna',
  Copenhagen: 'Köpenhamn',
  Damascus: 'Damaskus',
  Easter: 'Påskön',
  Europe: 'Europa',
  Faeroe: 'Färöarna',
  Havana: 'Havanna',
  Helsinki: 'Helsingfors',
  Hong_Kong: 'Hongkong',
  Indian: 'Indiska oceanen',
  Lisbon: 'Lissabon',
  Luxembourg: 'Luxemburg',
  Maldives: 'Maldiverna',
  Moscow: 'Moskva',
  Pacific: 'Stilla havet',
  Prague: 'Prag',
  Rome: 'Rom',
  South_Georgia: 'Sydgeorgien',
  Tashkent: 'Tasjkent',
  Tehran: 'Teheran',
  Tirane: 'Tirana',
  Vatican: 'Vatikanstaten',
  Vienna: 'Wien',
  Warsaw: 'Warszawa',
  Yekaterinburg: 'Jekaterinburg',
  Yerevan: 'Jerevan',
  Zurich: 'Zürich',
};

/** America/New_York reads "New York (America)". */
export function zoneName(zone: string, language: string): string {
  const [region = zone, ...places] = zone
    .split('/')
    .map((name) => (language === 'sv' && swedish[name]) || name.replaceAll('_', ' '));
  return places.length > 0 ? `${places.at(-1)} (${region})` : region;
}
