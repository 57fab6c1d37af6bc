import { build } from 'esbuild';
import manifest from '../../package.json';
import { packageRoot } from '../../server/src/platform/paths';

/** Bundles the server with the contract. Its libraries stay in node_modules. */
export async function bundleServer(folder: string): Promise<void> {
  await build({
    absWorkingDir: packageRoot,
    entryPoints: {
      cli: 'server/src/cli.ts',
      engine: 'server/src/platform/database/embedded/engine.ts',
      backupProcess: 'server/src/platform/database/embedded/backupProcess.ts',
      staffListProcess: 'server/src/features/staff/staffList/staffListProcess.ts',
      readerProcess: 'server/src/features/timetable/parsing/readerProcess.ts',
      writerProcess: 'server/src/platform/spreadsheet/writerProcess.ts',
    },
    outdir: folder,
    bundle: true,
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // Every process would otherwise load es-toolkit's hundreds of files.
    external: Object.keys(manifest.dependencies).filter((name) => name !== 'es-toolkit'),
    logLevel: 'silent',
  });
}
