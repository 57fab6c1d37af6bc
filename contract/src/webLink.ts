/** The only kind of link that a plan's notes may hold. Free of zod, so any screen may import it. */
export const isWebLink = (address: string): boolean => /^https?:\/\/\S/i.test(address);
