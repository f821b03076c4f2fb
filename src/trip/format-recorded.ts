export const BLANK = '–';

// A figure that the crew has yet to record. One that the plan lacks is "not available" instead.
export function orBlank<Value>(value: Value | null, format: (value: Value) => string): string {
  return value === null ? BLANK : format(value);
}
