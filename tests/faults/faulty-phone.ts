import { mapValues } from 'es-toolkit';

import { CallFailure } from '@/core/api/call-failure';

import type { MemoryGround } from '../support/memory-ground';
import { flushPromises, testApp } from '../support/test-app';

export const FATES = ['answered', 'dropped', 'answerLost', 'deliveredLate', 'deliveredTwice'] as const;

// A phone whose calls wait for the test to decide their fate, and whose app can die at any storage write.
export function faultyPhone(ground: MemoryGround, name: string) {
  const app = testApp(ground);
  const waitingCalls = [];
  const lateDeliveries = [];
  let run = { isAlive: false };
  let kill = null;
  let idCount = 0;
  let isHealed = false;

  function beforeWrite(thisRun, write: () => void) {
    if (thisRun.isAlive && kill && kill.writesLeft-- === 0) {
      if (kill.isAfterWrite) write();
      thisRun.isAlive = false;
      kill = null;
    }
    if (!thisRun.isAlive) throw new Error('The app was killed');
    write();
  }

  function call(thisRun, reachGround: () => Promise<unknown>) {
    if (thisRun.isAlive && isHealed) return reachGround();
    return new Promise((resolve, reject) => {
      if (thisRun.isAlive) waitingCalls.push({ reachGround, resolve, reject });
    });
  }

  function restart() {
    run.isAlive = false;
    const thisRun = (run = { isAlive: true });
    app.launch({
      newId() {
        const id = `${name}-${++idCount}`;
        phone.onNewId(id);
        return id;
      },
      openStore(name) {
        const store = app.device.services.openStore(name);
        return {
          ...store,
          set: (key, value) => beforeWrite(thisRun, () => store.set(key, value)),
          remove: (key) => beforeWrite(thisRun, () => store.remove(key)),
          clear: () => beforeWrite(thisRun, store.clear),
        };
      },
      apiFor: (userId) =>
        mapValues(
          ground.apiFor(userId),
          (reach) =>
            (...args) =>
              call(thisRun, () => reach(...args)),
        ),
    });
  }

  function decide(position: number, fate: (typeof FATES)[number]) {
    const [waiting] = waitingCalls.splice(position % waitingCalls.length, 1);
    if (!waiting) return;
    const { reachGround, resolve, reject } = waiting;
    const deliverUnheard = () => reachGround().catch(() => {});
    if (fate === 'answerLost') deliverUnheard();
    if (fate === 'deliveredLate' || fate === 'deliveredTwice') lateDeliveries.push(deliverUnheard);
    if (fate === 'answered' || fate === 'deliveredTwice') reachGround().then(resolve, reject);
    else reject(new CallFailure('unreachable', 'Timed out'));
  }

  function deliverLate() {
    for (const deliver of lateDeliveries.splice(0).reverse()) deliver();
  }

  const phone = {
    app,
    onNewId: (_id: string) => {},
    async answerAll() {
      while (waitingCalls.length > 0) {
        decide(0, 'answered');
        await flushPromises();
      }
    },
    restart,
    decide,
    deliverLate,
    isAlive: () => run.isAlive,
    killAt: (writesLeft: number, isAfterWrite: boolean) => (kill = { writesLeft, isAfterWrite }),
    heal() {
      isHealed = true;
      kill = null;
      app.device.setOnline(true);
      while (waitingCalls.length > 0) decide(0, 'answered');
      deliverLate();
    },
    sicken: () => (isHealed = false),
  };
  restart();
  return phone;
}
