import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { PressableScale } from '../../../ui/PressableScale';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { ItemPrice } from '../../marketplace/items/ItemPrice';

interface MatchedItemRowProps {
  item: Schemas['MatchedItem'];
  onPress: () => void;
}

export function MatchedItemRow({ item, onPress }: MatchedItemRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <PressableScale hitSlop={spacing.xs} onPress={() => onPress()} style={styles.row}>
      <View style={styles.title}>
        <Text variant="caption" numberOfLines={2}>
          {item.title.split(' ').map((word, index) => (
            <Fragment key={index}>
              {index > 0 && ' '}
              {item.matchedWords.includes(word) ? (
                <Text variant="caption" weight="bold" color="primary">
                  {word}
                </Text>
              ) : (
                word
              )}
            </Fragment>
          ))}
        </Text>
        {item.otherMatchCount > 0 && (
          <Text variant="labelSmall" color="textSecondary">
            {t('productSearch.otherMatchCount', { count: item.otherMatchCount })}
          </Text>
        )}
      </View>
      <ItemPrice item={item} variant="body" color="text" />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: 36,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.inputBackground,
  },
  title: { flexBasis: '50%', flexGrow: 1, alignItems: 'flex-start' },
}));
