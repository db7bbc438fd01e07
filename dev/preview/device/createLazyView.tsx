import { lazy, Suspense, type ComponentType } from 'react';

/** Loads a large stand-in on first use, so that it does not delay startup. */
export function createLazyView<Props extends object>(
  loadModule: () => Promise<{ default: ComponentType<Props> }>
): ComponentType<Props> {
  const View = lazy(loadModule);
  return function LazyView(props) {
    return (
      <Suspense>
        <View {...props} />
      </Suspense>
    );
  };
}
