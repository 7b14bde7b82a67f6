import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { LimitedFontScale } from '../fontScale';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { fonts, spacing } from '../theme';
import { InputFrame } from './InputFrame';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** Also the label for screen readers. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ trailing, style, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const hasText = inputProps.value !== '';

  return (
    <InputFrame style={[styles.frame, style]}>
      <Icon name="magnify" size={24} />
      <LimitedFontScale>
        <TextInput
          role="searchbox"
          aria-label={inputProps.placeholder}
          enterKeyHint="search"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          style={hasText && styles.text}
          {...inputProps}
        />
      </LimitedFontScale>
      {hasText && (
        <IconButton
          icon="close-circle"
          label={t('common.clearText')}
          variant="plain"
          color="outline"
          size={34}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: { paddingEnd: spacing.xs },
  text: { fontFamily: fonts.semiBold },
});
