/** Each block's length, of a saved plan or of a draft. */
export const minutesOf = (blocks: readonly { minutes: number | string }[]): number[] =>
  blocks.map(({ minutes }) => Math.max(0, parseInt(String(minutes), 10) || 0));
