/** Chrome and its relatives, Chromium, Firefox, Safari and Edge. */
const browsersOwn = [
  'fcm.googleapis.com',
  'jmt17.google.com',
  '*.push.services.mozilla.com',
  '*.push.apple.com',
  '*.notify.windows.com',
];

/** A user supplies the endpoint, so without this they could make the server post to anything. */
export function isAllowedEndpoint(endpoint: string, operatorsHosts?: string[]): boolean {
  if (!URL.canParse(endpoint)) return false;
  const { protocol, hostname, port, username, password } = new URL(endpoint);
  if (protocol !== 'https:' || username || password || (port && !operatorsHosts)) return false;
  return (operatorsHosts ?? browsersOwn).some((host) =>
    host.startsWith('*.') ? hostname.endsWith(host.slice(1)) : hostname === host,
  );
}
