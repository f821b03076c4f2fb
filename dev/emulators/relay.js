const http = require('node:http');

// { "/start/of/path": port }, from dev/metro.ts
const routes = Object.entries(JSON.parse(process.env.CHOCKS_RELAY_ROUTES ?? '{}'));

// Passes the app's Firebase calls on to the emulators. They stay on loopback, and a phone needs only Metro's address.
function withEmulatorRelay(metroMiddleware) {
  return (request, response, next) => {
    const port = routes.find(([start]) => request.url.startsWith(start))?.[1];
    if (!port) return metroMiddleware(request, response, next);

    const { url: path, method, headers } = request;
    const relayed = http.request(
      { host: '127.0.0.1', port, path, method, headers, agent: false },
      (answer) => {
        response.writeHead(answer.statusCode, answer.headers);
        answer.pipe(response);
      },
    );
    relayed.on('error', () => response.destroy());
    request.pipe(relayed);
  };
}

module.exports = { withEmulatorRelay };
