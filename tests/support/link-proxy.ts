import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Server, type Socket } from 'node:net';
import { delay } from 'es-toolkit';
import type { EmulatorAddresses } from '../../dev/emulators/addresses';

type LinkSpeed = { bytesPerSecond: number; roundTripMs: number };

const PACKET_BYTES = 1400;

// Stands between the phone and the emulators, on loopback, and misbehaves or slows down when told to.
export async function startLinkProxy(emulators: EmulatorAddresses) {
  const sockets = new Set<Socket>();
  const link = {
    mode: 'working' as 'working' | 'losingAnswers' | 'silent',
    speed: null as LinkSpeed | null,
    bytes: 0,
  };

  // One direction of the link, which every connection shares
  function lane() {
    let freeAtMs = 0;
    let arrivals = Promise.resolve();
    return (byteCount: number, arrive: () => unknown) => {
      const { bytesPerSecond = Infinity, roundTripMs = 0 } = link.speed ?? {};
      freeAtMs = Math.max(freeAtMs, Date.now()) + (1000 * byteCount) / bytesPerSecond;
      const travel = link.speed && delay(freeAtMs + roundTripMs / 2 - Date.now());
      arrivals = Promise.all([arrivals, travel]).then(() => void arrive());
      link.bytes += byteCount;
    };
  }

  const [up, down] = [lane(), lane()];

  function carry(from: Socket, to: Socket, send: typeof up, arrive: (packet: Buffer) => unknown) {
    from.on('end', () => send(0, () => to.end()));
    from.on('data', (bytes: Buffer) => {
      for (let start = 0; start < bytes.length; start += PACKET_BYTES) {
        const packet = bytes.subarray(start, start + PACKET_BYTES);
        send(packet.length, () => arrive(packet));
      }
    });
  }

  function relay(phone: Socket, port: number) {
    const server = connect(port, emulators.host);
    const cut = () => [phone, server].forEach((socket) => socket.destroy());
    for (const socket of [phone, server]) sockets.add(socket.on('error', cut));
    carry(phone, server, up, (packet) => link.mode !== 'silent' && server.write(packet));
    carry(server, phone, down, (packet) => (link.mode === 'losingAnswers' ? cut() : phone.write(packet)));
  }

  const proxies: Server[] = [];

  async function listen(port: number) {
    const proxy = createServer((phone) => relay(phone, port)).listen(0, emulators.host);
    proxies.push(proxy);
    await once(proxy, 'listening');
    return (proxy.address() as AddressInfo).port;
  }

  return Object.assign(link, {
    addresses: {
      ...emulators,
      authPort: await listen(emulators.authPort),
      firestorePort: await listen(emulators.firestorePort),
      functionsPort: await listen(emulators.functionsPort),
    },
    stop() {
      for (const socket of sockets) socket.destroy();
      for (const proxy of proxies) proxy.close();
    },
  });
}
