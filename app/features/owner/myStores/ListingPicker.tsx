import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../ui/Icon';
import { Photo } from '../../../ui/Photo';
import { PressableScale } from '../../../ui/PressableScale';
import { OptionSheet } from '../../../ui/sheets/OptionSheet';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../../ui/theme';

interface ListingPickerProps {
  title: string;
  listings: { id: string; name: string; thumbnailUrl: string | null }[];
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

  const options = listings.map(({ id, name, thumbnailUrl }) => ({
    value: id,
    label: name,
    leading: <Photo url={thumbnailUrl} style={styles.optionPhoto} />,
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
  optionPhoto: { width: 40, height: 40, borderRadius: radii.badge },
});
