import { create } from 'zustand';

const useOffer = create<{ install?: () => void }>(() => ({}));
const withdrawOffer = (): void => useOffer.setState({ install: undefined });

/** The browser offers once, soon after the page loads. On a computer we leave that to it. */
export function catchInstallOffer(): void {
  if (!navigator.userAgent.includes('Android')) return;
  window.addEventListener('beforeinstallprompt', (event) => {
    event.preventDefault();
    useOffer.setState({
      install() {
        withdrawOffer();
        (event as Event & { prompt: () => Promise<unknown> }).prompt().catch(console.warn);
      },
    });
  });
  window.addEventListener('appinstalled', withdrawOffer);
}

export const useInstallOffer = (): (() => void) | undefined => useOffer().install;

/** Safari otherwise clears the storage, drafts included, after seven days without a visit. */
export function keepStorage(): void {
  navigator.storage?.persist().catch(console.warn);
}
