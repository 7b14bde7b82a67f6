import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isolateText } from '../../../i18n/bidi';
import type { Schemas } from '../../../services/api/apiTypes';
import { MetaRow } from '../../../ui/MetaRow';
import { PatternBackground } from '../../../ui/PatternBackground';
import { Photo } from '../../../ui/Photo';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { ItemPrice } from '../../marketplace/items/ItemPrice';
import { PromotedBadge } from '../../marketplace/stores/PromotedBadge';
import { StoreFacts } from '../../marketplace/stores/StoreFacts';
import { useItemOptions } from '../itemManagement/useItemOptions';
import { ListingPicker } from '../myStores/ListingPicker';
import type { TargetSelection } from './usePromotionTarget';

interface ListingPreviewProps {
  quote: Schemas['PromotionQuote'];
  selection: TargetSelection;
}

/** Shows the listing as customers will see it, and selects another one. */
export function ListingPreview({ quote: { store, item }, selection }: ListingPreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.frame}>
      <PatternBackground bottomColor="accentSoft" patternOpacity={0.35} />
      <Text variant="subtitle" color="onAccent" style={styles.title}>
        {t(item ? 'promotions.previewTitles.item' : 'promotions.previewTitles.store')}
      </Text>
      <View style={styles.listing}>
        {item ? (
          <ItemPicker storeId={store.id} selectedId={item.id} onChange={selection.selectItem}>
            <Photo url={item.thumbnailUrl} placeholderIcon="shopping-outline" style={styles.photo} />
            <View style={styles.facts}>
              <PromotedName name={item.title} />
              <MetaRow>
                <ItemPrice item={item} variant="caption" />
                {isolateText(store.name)}
              </MetaRow>
            </View>
          </ItemPicker>
        ) : (
          <ListingPicker
            title={t('myStores.chooseStore')}
            listings={selection.stores}
            selectedId={store.id}
            onChange={selection.selectStore}
          >
            <Photo url={store.thumbnailUrl} style={styles.photo} />
            <View style={styles.facts}>
              <PromotedName name={store.name} />
              <StoreFacts store={store} />
            </View>
          </ListingPicker>
        )}
      </View>
    </View>
  );
}

interface ItemPickerProps {
  storeId: string;
  selectedId: string;
  onChange: (itemId: string) => void;
  children: ReactNode;
}

function ItemPicker({ storeId, ...pickerProps }: ItemPickerProps): ReactElement {
  const { t } = useTranslation();
  const { items, sheetFooter } = useItemOptions(storeId);

  return (
    <ListingPicker
      {...pickerProps}
      title={t('promotions.chooseItem')}
      listings={items.map(({ id, title, thumbnailUrl }) => ({ id, name: title, thumbnailUrl }))}
      sheetFooter={sheetFooter}
    />
  );
}

/** The preview is narrow, so the badge moves below a long name. */
function PromotedName({ name }: { name: string }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.nameRow}>
      <Text variant="subtitle" numberOfLines={1}>
        {name}
      </Text>
      <PromotedBadge />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { gap: spacing.sm, overflow: 'hidden', padding: spacing.md, borderRadius: radii.card },
  title: { paddingHorizontal: spacing.xs },
  listing: { padding: spacing.sm, borderRadius: radii.control, backgroundColor: colors.surface },
  photo: { width: 56, height: 56, borderRadius: radii.badge },
  facts: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
