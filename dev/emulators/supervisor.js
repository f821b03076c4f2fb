// Usage: node supervisor.js FOLDER FIREBASE_ARGUMENT…
// Runs the Firebase CLI until standard input closes, which it does however our parent ends, and then cleans up.
const { spawn, spawnSync } = require('node:child_process');
const { rmSync } = require('node:fs');
const { join } = require('node:path');

const STOP_LIMIT_MS = 20_000;

const [folder, ...firebaseArguments] = process.argv.slice(2);
const cli = spawn('firebase', firebaseArguments, {
  cwd: folder,
  stdio: ['ignore', 'inherit', 'inherit'],
  detached: true,
});

// The CLI starts Java outside its own process group, and leaves it running when start-up fails.
function javaIds() {
  const { stdout } = spawnSync('ps', ['-Aww', '-o', 'pid=,args='], { encoding: 'utf8' });
  const ours = stdout.split('\n').filter((line) => line.includes(join(folder, 'firestore.rules')));
  return ours.map((line) => parseInt(line));
}

function end(processId) {
  try {
    process.kill(processId, 'SIGKILL');
  } catch {
    // It has already ended.
  }
}

process.stdin.resume().on('close', () => {
  cli.kill('SIGTERM');
  setTimeout(() => end(cli.pid), STOP_LIMIT_MS);
});

cli.on('exit', () => {
  // A negative id is the CLI's whole group, with a process for each function.
  [-cli.pid, ...javaIds()].forEach(end);
  rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
  process.exit();
});
