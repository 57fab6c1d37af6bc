import { printAsync } from 'expo-print';
import { pageMarginPoints as margin, toDocument, type Printout } from '@/utils/printout';

/** Opens the system's print dialog, which can also save a PDF. */
export async function printPage(page: Printout): Promise<void> {
  await printAsync({
    html: toDocument(page),
    // iOS takes these two from here, and not from the page's own rules.
    orientation: page.landscape ? 'landscape' : 'portrait',
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  }).catch((error: { code?: string }) => {
    // iOS counts a dialog that the user closes as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
