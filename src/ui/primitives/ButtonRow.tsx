import { Children, type ReactNode } from 'react';

import { WrappingGrid } from './WrappingGrid';

/** Lays out buttons side by side. A button whose label does not fit wraps to the next line. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <WrappingGrid columnCount={Children.toArray(children).length}>{children}</WrappingGrid>;
}
