/** Undo and redo. States share their unchanged shapes, so a step costs one array. */

const MAX_UNDO_STEP_COUNT = 200;

interface History<State> {
  past: readonly State[];
  present: State;
  future: readonly State[];
}

export function createHistory<State>(present: State): History<State> {
  return { past: [], present, future: [] };
}

export function pushState<State>({ past, present }: History<State>, state: State): History<State> {
  return { past: [...past, present].slice(-MAX_UNDO_STEP_COUNT), present: state, future: [] };
}

export function undoStep<State>(history: History<State>): History<State> {
  const { past, present, future } = history;
  const previous = past.at(-1);
  return previous === undefined
    ? history
    : { past: past.slice(0, -1), present: previous, future: [present, ...future] };
}

export function redoStep<State>(history: History<State>): History<State> {
  const [next, ...future] = history.future;
  return next === undefined
    ? history
    : { past: [...history.past, history.present], present: next, future };
}
