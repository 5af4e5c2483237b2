import type { Preview } from '../support/preview';

/** Waits until `expectedText` is visible, then inspects the state called `name`. */
export type InspectState = (
  name: string,
  expectedText: string | RegExp,
) => Promise<void>;

/** Visits a series of screens and states. Screenshots and accessibility checks share the tours. */
export type Tour = (
  preview: Preview,
  inspectState: InspectState,
) => Promise<void>;
