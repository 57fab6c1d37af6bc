import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const isRoot = process.getuid?.() === 0;

export function findOnPath(program: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, program))
    .find((path) => existsSync(path));
}

interface SystemTool {
  name: string;
  debianPackage: string;
  homebrewPackage: string;
  find(): string | undefined;
}

/** Finds a tool, installs Debian's package where that is possible, and otherwise says how to. */
export function requireTool({ name, debianPackage, homebrewPackage, find }: SystemTool): string {
  if (!find() && isRoot && findOnPath('apt-get')) {
    console.log(`Installing ${name}…`);
    const options = {
      stdio: 'inherit',
      env: { ...process.env, DEBIAN_FRONTEND: 'noninteractive' },
    } as const;
    execFileSync('apt-get', ['update', '-qq'], options);
    execFileSync('apt-get', ['install', '-qq', '--no-install-recommends', debianPackage], options);
  }
  const path = find();
  if (path) return path;
  const command =
    process.platform === 'darwin'
      ? `brew install ${homebrewPackage}`
      : `sudo apt-get install ${debianPackage}`;
  throw new Error(`${name} is needed. Install it with: ${command}`);
}
