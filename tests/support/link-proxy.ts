import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import type { EmulatorAddresses } from '../../dev/emulators/addresses';

// Stands between the phone and the emulators, on loopback, and misbehaves when told to.
export async function startLinkProxy(emulators: EmulatorAddresses) {
  const sockets = new Set<Socket>();
  const link = { mode: 'working' as 'working' | 'losingAnswers' | 'silent', bytes: 0 };

  function relay(phone: Socket, port: number) {
    const server = connect(port, emulators.host);
    const cut = () => [phone, server].forEach((socket) => socket.destroy());
    for (const socket of [phone, server]) {
      sockets.add(socket);
      socket.on('error', cut).on('data', (bytes) => (link.bytes += bytes.length));
    }
    phone.on('data', (bytes) => link.mode !== 'silent' && server.write(bytes)).on('end', () => server.end());
    server
      .on('data', (bytes) => (link.mode === 'losingAnswers' ? cut() : phone.write(bytes)))
      .on('end', () => phone.end());
  }

  async function listen(port: number) {
    const proxy = createServer((phone) => relay(phone, port)).listen(0, emulators.host);
    await once(proxy, 'listening');
    return proxy;
  }

  const proxies = await Promise.all(
    [emulators.authPort, emulators.firestorePort, emulators.functionsPort].map(listen),
  );
  const [authPort, firestorePort, functionsPort] = proxies.map((proxy) => proxy.address().port);
  return Object.assign(link, {
    addresses: { ...emulators, authPort, firestorePort, functionsPort },
    stop() {
      for (const socket of sockets) socket.destroy();
      for (const proxy of proxies) proxy.close();
    },
  });
}
