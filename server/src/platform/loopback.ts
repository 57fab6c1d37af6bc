/** Whether a host name or address, with or without brackets, means this machine only. */
export const isLoopback = (host: string): boolean =>
  /^(localhost|127(\.\d+){3}|\[?::1\]?)$/i.test(host);
