import { Suspense, type ComponentType, type ReactNode } from 'react';
import { lazyWithPreload } from 'react-lazy-with-preload';

const PRELOAD_INTERVAL_MS = 50;

const preloadQueue: (() => Promise<unknown>)[] = [];

/** Keeps a component, and the libraries that only it imports, out of the cold start. */
export function createLazyComponent<Props extends object>(
  importComponent: () => Promise<(props: Props) => ReactNode>,
): ComponentType<Props> {
  const Component = lazyWithPreload(async () => ({
    default: await importComponent(),
  }));
  preloadQueue.push(Component.preload);
  return function LazyComponent(props: Props): ReactNode {
    return (
      <Suspense>
        <Component {...props} />
      </Suspense>
    );
  };
}

/** Imports the lazy components one at a time, so that a tap can be handled between any two. */
export function preloadLazyComponents(): void {
  const preload = preloadQueue.shift();
  if (!preload) return;
  setTimeout(() => {
    // A failed import throws again at render, where a CrashBoundary handles it.
    preload().then(preloadLazyComponents, preloadLazyComponents);
  }, PRELOAD_INTERVAL_MS);
}
