// From dev/test.ts: a set of emulators for each worker
const workerEnvs = JSON.parse(process.env.CHOCKS_WORKER_ENVS ?? '[]');
Object.assign(process.env, workerEnvs[Number(process.env.JEST_WORKER_ID) - 1]);

// The emulators close a connection that has been idle for five seconds. When Jest is too busy compiling to
// notice, the next request on it fails with "other side closed". So no connection is used twice.
const plainFetch = globalThis.fetch;

globalThis.fetch = (url, options) => {
  const headers = new Headers(options?.headers);
  headers.set('Connection', 'close');
  return plainFetch(url, { ...options, headers });
};
