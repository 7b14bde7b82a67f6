import { Button, type ButtonProps } from '@mui/material';
import type { ReactElement } from 'react';

import { type ModerationRequest, useModeration } from './useModeration.ts';

type ModerationButtonProps = ModerationRequest &
  Pick<ButtonProps, 'variant' | 'color' | 'children'> & { body?: object };

/** For an action that needs no further input. */
export function ModerationButton({
  resource,
  id,
  action,
  body = {},
  ...buttonProps
}: ModerationButtonProps): ReactElement {
  const { mutate, isPending } = useModeration({ resource, id, action });
  return <Button loading={isPending} onClick={() => mutate(body)} {...buttonProps} />;
}
