import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isolateText } from '../../../i18n/bidi';
import { useApi } from '../../../services/api/apiClient';
import type { Schemas } from '../../../services/api/apiTypes';
import { useInvalidateQueries } from '../../../services/api/invalidation';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';
import { showToast } from '../../../ui/toast';
import { useRequireMember } from '../../common/session/useRequireMember';
import { FooterLink } from './FooterLink';

export function BlockStoreLink({ store }: { store: Pick<Schemas['Store'], 'id' | 'name'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const api = useApi();
  const requireMember = useRequireMember();
  const invalidateQueries = useInvalidateQueries('block');
  const [isOpen, setIsOpen] = useState(false);
  const name = isolateText(store.name);

  async function blockStore(): Promise<void> {
    await api.put('/stores/{id}/block', { path: { id: store.id } });
    invalidateQueries();
    showToast(t('moderation.blocked', { name }));
    navigation.goBack();
  }

  return (
    <>
      <FooterLink
        icon="cancel"
        label={t('moderation.blockStore')}
        onPress={() => requireMember(t('moderation.blockStoreReason'), () => setIsOpen(true))}
      />
      <ConfirmSheet
        isVisible={isOpen}
        title={t('moderation.blockTitle', { name })}
        message={t('moderation.blockStoreMessage')}
        confirmLabel={t('moderation.block')}
        isDestructive
        onConfirm={blockStore}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
