import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const isRoot = process.getuid?.() === 0;

export function findOnPath(program: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, program))
    .find((path) => existsSync(path));
}

/** Installs them where that is possible: as root, with apt and the packages at hand. */
export function installDebianPackages(...names: string[]): void {
  if (!isRoot || !findOnPath('apt-get')) return;
  console.log(`Installing ${names.join(', ')}…`);
  const options = {
    stdio: 'inherit',
    env: { ...process.env, DEBIAN_FRONTEND: 'noninteractive' },
  } as const;
  spawnSync('apt-get', ['update', '-qq'], options);
  spawnSync('apt-get', ['install', '-qq', '--no-install-recommends', ...names], options);
}

interface SystemTool {
  name: string;
  debianPackage: string;
  homebrewPackage: string;
  find(): string | undefined;
}

/** Finds a tool, installs Debian's package where that is possible, and otherwise says how to. */
export function requireTool({ name, debianPackage, homebrewPackage, find }: SystemTool): string {
  if (!find()) installDebianPackages(debianPackage);
  const path = find();
  if (path) return path;
  const command =
    process.platform === 'darwin'
      ? `brew install ${homebrewPackage}`
      : `sudo apt-get install ${debianPackage}`;
  throw new Error(`${name} is needed. Install it with: ${command}`);
}
