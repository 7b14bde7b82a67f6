import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isolateText } from '../../../i18n/bidi';
import type { Schemas } from '../../../services/api/apiTypes';
import { LIMITED_FONT_SCALE, LimitedFontScale } from '../../../ui/fontScale';
import { MetaRow } from '../../../ui/MetaRow';
import { PatternBackground } from '../../../ui/PatternBackground';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { ListingPhoto } from '../../common/categories/ListingPhoto';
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
      <Text variant="subtitle" color="onAccent" maxFontSizeMultiplier={LIMITED_FONT_SCALE} style={styles.title}>
        {t(item ? 'promotions.previewTitles.item' : 'promotions.previewTitles.store')}
      </Text>
      <View style={styles.listing}>
        {item ? (
          <ItemPicker store={store} selectedId={item.id} onChange={selection.selectItem}>
            <ListingPhoto url={item.thumbnailUrl} category={store.category} size={56} />
            <PreviewFacts>
              <PromotedName name={item.title} />
              <MetaRow>
                <ItemPrice item={item} variant="caption" />
                {isolateText(store.name)}
              </MetaRow>
            </PreviewFacts>
          </ItemPicker>
        ) : (
          <ListingPicker
            title={t('myStores.chooseStore')}
            listings={selection.stores}
            selectedId={store.id}
            onChange={selection.selectStore}
          >
            <ListingPhoto url={store.thumbnailUrl} category={store.category} size={56} />
            <PreviewFacts>
              <PromotedName name={store.name} />
              <StoreFacts store={store} />
            </PreviewFacts>
          </ListingPicker>
        )}
      </View>
    </View>
  );
}

interface ItemPickerProps {
  store: Schemas['PromotionQuote']['store'];
  selectedId: string;
  onChange: (itemId: string) => void;
  children: ReactNode;
}

function ItemPicker({ store, ...pickerProps }: ItemPickerProps): ReactElement {
  const { t } = useTranslation();
  const { items, sheetFooter } = useItemOptions(store.id);

  return (
    <ListingPicker
      {...pickerProps}
      title={t('promotions.chooseItem')}
      listings={items.map(({ id, title, thumbnailUrl }) => ({
        id,
        name: title,
        thumbnailUrl,
        category: store.category,
      }))}
      sheetFooter={sheetFooter}
    />
  );
}

/** At full scale, the preview would push the plans off the screen. */
function PreviewFacts({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.facts}>
      <LimitedFontScale>{children}</LimitedFontScale>
    </View>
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
  facts: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
