import { toDocument, type Printout } from '@/utils/printout';

/** Prints from a frame of its own, since the window would print the app. */
export async function printPage(page: Printout): Promise<void> {
  const frame = document.createElement('iframe');
  frame.name = 'printout';
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = toDocument(page);
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  // A phone's browser still reads the frame after `afterprint`, so it stays until the user is back.
  for (const type of ['pointerdown', 'keydown']) {
    window.addEventListener(type, () => frame.remove(), { once: true, capture: true });
  }
  frame.contentWindow?.print();
}
