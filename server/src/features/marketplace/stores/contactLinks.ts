import { createFieldError } from '../../../http/apiError.ts';
import { normalizePhone } from './phone.ts';

/** The first domain of each network is the one that a handle is appended to. */
const DOMAINS_BY_NETWORK = {
  instagram: ['instagram.com', 'instagr.am', 'ig.me'],
  facebook: ['facebook.com', 'fb.com', 'fb.me', 'm.me'],
};

type Network = keyof typeof DOMAINS_BY_NETWORK;

/** A colon that is followed by a digit starts a port. */
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d)/i;
const DOMAIN_PATTERN = /^([a-z\d_-]+\.)+[a-z][a-z\d-]+$/;
const HANDLE_PATTERN = /^@?([\p{L}\d._-]+)@?$/u;
const WHATSAPP_LINK_PATTERN = /(?:wa\.me\/(?:c\/)?|whatsapp.*[?&]phone=)(?:\+|%2B)?(\d+)/i;

function parseWebUrl(typedUrl: string): URL | null {
  const url = URL.parse(SCHEME_PATTERN.test(typedUrl) ? typedUrl : `https://${typedUrl}`);
  if (url === null || !['http:', 'https:'].includes(url.protocol)) {
    return null;
  }
  // An e-mail address parses as a URL with a username.
  return DOMAIN_PATTERN.test(url.hostname) && url.username === '' && url.password === '' ? url : null;
}

export function normalizeWebsite(typedUrl: string): string {
  const url = parseWebUrl(typedUrl);
  if (url === null) {
    throw createFieldError('website', 'website_invalid', 'website is not an http or https URL');
  }
  return url.href;
}

/** Returns the URL of a profile that is given as a URL on `network` or as a handle. */
export function normalizeProfileUrl(typedProfile: string, network: Network): string {
  const domains = DOMAINS_BY_NETWORK[network];
  const url = parseWebUrl(typedProfile);
  const isOnNetwork = url !== null && domains.some(domain => `.${url.hostname}`.endsWith(`.${domain}`));
  if (isOnNetwork && url.pathname !== '/') {
    // Only Facebook's profile.php needs a parameter. The others identify the person who shared the link.
    const profileId = url.searchParams.get('id');
    return `https://${url.hostname}${url.pathname}${profileId ? `?id=${encodeURIComponent(profileId)}` : ''}`;
  }

  const handle = isOnNetwork ? undefined : HANDLE_PATTERN.exec(typedProfile)?.[1];
  if (handle === undefined) {
    throw createFieldError(network, 'profile_invalid', `${network} is neither a handle nor a URL on ${domains[0]}`);
  }
  return `https://www.${domains[0]}/${encodeURIComponent(handle)}`;
}

/** Returns a number, or the number of a click-to-chat link, in E.164. */
export function normalizeWhatsApp(typedNumber: string, countryCode: string | null): string {
  const linkedDigits = WHATSAPP_LINK_PATTERN.exec(typedNumber)?.[1];
  return normalizePhone(linkedDigits?.replace(/^(00)?/, '+') ?? typedNumber, countryCode, 'whatsapp');
}
