/** Calls a real or fake daemon directly, bypassing the app, and returns the JSON body. */
export async function requestDaemon(
  daemon: { url: string; token: string },
  method: string,
  path: string,
  body?: object,
) {
  const response = await fetch(daemon.url + path, {
    method,
    headers: { authorization: `Bearer ${daemon.token}`, 'content-type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return JSON.parse(text);
}
