import { Text } from './text';

/** Says why the buttons next to it are disabled. Renders nothing if `denial` is null. */
export function DenialNote({ denial }: { denial: string | null }) {
  if (denial === null) return null;
  return (
    <Text variant="footnote" color="muted" className="text-center">
      {denial}
    </Text>
  );
}
