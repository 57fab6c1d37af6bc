import { loadAsync } from 'expo-font';
import { fontFiles } from '@/theme/typography';

/** Never rejects, since the app starts without its fonts too. */
export const fontsLoaded: Promise<unknown> = loadAsync(fontFiles).catch(console.warn);
