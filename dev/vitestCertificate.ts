import { loopbackCertificate } from './loopbackCertificate';

/** The workers inherit this, and so trust the stand-in for Web Push. */
export function setup(): void {
  process.env.NODE_EXTRA_CA_CERTS = loopbackCertificate();
}
