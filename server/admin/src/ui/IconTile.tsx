import type { SvgIconComponent } from '@mui/icons-material';
import { Avatar } from '@mui/material';
import type { ReactElement } from 'react';

import { getToneStyle, type Tone } from '../appearance/palettes.ts';

interface IconTileProps {
  icon: SvgIconComponent;
  tone?: Tone;
  /** Replaces the icon once it has loaded. */
  imageUrl?: string | null;
  width?: number;
}

export function IconTile({ icon: Icon, tone = 'primary', imageUrl, width = 60 }: IconTileProps): ReactElement {
  return (
    <Avatar variant="rounded" src={imageUrl ?? undefined} alt="" sx={{ ...getToneStyle(tone), width, height: 60 }}>
      <Icon />
    </Avatar>
  );
}
