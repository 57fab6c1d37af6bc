/** Takes a call such as `POST /sessions`, and gives its answer or throws its refusal. */
export type Caller = <Answer>(call: string, body?: unknown) => Promise<Answer>;

export function callerFor(serverUrl: string, token?: string): Caller {
  return async <Answer>(call: string, body?: unknown) => {
    const [method, path] = call.split(' ');
    const response = await fetch(`${serverUrl}${path}`, {
      method,
      headers: {
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${call} answered ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Answer;
  };
}

/** The one-time code in a printed set-up link. */
export function setupCodeIn(printed: string): string {
  const code = /\/app\/setup#code=(\S+)/.exec(printed)?.[1];
  if (!code) throw new Error(`No set-up link in: ${printed}`);
  return code;
}
