import { startTransition, useEffect, useState, type PropsWithChildren } from 'react';

/** False in the caller's first render, and true in an interruptible render after its commit. */
export function useHasMounted(): boolean {
  const [hasMounted, setHasMounted] = useState(false);
  // Unlike the initial value of useDeferredValue, an effect also defers inside a deferred render.
  useEffect(() => startTransition(() => setHasMounted(true)), []);
  return hasMounted;
}

/** Mounts `children` in interruptible tasks, after its parent has committed. */
export function DeferredMount({ children }: PropsWithChildren) {
  return useHasMounted() ? children : null;
}
