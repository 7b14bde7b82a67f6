import type { Request } from 'express';
import { renderSVG } from 'uqr';

import { getStore } from '../../marketplace/stores/storeQueries.ts';
import { getIdParameter, type PageContext } from './pageHandler.ts';

/** The blank margin that the QR standard requires, in modules. */
const QUIET_ZONE_WIDTH = 4;

export async function loadPosterPage(context: PageContext, request: Request): Promise<object> {
  const store = await getStore(context, getIdParameter(request));
  // Level Q restores a quarter of the code, for paper that fades or tears.
  return { store, qrCodeSvg: renderSVG(store.shareUrl, { ecc: 'Q', border: QUIET_ZONE_WIDTH }) };
}
