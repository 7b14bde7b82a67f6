import MenuOutlined from '@mui/icons-material/MenuOutlined';
import { Box, Drawer, IconButton, Stack, useMediaQuery } from '@mui/material';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslate } from 'react-admin';

import { Brand } from './Brand.tsx';
import { Sidebar } from './Sidebar.tsx';

const SIDEBAR_WIDTH = 272;

export function ConsoleLayout({ children }: PropsWithChildren): ReactElement {
  const translate = useTranslate();
  const isWide = useMediaQuery(theme => theme.breakpoints.up('md'), { noSsr: true });
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <Stack direction={isWide ? 'row' : 'column'}>
      {!isWide && (
        <Stack component="header" direction="row" sx={{ gap: 1, p: 1, bgcolor: 'background.paper' }}>
          <IconButton size="large" aria-label={translate('ra.action.open_menu')} onClick={() => setIsMenuOpen(true)}>
            <MenuOutlined />
          </IconButton>
          <Brand />
        </Stack>
      )}
      <Drawer
        variant={isWide ? 'permanent' : 'temporary'}
        open={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        sx={{ width: SIDEBAR_WIDTH, flexShrink: 0 }}
        slotProps={{ paper: { sx: { width: SIDEBAR_WIDTH } } }}
      >
        <Sidebar onNavigate={() => setIsMenuOpen(false)} />
      </Drawer>
      <Box component="main" sx={{ width: '100%', minWidth: 0, maxWidth: 1160, mx: 'auto', p: { xs: 2, md: 4 } }}>
        {children}
      </Box>
    </Stack>
  );
}
