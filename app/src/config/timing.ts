/** Milliseconds. */
export const timing = {
  request: 15_000,
  upload: 120_000,
  /** A call this slow makes us check that the server is there at all. */
  suspicion: 1_500,
  probe: 4_000,
  betweenProbes: 2_000,
  loadRetries: [1_000, 3_000],
  /** The pauses before a write that got no answer is sent again. */
  writeRepeats: [250, 1_000, 2_000, 3_000],
  /** After those, the pauses before the server is asked what became of it. */
  outcomeChecks: [2_000, 2_000, 5_000, 10_000, 30_000, 60_000, 120_000],
  /** How long a refresh of something that is already shown waits for the socket. */
  socketWait: 1_000,
  heartbeat: 8_000,
  firstReconnect: 500,
  slowestReconnect: 20_000,
  planSyncRetry: 30_000,
  draftWrite: 400,
  /** The pause in typing after which a search is sent. */
  debounce: 200,
  doubleTap: 500,
  /** While a channel is scrolled, how often the server is told what has been seen. */
  readReport: 300,
  /** A press this soon after a button appeared or moved was aimed at something else. */
  aim: 600,
  positionCheck: 100,
  toast: 4_000,
  longToast: 7_000,
  pushBanner: 5_000,
  /** Lets the first screen draw and fetch before more code is loaded. */
  beforePreload: 400,
  clockTick: 5_000,
  countdownTick: 250,
  /** How long the lead view marks a change of block. */
  blockChange: 3_000,
} as const;
