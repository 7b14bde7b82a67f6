import type { ComponentProps, ReactElement } from 'react';

import { detectTextDirection } from '../i18n/textDirection';
import { useServices } from '../services/services';
import { Text } from './Text';

/** A paragraph that a person wrote, aligned for its own script whatever the language of the app. */
export function AuthoredText(textProps: ComponentProps<typeof Text> & { children: string }): ReactElement {
  const { DirectionContainer } = useServices();

  return (
    <DirectionContainer direction={detectTextDirection(textProps.children)} isInline>
      <Text {...textProps} />
    </DirectionContainer>
  );
}
