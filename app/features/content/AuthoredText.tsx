import type { ComponentProps, ReactElement } from 'react';

import { useServices } from '../../services/services';
import { Text } from '../../ui/Text';
import { detectTextDirection } from './textDirection';

/** A paragraph that a person wrote, aligned for its own script whatever the language of the app. */
export function AuthoredText(textProps: ComponentProps<typeof Text> & { children: string }): ReactElement {
  const { DirectionContainer } = useServices();

  return (
    <DirectionContainer direction={detectTextDirection(textProps.children)} isInline>
      <Text {...textProps} />
    </DirectionContainer>
  );
}
