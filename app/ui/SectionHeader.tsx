import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { TextLink } from './TextLink';
import { spacing } from './theme';

interface SectionHeaderProps {
  title: string;
  onSeeAll?: () => void;
  trailing?: ReactNode;
  /** The header has the screen's horizontal gutter unless this overrides it. */
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, onSeeAll, trailing, style }: SectionHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {trailing}
      {onSeeAll && <TextLink label={t('common.seeAll')} onPress={onSeeAll} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  title: { flexShrink: 1 },
});
