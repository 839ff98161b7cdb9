import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useId } from 'react';

import { EmptyState } from '@/components/ui/empty-state';

interface FormLoaderProps<Values> {
  loadValues: () => Promise<Values>;
  children: (values: Values) => ReactNode;
}

/** Reads a form's initial values from the secure store once, and drops them on unmount. */
export function FormLoader<Values>({ loadValues, children }: FormLoaderProps<Values>) {
  const { data, isError, refetch } = useQuery({
    queryKey: ['form-values', useId()],
    queryFn: loadValues,
    staleTime: Infinity,
    gcTime: 0,
  });
  if (data !== undefined) return children(data);
  if (!isError) return null;
  return (
    <EmptyState
      icon="lock-closed-outline"
      title="Could not read the saved settings"
      action={{ label: 'Try again', onPress: () => void refetch() }}
    />
  );
}
