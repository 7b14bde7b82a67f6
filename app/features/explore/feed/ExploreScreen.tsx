import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TabRoutes } from '../../../navigation/routes';
import { Chip } from '../../../ui/Chip';
import { HorizontalRow } from '../../../ui/HorizontalRow';
import { Screen } from '../../../ui/Screen';
import { spacing } from '../../../ui/theme';
import { NewsList } from '../../discovery/news/NewsList';
import { LandmarkList } from '../landmarks/LandmarkList';
import { ExploreFeed } from './ExploreFeed';
import { ExploreHeader } from './ExploreHeader';
import { LimitedFontScale } from '../../../ui/fontScale';

const SECTION_CHIPS = [
  { section: 'all', icon: undefined },
  { section: 'landmarks', icon: 'bank-outline' },
  { section: 'articles', icon: 'newspaper-variant-outline' },
  { section: 'videos', icon: 'play-circle-outline' },
] as const;

export function ExploreScreen({ navigation, route }: BottomTabScreenProps<TabRoutes, 'Explore'>): ReactElement {
  const { t } = useTranslation();
  const selectedSection = route.params?.section ?? 'all';

  return (
    <Screen isTabRoot>
      <ExploreHeader />
      <LimitedFontScale>
        <HorizontalRow gap={spacing.sm}>
          {SECTION_CHIPS.map(({ section, icon }) => (
            <Chip
              key={section}
              label={t(`explore.sections.${section}`)}
              icon={icon}
              isSelected={section === selectedSection}
              onPress={() => navigation.setParams({ section })}
            />
          ))}
        </HorizontalRow>
      </LimitedFontScale>
      {selectedSection === 'all' && <ExploreFeed />}
      {selectedSection === 'landmarks' && <LandmarkList />}
      {selectedSection === 'articles' && <NewsList kind="article" />}
      {selectedSection === 'videos' && <NewsList kind="video" />}
    </Screen>
  );
}
