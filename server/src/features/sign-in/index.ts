import { refreshSession } from './refresh-session';
import { sendCode } from './send-code';
import { signOut } from './sign-out';
import { verifyCode } from './verify-code';

export const signInHandlers = { sendCode, verifyCode, refreshSession, signOut };
export { openSession } from './open-session';
