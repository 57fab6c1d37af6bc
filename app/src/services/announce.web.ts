/** A browser speaks by `role` and `aria-live`. */
export const announce: (text: string) => void = () => {};
