import { useEffect, useEffectEvent, useState } from 'react';

// Loads once, when the component first shows. Null until then.
export function useLoaded<Value>(load: () => Promise<Value>, onError: () => void): Value | null {
  const [value, setValue] = useState<Value | null>(null);
  const start = useEffectEvent(() => load().then(setValue, onError));
  useEffect(() => {
    void start();
  }, []);
  return value;
}
