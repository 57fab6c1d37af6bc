import { findOnPath, installDebianPackages } from './systemTools';

export const hasWebKit = (): boolean => ['WebKitWebDriver', 'xvfb-run', 'xauth'].every(findOnPath);

/** Installs Debian's WebKit where that is possible, and says whether it is there. */
export function installWebKit(): boolean {
  if (!hasWebKit()) installDebianPackages('webkit2gtk-driver', 'xvfb', 'xauth');
  return hasWebKit();
}
