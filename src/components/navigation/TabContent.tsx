import { useNavigationState } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider, useStore } from 'react-redux';
import { lagging } from '../../services/store/lagging';
import { Deferred } from '../ui/Deferred';

/** Keeps a tab that is out of sight drawn and up to date, but never at the cost of the tab in sight. */
export function TabContent({ name, children }: { name: string; children: ReactNode }): ReactElement {
  const isCurrent = useNavigationState(({ routes, index }) => routes[index]?.name === name);
  const store = useStore();
  const [view] = useState(() => lagging(store));
  useLayoutEffect(() => view.setLagging(!isCurrent), [view, isCurrent]);
  return (
    <Provider store={view.store}>
      <Deferred now={isCurrent}>{children}</Deferred>
    </Provider>
  );
}
