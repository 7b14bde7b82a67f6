import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Field, type FieldProps } from './Field';
import { useIsFormLocked } from './formLock';
import { InputFrame } from './InputFrame';
import { TextInput, type TextInputProps } from './TextInput';
import { useIsTextLarge } from '../fontScale';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField({ label, hint, errorMessage, icon, trailing, ...inputProps }: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const isTextLarge = useIsTextLarge();
  const isLocked = useIsFormLocked();

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <InputFrame isFocused={isFocused} hasError={errorMessage !== undefined}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          editable={!isLocked}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={inputProps.multiline && [styles.multiline, isTextLarge && styles.tallMultiline]}
          {...inputProps}
        />
        {trailing}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 92, maxHeight: 200, paddingVertical: 10, verticalAlign: 'top' },
  tallMultiline: { minHeight: 156 },
});
