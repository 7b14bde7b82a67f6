const STORAGE_KEY = 'admin.session';

export interface Session {
  token: string;
  email: string;
}

export function readSession(): Session | null {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null');
}

export function writeSession(session: Session | null): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(session));
}

/** Dispatched on `window` before the console signs out an administrator who did not ask for it. */
export const SESSION_EXPIRY_EVENT = 'sessionexpiry';
