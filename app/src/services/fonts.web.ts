import { fontFiles } from '@/theme/typography';

// expo-font goes by way of a style sheet, and restyles the page for each font.
export const fontsLoaded: Promise<unknown> = Promise.allSettled(
  Object.entries(fontFiles).map(([family, url]) => {
    const face = new FontFace(family, `url("${url}")`);
    document.fonts.add(face);
    return face.load();
  }),
);
