import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../i18n/errorMessages';
import { useApiQuery } from '../../../services/api/queries';
import { useServices } from '../../../services/services';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { SkeletonBlock } from '../../../ui/states/Skeleton';
import { Switch } from '../../../ui/Switch';
import { TextLink } from '../../../ui/TextLink';
import { radii, spacing } from '../../../ui/theme';
import { PermissionRequestNotice } from './PermissionRequestNotice';
import { usePushPermission } from './usePushPermission';
import { type ToggleChange, useSaveToggle } from './useSaveToggle';

const TOGGLES = [
  { name: 'offers', icon: 'tag-outline' },
  { name: 'news', icon: 'newspaper-variant-outline' },
  { name: 'activity', icon: 'message-star-outline' },
] as const;

export function NotificationToggles({ title }: { title?: string }): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { isRefused, isUnanswered, requestPermission } = usePushPermission();
  const { data: settings, isLoadingError, refetch } = useApiQuery('/me/notification-settings', {});
  const { mutate: saveToggle, error: saveError } = useSaveToggle();
  // The settings belong to the account and the permission to this phone, so a refusal does not stop the inbox.
  const inboxOnlyToggles = TOGGLES.filter(({ name }) => isRefused && settings?.[name]);

  async function changeToggle(change: ToggleChange): Promise<void> {
    if (!change.isOn || (await requestPermission())) {
      saveToggle(change);
    }
  }

  function renderSwitch(name: ToggleChange['name']): ReactElement | null {
    if (!settings) {
      return isLoadingError ? null : <SkeletonBlock width={46} height={28} borderRadius={radii.pill} />;
    }
    return (
      <Switch
        label={t(`notifications.toggles.${name}`)}
        value={settings[name] && !isRefused}
        onChange={isOn => changeToggle({ name, isOn })}
      />
    );
  }

  return (
    <View style={styles.section}>
      <ListGroup title={title}>
        {TOGGLES.map(({ name, icon }) => (
          <ListRow key={name} icon={icon} label={t(`notifications.toggles.${name}`)} trailing={renderSwitch(name)} />
        ))}
      </ListGroup>
      {isLoadingError && (
        <Notice
          tone="neutral"
          message={t('notifications.settingsLoadFailed')}
          action={<TextLink label={t('common.retry')} onPress={refetch} />}
        />
      )}
      {saveError && <Notice tone="error" message={getErrorMessage(saveError)} />}
      {isUnanswered && <PermissionRequestNotice onRequest={requestPermission} />}
      {isRefused && (
        <Notice
          icon="bell-off-outline"
          message={t('notifications.permissionRefused')}
          action={<TextLink label={t('common.openSettings')} onPress={permissions.openSettings} />}
        />
      )}
      {inboxOnlyToggles.map(({ name }) => (
        <Notice
          key={name}
          tone="neutral"
          icon="bell-outline"
          message={t(`notifications.inboxOnly.${name}`)}
          action={<TextLink label={t('notifications.turnOff')} onPress={() => saveToggle({ name, isOn: false })} />}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
