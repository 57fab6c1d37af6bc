import { build } from './build/index';

await build({ quick: process.argv.includes('--quick') }).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
