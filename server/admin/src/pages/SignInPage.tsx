import { Box, Button, Stack, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Form, PasswordInput, required, TextInput, useLogin, useTranslate } from 'react-admin';

import { getFieldErrors } from '../api/httpClient.ts';
import { BRAND_SURFACE } from '../appearance/palettes.ts';
import { Brand } from '../layout/Brand.tsx';
import { LanguageButton } from '../layout/LanguageButton.tsx';
import { SecondFactorForm } from '../signIn/SecondFactorForm.tsx';
import { type PendingSignIn, startSignIn } from '../signIn/signInApi.ts';
import { ErrorNotice } from '../ui/ErrorNotice.tsx';
import { StarOrnament } from '../ui/StarOrnament.tsx';

const ORNAMENT_SIZES = [560, 820, 1180];

function BrandPanel(): ReactElement {
  const translate = useTranslate();
  return (
    <Stack
      sx={{
        ...BRAND_SURFACE,
        display: { xs: 'none', md: 'flex' },
        flex: 1,
        position: 'relative',
        overflow: 'hidden',
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {ORNAMENT_SIZES.map(fontSize => (
        <StarOrnament key={fontSize} sx={{ position: 'absolute', fontSize, color: 'common.white', opacity: 0.16 }} />
      ))}
      <Typography variant="h1" component="p" sx={{ position: 'relative', maxWidth: 320, textAlign: 'center' }}>
        {translate('signIn.tagline')}
      </Typography>
    </Stack>
  );
}

function SignInForm(): ReactElement {
  const translate = useTranslate();
  const login = useLogin();
  const [pendingSignIn, setPendingSignIn] = useState<PendingSignIn | null>(null);
  const { mutateAsync, isPending, error } = useMutation({
    async mutationFn(credentials: object) {
      const signIn = await startSignIn(credentials);
      if (signIn.isCodeRequired) {
        setPendingSignIn(signIn);
      } else {
        await login(signIn.session);
      }
    },
  });

  if (pendingSignIn) {
    return <SecondFactorForm {...pendingSignIn} onCancel={() => setPendingSignIn(null)} />;
  }
  return (
    <Form
      noValidate
      disableInvalidFormNotification
      onSubmit={(credentials: object) => mutateAsync(credentials).catch(getFieldErrors)}
    >
      <Typography variant="h1">{translate('signIn.title')}</Typography>
      <Typography color="textSecondary" sx={{ mb: 3 }}>
        {translate('signIn.subtitle')}
      </Typography>
      {error && <ErrorNotice error={error} />}
      <TextInput
        source="email"
        type="email"
        label="signIn.email"
        autoComplete="username"
        validate={required()}
        autoFocus
        sx={{ mb: 1 }}
      />
      <PasswordInput source="password" label="signIn.password" autoComplete="current-password" validate={required()} />
      <Button type="submit" variant="contained" fullWidth loading={isPending} sx={{ minHeight: 48, my: 1 }}>
        {translate('signIn.submit')}
      </Button>
      <Typography variant="body2" color="textSecondary" align="center">
        {translate('signIn.forgotPassword')}
      </Typography>
    </Form>
  );
}

export function SignInPage(): ReactElement {
  return (
    <Stack direction="row" sx={{ minHeight: '100dvh', bgcolor: 'background.paper' }}>
      <Stack sx={{ flex: 1, p: { xs: 2, md: 3 } }}>
        <Stack component="header" direction="row" sx={{ justifyContent: 'space-between' }}>
          <Brand />
          <LanguageButton />
        </Stack>
        <Box component="main" sx={{ width: 1, maxWidth: 380, m: 'auto', py: 3 }}>
          <SignInForm />
        </Box>
      </Stack>
      <BrandPanel />
    </Stack>
  );
}
