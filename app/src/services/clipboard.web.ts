/**
 * For plain HTTP, which has no Clipboard API. expo-clipboard's way needs the focus, which a sheet
 * keeps, and reports success regardless.
 */
function copyBySelection(text: string): boolean {
  let copied = false;
  function fill(event: ClipboardEvent): void {
    event.preventDefault();
    event.clipboardData?.setData('text/plain', text);
    copied = !!event.clipboardData;
  }
  // Safari copies only while something is selected.
  const holder = Object.assign(document.createElement('span'), { textContent: text });
  holder.style.cssText = 'position:fixed;opacity:0;-webkit-user-select:text;user-select:text';
  document.body.append(holder);
  getSelection()?.selectAllChildren(holder);
  document.addEventListener('copy', fill);
  const allowed = document.execCommand('copy');
  document.removeEventListener('copy', fill);
  holder.remove();
  return allowed && copied;
}

/** Resolves with whether the text is on the clipboard. */
export async function copyText(text: string): Promise<boolean> {
  try {
    await navigator.clipboard.writeText(text);
    return true;
  } catch {
    return copyBySelection(text);
  }
}
