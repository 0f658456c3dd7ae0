import type { Random } from '../generators/random';
import type { Control } from '../listControls';
import type { renderApp } from '../renderApp';

interface Step {
  pathname: string;
  actionName: string;
  /** The failure that was active before the action. */
  failureName: string | undefined;
}

/** The state that the actions of one random sequence share. */
export interface Session {
  app: Awaited<ReturnType<typeof renderApp>>;
  random: Random;
  /** The injected service failure, or null while every service works. */
  failure: { name: string; restoreService: () => void } | null;
  failureCount: number;
  steps: Step[];
}

/** What the user sees before an action. */
export interface ScreenState {
  pathname: string;
  controls: readonly Control[];
}

export interface Action {
  /** For a press, the label of the control. */
  name: string;
  perform: () => unknown;
}

/** A nonempty group is selected in proportion to `weight`, then one of its actions uniformly. */
export interface ActionGroup {
  weight: number;
  actions: readonly Action[];
}

export function hasControl({ controls }: ScreenState, label: string): boolean {
  return controls.some((control) => control.label === label);
}

export function pickAction(random: Random, groups: readonly ActionGroup[]): Action {
  const weightedGroups = groups
    .filter(({ actions }) => actions.length > 0)
    .flatMap((group) => Array<ActionGroup>(group.weight).fill(group));
  return random.pickItem(random.pickItem(weightedGroups).actions);
}
