import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../services/api/apiTypes';
import { MetaRow } from '../../../ui/MetaRow';
import { PressableScale } from '../../../ui/PressableScale';
import { Switch } from '../../../ui/Switch';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { useIsNarrowLayout } from '../../../ui/useIsNarrowLayout';
import { CatalogueRow } from '../../marketplace/items/CatalogueRow';
import { isPlainAmount, usePriceText } from '../../marketplace/items/usePriceText';
import { RatingLabel } from '../../marketplace/stores/RatingLabel';
import { ItemMenu } from './ItemMenu';
import { PriceSheet } from './PriceSheet';
import { useUpdateListedItem } from './useUpdateListedItem';

function PriceButton({ item }: { item: Schemas['Item'] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const priceText = usePriceText().formatItemPrice(item);

  return (
    <>
      <PressableScale
        aria-label={t('itemManagement.changePrice', { price: priceText })}
        hitSlop={spacing.xs}
        onPress={() => setIsSheetVisible(true)}
        style={[styles.priceButton, !isNarrow && styles.priceBesideTitle]}
      >
        <Text variant={isPlainAmount(item) ? 'body' : 'caption'} weight="bold" isCentered>
          {priceText}
        </Text>
      </PressableScale>
      {isSheetVisible && <PriceSheet item={item} onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}

function AvailabilitySwitch({ item }: { item: Schemas['Item'] }): ReactElement {
  const { t } = useTranslation();
  // The scope sends quick presses in their order.
  const { mutate, isPending, variables } = useMutation({
    mutationFn: useUpdateListedItem(item.id),
    scope: { id: `item.${item.id}` },
  });

  return (
    <Switch
      label={t('itemManagement.isAvailable')}
      value={isPending ? variables.isAvailable === true : item.isAvailable}
      onChange={isAvailable => mutate({ isAvailable })}
    />
  );
}

/** Memoized, so that a keystroke, a further page or an edit of another item does not render it. */
export const OwnItemRow = memo(({ item }: { item: Schemas['Item'] }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatUnitPrice } = usePriceText();

  return (
    <CatalogueRow
      item={item}
      facts={
        <MetaRow>
          {item.ratingCount > 0 && <RatingLabel listing={item} />}
          {item.isAvailable ? (formatUnitPrice(item) ?? item.section) : t('items.unavailable')}
        </MetaRow>
      }
      controls={
        <>
          <PriceButton item={item} />
          <AvailabilitySwitch item={item} />
          <ItemMenu item={item} />
        </>
      }
      onPress={() => navigation.navigate('ItemForm', { storeId: item.storeId, itemId: item.id })}
    />
  );
});

const useStyles = createThemedStyles(colors => ({
  priceButton: {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: 68,
    minHeight: 36,
    marginEnd: 'auto',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.badge,
    backgroundColor: colors.inputBackground,
  },
  priceBesideTitle: { maxWidth: 112 },
}));
