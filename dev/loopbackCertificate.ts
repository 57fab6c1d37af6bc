import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { findOnPath, requireTool } from './systemTools';

const FILE = fileURLToPath(new URL('../.cache/loopback.pem', import.meta.url));

const REQUEST = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout - -days 36500
  -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1`;

/** The file with a key and a certificate for 127.0.0.1. Node trusts it by NODE_EXTRA_CA_CERTS. */
export function loopbackCertificate(): string {
  if (existsSync(FILE)) return FILE;
  const openssl = requireTool({
    name: 'OpenSSL',
    debianPackage: 'openssl',
    homebrewPackage: 'openssl',
    find: () => findOnPath('openssl'),
  });
  const pem = execFileSync(openssl, REQUEST.split(/\s+/), { stdio: 'pipe' });
  mkdirSync(dirname(FILE), { recursive: true });
  // Another test run may have made one meanwhile, and trust it already.
  if (!existsSync(FILE)) writeFileSync(FILE, pem, { mode: 0o600 });
  return FILE;
}
