import { createRequire } from 'node:module';
import { dirname } from 'node:path';

/** The folder with package.json, whether the code runs from source, from dist/ or installed. */
export const packageRoot = dirname(createRequire(import.meta.url).resolve('inhopp/package.json'));
