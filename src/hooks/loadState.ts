import type { AppError } from '@lamplight/domain';

export type LoadState<Data> =
  | { status: 'loading' }
  | { status: 'offline' }
  | { status: 'error'; error: AppError; retry: () => void }
  | { status: 'content'; data: Data };

export function getLoadedData<Data>(state: LoadState<Data>): Data | undefined {
  return state.status === 'content' ? state.data : undefined;
}

export function mapLoadState<Data, Result>(
  state: LoadState<Data>,
  transform: (data: Data) => Result,
): LoadState<Result> {
  return state.status === 'content' ? { status: 'content', data: transform(state.data) } : state;
}

/** Has content when every state has. Otherwise it is the first error, or the first pending state. */
export function combineLoadStates<Data extends Record<string, unknown>>(states: {
  [Key in keyof Data]: LoadState<Data[Key]>;
}): LoadState<Data> {
  const entries: [string, LoadState<unknown>][] = Object.entries(states);
  const values = entries.map(([, state]) => state);
  const incompleteState =
    values.find(state => state.status === 'error') ??
    values.find(state => state.status !== 'content');
  if (incompleteState) {
    return incompleteState;
  }
  const data = Object.fromEntries(entries.map(([key, state]) => [key, getLoadedData(state)]));
  return { status: 'content', data: data as Data };
}
