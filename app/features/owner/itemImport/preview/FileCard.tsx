import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isolateLtr } from '../../../../i18n/bidi';
import { Card } from '../../../../ui/Card';
import { useIsTextLarge } from '../../../../ui/fontScale';
import { IconTile } from '../../../../ui/IconTile';
import { MetaRow } from '../../../../ui/MetaRow';
import { Text } from '../../../../ui/Text';
import { TextLink } from '../../../../ui/TextLink';
import { spacing } from '../../../../ui/theme';
import { buildCountOptions, type ItemImport } from '../itemImport';

export function FileCard({
  itemImport,
  onChangeFile,
}: {
  itemImport: ItemImport;
  onChangeFile: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const changeLink = <TextLink label={t('itemImport.changeFile')} onPress={onChangeFile} />;

  return (
    <Card style={styles.card}>
      <IconTile icon="file-table-outline" tone="success" size={44} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
          {isolateLtr(itemImport.fileName)}
        </Text>
        <MetaRow>
          {t('itemImport.rowCount', buildCountOptions(itemImport.totalCount))}
          {itemImport.sheetName}
        </MetaRow>
        {isTextLarge && changeLink}
      </View>
      {!isTextLarge && changeLink}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
});
