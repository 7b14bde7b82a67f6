import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../Divider';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { PressableScale } from '../PressableScale';
import { Text } from '../Text';
import { MIN_TOUCH_TARGET, spacing } from '../theme';

interface OptionalSectionProps {
  icon: IconName;
  title: string;
  summary: string;
  /** The section opens by itself once it has values, unless the user has closed it. */
  hasValues: boolean;
  /** Holds the section open, as for a field with an error. */
  needsAttention: boolean;
  startsExpanded?: boolean;
  children: ReactNode;
}

/** A collapsible group of fields. They stay mounted while it is closed, so that the form still validates them. */
export function OptionalSection({
  icon,
  title,
  summary,
  hasValues,
  needsAttention,
  startsExpanded,
  children,
}: OptionalSectionProps): ReactElement {
  const [expansion, setExpansion] = useState<'initial' | 'expanded' | 'collapsed'>(
    startsExpanded ? 'expanded' : 'initial',
  );
  const isExpanded = expansion === 'expanded';
  if (!isExpanded && (needsAttention || (hasValues && expansion === 'initial'))) {
    setExpansion('expanded');
  }

  return (
    <View style={styles.section}>
      <Divider />
      <PressableScale
        aria-label={title}
        aria-expanded={isExpanded}
        accessibilityHint={summary}
        onPress={() => setExpansion(isExpanded ? 'collapsed' : 'expanded')}
        style={styles.header}
      >
        <IconTile icon={icon} tone={hasValues ? 'primary' : 'neutral'} />
        <View style={styles.texts}>
          <Text variant="subtitle">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {summary}
          </Text>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} color="textSecondary" />
      </PressableScale>
      <View style={isExpanded ? styles.fields : styles.hidden}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TOUCH_TARGET },
  texts: { flex: 1 },
  fields: { gap: spacing.lg },
  hidden: { display: 'none' },
});
