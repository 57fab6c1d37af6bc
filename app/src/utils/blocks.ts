/** Each block's length, of a saved plan or of a draft. */
export const minutesOf = (blocks: readonly { minutes: number | string }[]): number[] =>
  blocks.map(({ minutes }) => Number(minutes));
