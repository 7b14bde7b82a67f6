import { SvgIcon, type SvgIconProps } from '@mui/material';
import type { ReactElement } from 'react';

/** Qareeb's eight-pointed star: two squares, one of them rotated. */
export function StarOrnament(props: SvgIconProps): ReactElement {
  return (
    <SvgIcon viewBox="-50 -50 100 100" {...props}>
      <rect x={-36} y={-36} width={72} height={72} rx={6} />
      <rect x={-36} y={-36} width={72} height={72} rx={6} transform="rotate(45)" />
    </SvgIcon>
  );
}
