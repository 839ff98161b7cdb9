import { View } from 'react-native';

import { IconOnlyButton } from '@/components/ui/icon-only-button';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';

const MAX_QUERY_LENGTH = 200;

interface LogSearchBarProps {
  query: string;
  matchCount: number;
  /** The position of the focused line among the matches, or -1. */
  matchPosition: number;
  onSearch: (query: string) => void;
  onStep: (step: 1 | -1) => void;
}

export function LogSearchBar({
  query,
  matchCount,
  matchPosition,
  onSearch,
  onStep,
}: LogSearchBarProps) {
  const hasMatches = matchCount > 0;
  const counter = query.trim() !== '' && (
    <Text aria-live="polite" variant="footnote" color="muted" className="pr-3">
      {hasMatches ? `${matchPosition + 1} of ${matchCount}` : 'No matches'}
    </Text>
  );

  return (
    <View className="flex-row items-center">
      <SearchField
        autoFocus
        label="Search the log"
        className="mr-1 flex-1"
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        trailing={counter}
        onChangeText={onSearch}
      />
      <IconOnlyButton
        icon="chevron-up"
        label="Previous match"
        isDisabled={!hasMatches}
        onPress={() => onStep(-1)}
      />
      <IconOnlyButton
        icon="chevron-down"
        label="Next match"
        isDisabled={!hasMatches}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
