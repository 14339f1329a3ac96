/** HTTP verbs that resolve to `{status, headers, body}`. JSON is parsed, and anything else is a Buffer. */
export function httpClient(url, token) {
  async function request(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData || body instanceof Blob);
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const { status, headers } = response;
    const answersJson = headers.get('content-type')?.includes('json');
    return { status, headers, body: answersJson ? await response.json() : Buffer.from(await response.arrayBuffer()) };
  }
  const verb = (method) => (path, body) => request(method, path, body);
  return {
    request,
    get: verb('GET'),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
  };
}

/** Status and error code in one comparable string, such as "404 not_found". */
export const outcome = ({ status, body }) => (status < 400 ? String(status) : `${status} ${body.code}`);
