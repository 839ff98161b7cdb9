import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so the target is larger than the track. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => {
        void selectionAsync();
        onChange(!isOn);
      }}
      trailing={
        <View
          className={`w-11 rounded-full p-0.5 ${isOn ? 'items-end bg-accent' : 'items-start bg-control'} ${rowProps.isDisabled ? 'opacity-40' : ''}`}
        >
          <View className="h-5 w-5 rounded-full bg-foreground" />
        </View>
      }
    />
  );
}
