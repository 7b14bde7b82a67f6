import type { SvgIconComponent } from '@mui/icons-material';
import PowerSettingsNewOutlined from '@mui/icons-material/PowerSettingsNewOutlined';
import SpaceDashboardOutlined from '@mui/icons-material/SpaceDashboardOutlined';
import { Box, Button, Chip, ListItemButton, Stack, Typography } from '@mui/material';
import { Fragment, type ReactElement } from 'react';
import { useLogout, useTranslate } from 'react-admin';
import { NavLink, useMatch } from 'react-router-dom';

import { readSession } from '../api/session.ts';
import { getQueuePath, getWaitingCounts, useOverview } from '../api/useOverview.ts';
import { getToneStyle } from '../appearance/palettes.ts';
import { Brand } from './Brand.tsx';
import { LanguageButton } from './LanguageButton.tsx';
import { RESOURCE_ICONS, type ResourceName } from './resourceIcons.ts';

const MENU_GROUPS: Record<string, ResourceName[]> = {
  moderation: ['reports', 'appeals', 'ownership-requests', 'duplicate-reviews', 'suggestions', 'stores', 'ratings'],
  content: ['store-imports', 'unplaced-stores', 'news', 'landmarks', 'banners'],
  activity: ['users', 'feedback', 'actions'],
};

interface MenuLinkProps {
  path: string;
  icon: SvgIconComponent;
  label: string;
  count?: number;
}

function MenuLink({ path, icon: Icon, label, count = 0 }: MenuLinkProps): ReactElement {
  return (
    <ListItemButton
      component={NavLink}
      to={path}
      state={{ _scrollToTop: true }}
      sx={{
        flex: 'none',
        gap: 1.5,
        minHeight: 44,
        py: 0,
        // The whole sidebar then fits a laptop's screen.
        '@media (pointer: fine)': { minHeight: 32 },
        borderRadius: 1,
        '&.active': { ...getToneStyle('primary'), fontWeight: 600 },
      }}
    >
      <Icon fontSize="small" />
      <Box sx={{ flexGrow: 1 }}>{label}</Box>
      {count > 0 && <Chip label={count} color="primary" size="small" />}
    </ListItemButton>
  );
}

export function Sidebar({ onNavigate }: { onNavigate: () => void }): ReactElement {
  const translate = useTranslate();
  const logout = useLogout();
  const { data: overview } = useOverview();
  const openCounts = overview ? getWaitingCounts(overview) : {};
  const session = readSession();
  const isFormOpen = useMatch('/:resource/:id') !== null;

  function signOut(): void {
    // Signing out unmounts the form before it navigates, so the form's own warning does not appear.
    if (!isFormOpen || window.confirm(translate('navigation.signOutWarning'))) {
      logout();
    }
  }

  return (
    <Stack sx={{ flexGrow: 1, gap: 1, px: 2, py: 1 }}>
      <Box sx={{ p: 1 }}>
        <Brand />
      </Box>
      <Stack component="nav" onClick={onNavigate} sx={{ flexGrow: 1 }}>
        <MenuLink path="/" icon={SpaceDashboardOutlined} label={translate('navigation.overview')} />
        {Object.entries(MENU_GROUPS).map(([groupName, resources]) => (
          <Fragment key={groupName}>
            <Typography variant="body2" color="textSecondary" sx={{ px: 2, pt: 1, pb: 0.5 }}>
              {translate(`navigation.${groupName}`)}
            </Typography>
            {resources.map(resource => (
              <MenuLink
                key={resource}
                path={openCounts[resource] ? getQueuePath(resource) : `/${resource}`}
                icon={RESOURCE_ICONS[resource]}
                label={translate(`${resource}.title`)}
                count={openCounts[resource]}
              />
            ))}
          </Fragment>
        ))}
      </Stack>
      <Box sx={{ pt: 1, borderTop: 1, borderColor: 'divider' }}>
        <Typography noWrap variant="body2" color="textSecondary" sx={{ px: 2 }}>
          {session?.email}
        </Typography>
        <Stack direction="row" sx={{ justifyContent: 'space-between' }}>
          <LanguageButton />
          <Button color="secondary" startIcon={<PowerSettingsNewOutlined />} onClick={signOut}>
            {translate('navigation.signOut')}
          </Button>
        </Stack>
      </Box>
    </Stack>
  );
}
