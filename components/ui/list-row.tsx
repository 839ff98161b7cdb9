import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { useIsLayoutStacked } from '@/hooks/use-is-layout-stacked';

import { Icon, type IconName } from './icon';
import { Text } from './text';

const ROW_CLASS = 'min-h-14 flex-row items-center gap-3 border-t border-line bg-card px-4 py-2.5';

/** A card of rows. The negative margin clips the first row's separator. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View className="overflow-hidden rounded-xl bg-card">
      <View className="-mt-px">{children}</View>
    </View>
  );
}

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'testID'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorToken;
  /** A short value at the end of the row, or below the subtitle with large text. */
  value?: string;
  /** Replaces the chevron. It must not be a control if the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor = 'muted',
  value,
  trailing,
  onPress,
  isDisabled,
  ...pressableProps
}: ListRowProps) {
  const isStacked = useIsLayoutStacked();
  const content = (
    <>
      {icon && <Icon name={icon} color={iconColor} />}
      <View className="flex-1">
        <Text variant="bodyStrong" color={isDisabled ? 'muted' : 'foreground'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        )}
        {value !== undefined && isStacked && <Text color="muted">{value}</Text>}
      </View>
      {value !== undefined && !isStacked && (
        <Text color="muted" className="max-w-[60%] text-right">
          {value}
        </Text>
      )}
      {trailing ??
        (onPress && !isDisabled && <Icon name="chevron-forward" size={16} color="muted" />)}
    </>
  );

  if (!onPress) {
    return (
      <View testID={pressableProps.testID} className={ROW_CLASS}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`${ROW_CLASS} active:bg-bar`}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}
