// A phone app is installed already, and nothing clears its storage.

export function catchInstallOffer(): void {}

/** Installs the web app, where Android's browser offers to. */
export const useInstallOffer = (): (() => void) | undefined => undefined;

export function keepStorage(): void {}
