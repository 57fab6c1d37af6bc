/** The tone at a change of block, which fades out over its length. */
export const chime = { hertz: 1_175, seconds: 0.6 } as const;
