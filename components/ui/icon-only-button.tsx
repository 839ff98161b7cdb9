import { Pressable } from 'react-native';

import { Icon, type IconName } from './icon';

interface IconOnlyButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Draws the white tile of an active control. */
  isActive?: boolean;
  isDisabled?: boolean;
}

export function IconOnlyButton({
  icon,
  label,
  onPress,
  isActive,
  isDisabled,
}: IconOnlyButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-lg active:opacity-60 ${isActive ? 'bg-foreground' : 'bg-transparent'} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={22} color={isActive ? 'card' : 'foreground'} />
    </Pressable>
  );
}
