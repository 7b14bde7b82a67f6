export const API_PORT = process.env.E2E_API_PORT ?? '3900';
export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8982';
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** With the ports of `npm run dev` in the variables above, the tests skip starting servers of their own. */
export const USES_RUNNING_SERVERS = process.env.E2E_API_PORT !== undefined;
