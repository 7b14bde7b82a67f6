import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LimitedFontScale } from '../../../ui/fontScale';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { spacing } from '../../../ui/theme';
import { useIsNarrowLayout } from '../../../ui/useIsNarrowLayout';
import { OriginChip } from '../../common/location/OriginChip';
import { BellButton } from '../../common/notifications/BellButton';
import { SearchLauncher } from '../voiceSearch/SearchLauncher';
import { useHomeFeed } from './useHomeFeed';
import { Wordmark } from './Wordmark';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { isLoadingSections } = useHomeFeed();

  return (
    <LimitedFontScale>
      <ScreenHeader>
        <Wordmark />
        <OriginChip />
        <BellButton isAwaitingCount={isLoadingSections} />
      </ScreenHeader>
      <View style={styles.launcher}>
        <SearchLauncher placeholder={t(isNarrow ? 'search.shortPlaceholder' : 'search.placeholder')} />
      </View>
    </LimitedFontScale>
  );
}

const styles = StyleSheet.create({
  launcher: { zIndex: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
