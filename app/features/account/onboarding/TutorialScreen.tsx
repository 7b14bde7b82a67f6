import type { ReactElement } from 'react';

import type { StackScreenProps } from '../../../navigation/routes';
import { Tutorial } from './Tutorial';

export function TutorialScreen({ navigation }: StackScreenProps<'Tutorial'>): ReactElement {
  return <Tutorial onFinish={navigation.goBack} />;
}
