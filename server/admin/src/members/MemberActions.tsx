import { Alert } from '@mui/material';
import type { ReactElement } from 'react';
import { required, TextInput, useTranslate } from 'react-admin';

import { cleanText, convertToWesternDigits } from '../../../src/input/text.ts';
import { getToneStyle } from '../appearance/palettes.ts';
import { DecisionButton, ReasonInput } from '../moderation/DecisionDialog.tsx';
import type { MemberProps } from './MemberBadges.tsx';

/** Reads digits of either script, a typographic minus and thousands separators. Any other text gives NaN. */
function parseCoins(typedCoins: string): number {
  const text = convertToWesternDigits(cleanText(typedCoins))
    .replace(/^[−–]/, '-')
    .replaceAll(/\s|(?<=\d)[,.٬](?=\d{3}$)/g, '');
  return /^[+-]?\d+$/.test(text) ? Number(text) : NaN;
}

function validateCoins(typedCoins: string): string | undefined {
  return parseCoins(typedCoins) ? undefined : 'users.coinsInvalid';
}

function SuspensionButton({ member: { id, displayName, suspendedAt, staffCount } }: MemberProps): ReactElement {
  const translate = useTranslate();

  if (suspendedAt) {
    return (
      <DecisionButton
        key="restore"
        request={{ resource: 'users', id, action: 'restore' }}
        labelKey="users.restore"
        description={displayName}
        color="success"
      />
    );
  }
  return (
    <DecisionButton
      key="suspend"
      request={{ resource: 'users', id, action: 'suspend' }}
      labelKey="users.suspend"
      description={displayName}
      color="error"
    >
      {staffCount > 0 && (
        <Alert severity="warning" sx={{ ...getToneStyle('warning'), mb: 2 }}>
          {translate('users.staffWarning', { staffCount })}
        </Alert>
      )}
      <ReasonInput helperText="users.reasonHint" />
    </DecisionButton>
  );
}

export function MemberActions({ member }: MemberProps): ReactElement {
  return (
    <>
      <DecisionButton
        request={{ resource: 'users', id: member.id, action: 'coin-adjustments' }}
        labelKey="users.adjustCoins"
        description={member.displayName}
        buildBody={({ coins, reason }) => ({ coins: parseCoins(coins), reason })}
      >
        <TextInput
          source="coins"
          label="users.coins"
          helperText="users.coinsHint"
          validate={[required(), validateCoins]}
          slotProps={{ htmlInput: { dir: 'ltr' } }}
          autoFocus
          sx={{ mb: 1 }}
        />
        <ReasonInput helperText="users.reasonHint" autoFocus={false} />
      </DecisionButton>
      {member.role !== 'admin' && <SuspensionButton member={member} />}
    </>
  );
}
