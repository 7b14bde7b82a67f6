import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../services/api/apiTypes';
import { useIsTextLarge } from '../../../ui/fontScale';
import { Icon } from '../../../ui/Icon';
import { PressableScale } from '../../../ui/PressableScale';
import { ActionSheet, type SheetAction } from '../../../ui/sheets/ActionSheet';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { RoleBadge } from './RoleBadge';

interface StaffRowProps {
  leading: ReactNode;
  title: string;
  role: Schemas['StaffRole'];
  caption: string;
  isCaptionWarning?: boolean;
  actions: SheetAction[];
}

/** A staff member or an invitation. A press opens its actions. */
export function StaffRow({ leading, title, role, caption, isCaptionWarning, actions }: StaffRowProps): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <PressableScale
        accessibilityHint={t('common.moreActions')}
        onPress={() => setIsSheetVisible(true)}
        style={styles.row}
      >
        {!isTextLarge && leading}
        <View style={styles.details}>
          <Text variant="label">{title}</Text>
          <View style={styles.facts}>
            <RoleBadge role={role} />
            <Text variant="caption" color={isCaptionWarning ? 'warning' : 'textSecondary'} style={styles.caption}>
              {caption}
            </Text>
          </View>
        </View>
        <Icon name="dots-vertical" size={22} color="textSecondary" />
      </PressableScale>
      <ActionSheet
        isVisible={isSheetVisible}
        title={title}
        actions={actions}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: spacing.xs },
  caption: { flexShrink: 1 },
});
