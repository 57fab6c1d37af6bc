import { writeFonts } from './fonts';
import { writeGlyphs } from './glyphs';
import { writeImages } from './images';

await Promise.all([writeFonts(), writeGlyphs(), writeImages()]);
console.log('Wrote the fonts, icons and images in app/.');
