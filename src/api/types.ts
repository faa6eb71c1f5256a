import type { components } from '../domain/apiTypes';

export type ApiSchemas = components['schemas'];

export type Account = ApiSchemas['Account'];
export type ChangeCode = ApiSchemas['ChangeCode'];
export type CollaboratorRole = ApiSchemas['CollaboratorRole'];
export type Credentials = ApiSchemas['Session'];
export type Invitation = ApiSchemas['Invitation'];
export type Member = ApiSchemas['Member'];
export type RemovalCode = ApiSchemas['RemovedProduction']['code'];
export type Role = ApiSchemas['Role'];
export type User = ApiSchemas['User'];
