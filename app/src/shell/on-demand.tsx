import { startTransition, useEffect, useState, type ComponentType, type FunctionComponent } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Spinner } from '../ui';

/** Not `lazy`: React holds a Suspense fallback for 300 ms however soon the code arrives, and remembers a failure. */
export function onDemand(load: () => Promise<ComponentType>): FunctionComponent {
  let loaded: ComponentType | undefined;

  return function OnDemand(props) {
    const { showBoundary } = useErrorBoundary();
    const [Content, setContent] = useState(() => loaded);
    useEffect(() => {
      if (!Content) load().then((arrived) => startTransition(() => setContent(() => (loaded = arrived))), showBoundary);
    }, [Content, showBoundary]);
    return Content ? <Content {...props} /> : <Spinner />;
  };
}
