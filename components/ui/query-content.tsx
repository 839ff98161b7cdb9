import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getConnectionProblem } from '@/services/transport/request-error';
import { describeProblem } from '@/utils/network/diagnosis';

import { Banner } from './banner';
import { LoadingState } from './loading-state';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  /** Completes "Loading …" and "Could not load …". */
  subject: string;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data, which may be cached, or its loading or error state. */
export function QueryContent<Data>({ query, subject, children }: QueryContentProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.errorUpdateCount === 0) return <LoadingState label={`Loading ${subject}…`} />;
  return (
    <Banner
      tone="warning"
      title={`Could not load ${subject}`}
      message={
        query.error ? describeProblem(getConnectionProblem(query.error)).title : 'Trying again…'
      }
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}
