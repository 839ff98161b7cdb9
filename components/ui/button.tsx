import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { ActivityIndicator, Pressable } from 'react-native';

import { COLORS, type ColorToken, MAX_BAR_FONT_SCALE, MAX_FONT_SCALE } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

const VARIANT_STYLES = {
  primary: { className: 'bg-accent', color: 'foreground' },
  secondary: { className: 'bg-foreground/10', color: 'foreground' },
  destructive: { className: 'border border-danger/40 bg-danger/10', color: 'danger' },
  link: { className: '', color: 'link' },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_STYLES;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Limits the font scale, for a button that shares a bar with other controls. */
  isInBar?: boolean;
  /** Replaces `label` for screen readers, to tell repeated buttons apart. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  isInBar = false,
  accessibilityLabel,
  className = '',
}: ButtonProps) {
  const variantStyle = VARIANT_STYLES[variant];
  const color = isDisabled ? 'muted' : variantStyle.color;
  const surfaceClass = isDisabled && variant !== 'link' ? 'bg-bar' : variantStyle.className;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => {
        void impactAsync(ImpactFeedbackStyle.Light);
        onPress();
      }}
      className={`min-h-11 max-w-full flex-row items-center justify-center gap-2 rounded-lg px-4 py-2 active:opacity-70 ${surfaceClass} ${className}`}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={COLORS[color]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <Text
        variant="label"
        color={color}
        maxFontSizeMultiplier={isInBar ? MAX_BAR_FONT_SCALE : MAX_FONT_SCALE}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
