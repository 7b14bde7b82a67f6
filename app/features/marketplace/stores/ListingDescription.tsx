import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AuthoredText } from '../../../ui/AuthoredText';
import { TextLink } from '../../../ui/TextLink';

const COLLAPSED_LINE_COUNT = 4;
/** More characters than COLLAPSED_LINE_COUNT lines hold on the widest phone. */
const LONG_DESCRIPTION_LENGTH = 320;

/** The description of a store or an item. A long one starts collapsed, so that what follows it stays in view. */
export function ListingDescription({ description }: { description: string }): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = description.length > LONG_DESCRIPTION_LENGTH || description.split('\n').length > COLLAPSED_LINE_COUNT;

  if (description === '') {
    return null;
  }
  return (
    <View>
      <AuthoredText color="textSecondary" numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {description}
      </AuthoredText>
      {isLong && (
        <TextLink
          label={t(isExpanded ? 'stores.showLess' : 'stores.showMore')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.link}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start' },
});
