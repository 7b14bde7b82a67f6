import type { components, paths } from './schema.js';

export type Schemas = components['schemas'];

export type SignInResponse = paths['/auth/login']['post']['responses'][200]['content']['application/json'];
