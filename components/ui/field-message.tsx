import { Text } from './text';

/** The text under a field. `error` replaces `hint`. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string | null }) {
  if (!error && !hint) return null;
  return (
    <Text role={error ? 'alert' : undefined} variant="detail" color={error ? 'danger' : 'muted'}>
      {error ?? hint}
    </Text>
  );
}
