import type { ComponentProps } from 'react';

import { TaskProgress } from '../primitives/TaskProgress';
import { Sheet } from '../sheets/Sheet';

type ProgressSheetProps = ComponentProps<typeof TaskProgress> & { title: string };

/** Closes only by Cancel, so that a press outside does not roll back minutes of work. */
export function ProgressSheet({ title, ...progressProps }: ProgressSheetProps) {
  return (
    <Sheet title={title}>
      <TaskProgress {...progressProps} />
    </Sheet>
  );
}
