import axios, { AxiosError } from 'axios';

/** An in-memory stand-in for the routes, for screen tests. It stores records by type and id. */
export function fakeBackend(changes = []) {
  const backend = { records: new Map(), version: 0, replies: {}, calls: [] };
  const put = ({ type, data, deleted = false }) => {
    const stamp = { version: ++backend.version, revision: backend.version };
    backend.records.set(`${type}/${data.id}`, { type, id: data.id, data, deleted, ...stamp });
    return stamp;
  };
  changes.forEach(put);
  /** Stands for a write from another device. */
  backend.put = put;

  const routes = {
    '/health': () => ({ status: 'ok' }),
    '/auth/signout': () => '',
    '/records': ({ data }) => ({ results: JSON.parse(data).writes.map(put), head: 'head' }),
    '/sync': ({ params }) => ({
      records: [...backend.records.values()].filter(
        record => record.version > Number(params.since),
      ),
      cursor: String(backend.version),
      more: false,
    }),
  };

  // `replies[url]` overrides a route: a function of the request, or a status to fail with.
  axios.defaults.adapter = async config => {
    backend.calls.push(config);
    const reply = backend.replies[config.url] ?? routes[config.url] ?? 503;
    if (typeof reply === 'number') {
      throw new AxiosError('Refused', 'ERR', config, null, {
        status: reply,
        data: { error: 'fake', message: `Refused with ${reply}.` },
      });
    }
    return { status: 200, data: reply(config), headers: {}, config };
  };
  return backend;
}
