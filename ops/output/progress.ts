import { formatFigure } from '@/core/aviation/figures';

const QUIET_MS = 2000;

export type OnProgress = (work: string, done: number, total: number) => void;

// Says nothing about short work. It writes to stderr, so piped JSON or CSV stays clean.
export function progressPrinter(): OnProgress {
  let lastPrinted = Date.now();
  return (work, done, total) => {
    if (Date.now() - lastPrinted < QUIET_MS) return;
    lastPrinted = Date.now();
    console.error(`${work}: ${formatFigure(done)} of ${formatFigure(total)}`);
  };
}
