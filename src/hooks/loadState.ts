export type LoadState<Data> =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown; retryLoad: () => void }
  | { status: 'loaded'; data: Data };
