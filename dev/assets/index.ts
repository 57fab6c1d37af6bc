import { writeChime } from './chime';
import { writeFonts } from './fonts';
import { writeGlyphs } from './glyphs';
import { writeImages } from './images';

await Promise.all([writeFonts(), writeGlyphs(), writeImages(), writeChime()]);
console.log('Wrote the fonts, icons, images and sound in app/.');
