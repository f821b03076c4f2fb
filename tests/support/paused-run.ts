import type { OpsAction } from '@/core/api/ops-requests';

import type { CompleteSet } from '../../ops/publish/publish-feed';
import { publishFiles } from '../../ops/publish/publish-files';
import type { OpsSession } from '../../ops/session';
import { asOps } from './ground';
import { NOW } from './ground-trip';

// Runs `ops publish` up to its first call of `action`. The function that it gives runs the rest.
export async function publishUntil(action: OpsAction, content: string | Uint8Array, complete?: CompleteSet) {
  let arrive: () => void;
  let release: () => void;
  const arrived = new Promise<void>((resolve) => (arrive = resolve));
  const released = new Promise<void>((resolve) => (release = resolve));
  const session: OpsSession = {
    async call(name, request) {
      if (name === action) {
        arrive();
        await released;
      }
      return asOps(name, request);
    },
    close: async () => {},
  };
  const file = { name: 'paused', read: async () => Buffer.from(content) };
  const run = publishFiles(session, [file], { crew: [], firs: [], complete, now: NOW });
  await arrived;
  return () => {
    release();
    return run;
  };
}
