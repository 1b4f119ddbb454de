import { useCallback, useEffect, useState } from 'react';

export type AsyncValue<Value> =
  { status: 'loading' } | { status: 'ready'; value: Value } | { status: 'failed'; error: unknown };

/** Calls the memoized `loadValue` on mount. During a reload, `result` stays as it was. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): {
  result: AsyncValue<Value>;
  reloadValue: () => void;
} {
  const [result, setResult] = useState<AsyncValue<Value>>({ status: 'loading' });
  const reloadValue = useCallback(() => {
    loadValue().then(
      (value) => setResult({ status: 'ready', value }),
      (error: unknown) => setResult({ status: 'failed', error }),
    );
  }, [loadValue]);

  useEffect(reloadValue, [reloadValue]);

  return { result, reloadValue };
}
