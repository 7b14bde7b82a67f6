import type { SvgIconComponent } from '@mui/icons-material';
import { Avatar } from '@mui/material';
import type { ReactElement } from 'react';

import { getToneStyle, type Tone } from '../appearance/palettes.ts';

interface IconTileProps {
  icon: SvgIconComponent;
  tone?: Tone;
  /** Replaces the icon once it has loaded. */
  imageUrl?: string | null;
  aspectRatio?: number;
}

export function IconTile({ icon: Icon, tone = 'primary', imageUrl, aspectRatio = 1 }: IconTileProps): ReactElement {
  return (
    <Avatar
      variant="rounded"
      src={imageUrl ?? undefined}
      alt=""
      sx={{ ...getToneStyle(tone), width: { xs: 44 * aspectRatio, sm: 60 * aspectRatio }, height: { xs: 44, sm: 60 } }}
    >
      <Icon />
    </Avatar>
  );
}
