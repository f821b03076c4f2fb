import { once } from 'node:events';
import { createServer, type Server } from 'node:net';

async function listenOn(port: number): Promise<Server> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

// The preferred port if it is free, or else any other. With 0, any.
export function holdPort(preferred: number): Promise<Server> {
  return listenOn(preferred).catch(() => listenOn(0));
}
