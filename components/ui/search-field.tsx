import { IconOnlyButton } from './icon-only-button';
import { TextField, type TextFieldProps } from './text-field';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { label, value, onChangeText } = props;
  return (
    <TextField
      isLabelHidden
      icon="search"
      placeholder={label}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconOnlyButton icon="close" label="Clear search" onPress={() => onChangeText('')} />
        )
      }
      {...props}
    />
  );
}
