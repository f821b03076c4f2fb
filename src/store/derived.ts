import { shallow } from 'zustand/vanilla/shallow';

type Derive<Value> = (id: string, inputs: unknown[], compute: () => Value) => Value;

// Gives the same value for an id until one of its inputs changes, so screens redo no work between changes.
export function createDerived<Value>(): Derive<Value> {
  const results = new Map<string, { inputs: unknown[]; value: Value }>();
  return (id, inputs, compute) => {
    const last = results.get(id);
    if (last && shallow(last.inputs, inputs)) return last.value;
    const value = compute();
    results.set(id, { inputs, value });
    return value;
  };
}
