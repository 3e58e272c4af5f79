import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { Loading } from './Loading';
import { Refusal } from './Refusal';

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): unknown };
  /** Shown in place of an empty list. */
  empty?: ReactNode;
  children(data: Data): ReactNode;
}

/** A query's loading, error and empty states. A refresh that fails leaves the last answer showing. */
export function Loaded<Data>({ query, empty, children }: Props<Data>): ReactNode {
  const { data, error, refetch } = query;
  if (data === undefined)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />;

  const isEmpty = Array.isArray(data) && data.length === 0;
  return (
    <>
      <Refusal message={error && `This may be out of date. ${error.message}`} />
      {isEmpty && empty ? empty : children(data)}
    </>
  );
}
