import {useEffect, useEffectEvent, useState} from 'react';

const POLL_INTERVAL_MS = 1500;

/** Keeps the last value while `readValue` rejects, as it does during a restart. */
export function usePolledValue<Value>(
  readValue: () => Promise<Value>,
): Value | undefined {
  const [value, setValue] = useState<Value>();
  const refreshValue = useEffectEvent(() =>
    readValue().then(setValue, () => {}),
  );

  useEffect(() => {
    refreshValue();
    const timer = setInterval(() => refreshValue(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return value;
}
