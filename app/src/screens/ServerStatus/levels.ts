import type { ServerStatus } from '@inhopp/contract/status';

/** `neutral` is for what Inhopp cannot check. */
export type Level = 'success' | 'neutral' | 'warning' | 'error';

export function levelsOf({
  https,
  mail,
  push,
  backup,
  disk,
}: ServerStatus): Record<'https' | 'mail' | 'push' | 'backup' | 'disk', Level> {
  const levels = {
    on: 'success',
    fine: 'success',
    external: 'neutral',
    off: 'warning',
    local: 'warning',
    low: 'warning',
    failing: 'error',
    no_room: 'error',
    full: 'error',
  } as const;
  // Browsers allow push only over HTTPS.
  const canPush = push.ios || push.android || (push.web && https === 'on');
  return {
    https: levels[https],
    mail: levels[mail],
    push: canPush ? 'success' : 'warning',
    backup: levels[backup.state],
    disk: levels[disk?.state ?? 'external'],
  };
}
