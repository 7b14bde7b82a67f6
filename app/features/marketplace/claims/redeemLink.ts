interface RedeemLink {
  storeId: string;
  code: string;
}

const REDEEM_PATH_PATTERN = /^\/?redeem\b.*\bstore=([\w-]+)&code=(\d+)$/;

/** The store and the code are in the fragment, which a browser sends to no server. */
export function buildRedeemUrl(apiUrl: string, { storeId, code }: RedeemLink): string {
  return `${apiUrl}/redeem#store=${storeId}&code=${code}`;
}

/** `path` is a URL without its origin. Returns `null` unless it is that of a complete redeem link. */
export function parseRedeemPath(path: string): RedeemLink | null {
  const [, storeId, code] = REDEEM_PATH_PATTERN.exec(path) ?? [];
  return storeId && code ? { storeId, code } : null;
}
