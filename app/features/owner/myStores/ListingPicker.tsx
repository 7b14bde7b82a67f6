import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { OptionSheet } from '../../../ui/sheets/OptionSheet';
import { MIN_TOUCH_TARGET, spacing } from '../../../ui/theme';
import { ListingPhoto } from '../../common/categories/ListingPhoto';

interface ListingPickerProps {
  title: string;
  listings: Pick<Schemas['Store'], 'id' | 'name' | 'thumbnailUrl' | 'category'>[];
  selectedId: string;
  onChange: (listingId: string) => void;
  /** Loads other listings. */
  sheetFooter?: ReactNode;
  /** The selected listing, laid out in a row. */
  children: ReactNode;
}

/** Selects one of an owner's stores or items. It is a button only when there is another one to select. */
export function ListingPicker({
  title,
  listings,
  selectedId,
  onChange,
  sheetFooter,
  children,
}: ListingPickerProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (!sheetFooter && listings.every(listing => listing.id === selectedId)) {
    return <View style={styles.row}>{children}</View>;
  }

  const options = listings.map(({ id, name, thumbnailUrl, category }) => ({
    value: id,
    label: name,
    leading: <ListingPhoto url={thumbnailUrl} category={category} size={40} />,
  }));
  return (
    <>
      <PressableScale accessibilityHint={title} onPress={() => setIsSheetVisible(true)} style={styles.row}>
        {children}
        <Icon name="chevron-down" color="textSecondary" />
      </PressableScale>
      <OptionSheet
        isVisible={isSheetVisible}
        title={title}
        options={options}
        value={selectedId}
        footer={sheetFooter}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TOUCH_TARGET },
});
