import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

export interface AuthFieldProps<Values extends FieldValues> extends Pick<TextInputProps, 'autoFocus' | 'enterKeyHint'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  onSubmitEditing: () => void;
}
