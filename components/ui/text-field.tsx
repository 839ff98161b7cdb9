import { type ReactNode, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { COLORS, MAX_FONT_SCALE } from '@/constants/theme';

import { FieldMessage } from './field-message';
import { Icon, type IconName } from './icon';
import { SheetTextInput } from './sheet-text-input';
import { Text } from './text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves `label` to screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  isMonospace?: boolean;
  /** Required inside a `Sheet`, so that the sheet moves above the keyboard. */
  isInSheet?: boolean;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  trailing,
  isMonospace = false,
  isInSheet = false,
  className = '',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  // BottomSheetTextInput calls a TextInput.State method that react-native-web lacks.
  const Input = isInSheet && Platform.OS !== 'web' ? SheetTextInput : TextInput;
  const focusBorderClass = isFocused ? 'border-link' : 'border-control';

  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && <Text variant="bodyStrong">{label}</Text>}
      <View
        className={`flex-row items-center gap-2 rounded-lg border bg-card pl-3 ${error ? 'border-danger' : focusBorderClass}`}
      >
        {icon && <Icon name={icon} size={18} color="muted" />}
        <Input
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={COLORS.muted}
          selectionColor={COLORS.link}
          className={`min-h-11 min-w-0 flex-1 py-2 pr-3 text-[15px] text-foreground outline-none ${isMonospace ? 'font-mono' : 'font-regular'}`}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
