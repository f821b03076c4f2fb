import { Refusal } from '@/core/aviation/refusal';

// It exits on a failure, which ends any emulators that are still starting.
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Refusal ? error.message : error);
    process.exit(1);
  });
}
