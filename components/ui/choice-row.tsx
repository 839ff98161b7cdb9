import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';

const ICONS = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface ChoiceRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'isDisabled'> {
  role: keyof typeof ICONS;
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, isSelected, ...rowProps }: ChoiceRowProps) {
  const icon = isSelected ? ICONS[role].selected : ICONS[role].unselected;
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      trailing={<Icon name={icon} size={22} color={isSelected ? 'link' : 'muted'} />}
    />
  );
}
