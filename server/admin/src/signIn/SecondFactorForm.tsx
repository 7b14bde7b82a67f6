import { Box, Button, Stack, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Form, required, TextInput, useLogin, useTranslate } from 'react-admin';
import { renderSVG } from 'uqr';

import { revokeToken } from '../api/authProvider.ts';
import { getFieldErrors, sendRequest } from '../api/httpClient.ts';
import { ErrorNotice } from '../ui/ErrorNotice.tsx';
import type { PendingSignIn } from './signInApi.ts';

function Enrollment({ uri, secret }: NonNullable<PendingSignIn['enrollment']>): ReactElement {
  const translate = useTranslate();
  return (
    <Stack sx={{ alignItems: 'center', gap: 0.5, p: 2, mb: 3, borderRadius: 1, bgcolor: 'secondary.light' }}>
      <Box
        component="img"
        src={`data:image/svg+xml,${encodeURIComponent(renderSVG(uri, { border: 4 }))}`}
        alt={translate('secondFactor.qrCode')}
        sx={{ width: 196, height: 196, mb: 1, borderRadius: 1 }}
      />
      <Typography variant="body2" color="textSecondary">
        {translate('secondFactor.manualKey')}
      </Typography>
      <Box component="code" dir="ltr" sx={{ maxWidth: '21ch', fontSize: 14, textAlign: 'center', userSelect: 'all' }}>
        {secret.replaceAll(/.{4}(?!$)/g, '$& ')}
      </Box>
    </Stack>
  );
}

export function SecondFactorForm({
  session,
  enrollment,
  onCancel,
}: PendingSignIn & { onCancel: () => void }): ReactElement {
  const translate = useTranslate();
  const login = useLogin();
  const { mutateAsync, isPending, error } = useMutation({
    async mutationFn(body: object) {
      await sendRequest('POST', '/auth/second-factor/verify', { body, token: session.token });
      await login(session);
    },
  });
  const messagePrefix = enrollment ? 'secondFactor.enrollment' : 'secondFactor.verification';

  function cancelSignIn(): void {
    revokeToken(session.token);
    onCancel();
  }

  return (
    <Form
      noValidate
      disableInvalidFormNotification
      onSubmit={(body: object) => mutateAsync(body).catch(getFieldErrors)}
    >
      <Typography variant="h1">{translate(`${messagePrefix}.title`)}</Typography>
      <Typography color="textSecondary" sx={{ mb: 3 }}>
        {translate(`${messagePrefix}.message`)}
      </Typography>
      {enrollment && <Enrollment {...enrollment} />}
      {error && <ErrorNotice error={error} />}
      <TextInput
        source="code"
        label="secondFactor.code"
        autoComplete="one-time-code"
        validate={required()}
        slotProps={{ htmlInput: { inputMode: 'numeric', dir: 'ltr' } }}
        autoFocus
      />
      <Button type="submit" variant="contained" fullWidth loading={isPending} sx={{ minHeight: 48, my: 1 }}>
        {translate('secondFactor.submit')}
      </Button>
      <Button color="secondary" fullWidth onClick={cancelSignIn}>
        {translate('ra.action.cancel')}
      </Button>
      {!enrollment && (
        <Typography variant="body2" color="textSecondary" align="center" sx={{ mt: 1 }}>
          {translate('secondFactor.lostDevice')}
        </Typography>
      )}
    </Form>
  );
}
