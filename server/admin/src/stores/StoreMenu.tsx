import MoreVertOutlined from '@mui/icons-material/MoreVertOutlined';
import { IconButton, Menu, MenuItem } from '@mui/material';
import { type ReactElement, useState } from 'react';
import { required, TextInput, useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';

import type { Schemas } from '../api/types.ts';
import { DecisionDialog } from '../moderation/DecisionDialog.tsx';
import { MergeTargetInput } from './MergeTargetInput.tsx';

type Store = Schemas['AdminStore'];

const ACTION_CONDITIONS = {
  transfer: () => true,
  release: store => store.wasUnclaimed,
  merge: store => store.ownerEmail === null,
  reopen: store => store.closedAt !== null && store.ownerEmail === null,
  close: store => store.closedAt === null,
} satisfies Record<string, (store: Store) => boolean>;

type StoreAction = keyof typeof ACTION_CONDITIONS;

const STORE_ACTIONS = Object.keys(ACTION_CONDITIONS) as StoreAction[];

export function StoreMenu({ store }: { store: Store }): ReactElement {
  const translate = useTranslate();
  const [anchorElement, setAnchorElement] = useState<HTMLElement | null>(null);
  const [openAction, setOpenAction] = useState<StoreAction | null>(null);
  const closeMenu = (): void => setAnchorElement(null);

  return (
    <>
      <IconButton
        aria-label={translate('storeActions.more')}
        onClick={event => setAnchorElement(event.currentTarget)}
        sx={{ width: 44, height: 44 }}
      >
        <MoreVertOutlined />
      </IconButton>
      <Menu
        anchorEl={anchorElement}
        open={anchorElement !== null}
        onClose={closeMenu}
        onClick={closeMenu}
        disableRestoreFocus={openAction !== null}
      >
        <MenuItem component={Link} to={`/stores/${store.id}`} state={{ _scrollToTop: true }}>
          {translate('ra.action.edit')}
        </MenuItem>
        {STORE_ACTIONS.filter(action => ACTION_CONDITIONS[action](store)).map(action => (
          <MenuItem key={action} onClick={() => setOpenAction(action)}>
            {translate(`storeActions.${action}`)}
          </MenuItem>
        ))}
      </Menu>
      {openAction && (
        <DecisionDialog
          request={{ resource: 'stores', id: store.id, action: openAction }}
          labelKey={`storeActions.${openAction}`}
          description={store.name}
          color={openAction === 'close' || openAction === 'release' ? 'error' : 'primary'}
          onClose={() => setOpenAction(null)}
        >
          {openAction === 'transfer' && (
            <TextInput
              source="email"
              type="email"
              label="storeActions.newOwnerEmail"
              helperText={store.thumbnailUrl === null && 'storeActions.missingPhotoHint'}
              validate={required()}
              autoFocus
            />
          )}
          {openAction === 'merge' && <MergeTargetInput store={store} />}
        </DecisionDialog>
      )}
    </>
  );
}
