import { createToken } from './create-token';
import { listTokens } from './list-tokens';
import { revokeToken } from './revoke-token';

export const tokenHandlers = { createToken, listTokens, revokeToken };
