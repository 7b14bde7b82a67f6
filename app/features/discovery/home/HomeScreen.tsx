import type { ReactElement } from 'react';

import { Screen } from '../../../ui/Screen';
import { useMissingOriginPrompt } from '../../common/location/useMissingOriginPrompt';
import { useSearchOrigin } from '../../common/location/useSearchOrigin';
import { HomeFeed } from './HomeFeed';
import { HomeHeader } from './HomeHeader';

export function HomeScreen(): ReactElement {
  const origin = useSearchOrigin();
  useMissingOriginPrompt();

  // The key discards the previous city's content and scroll offset.
  return (
    <Screen isTabRoot>
      <HomeHeader />
      <HomeFeed key={origin?.city?.id ?? origin?.source} />
    </Screen>
  );
}
