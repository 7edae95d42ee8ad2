import { refreshSession } from './refresh-session';
import { sendCode } from './send-code';
import { signOut } from './sign-out';
import { signOutBrowser } from './sign-out-browser';
import { verifyCode } from './verify-code';

export const signInHandlers = { sendCode, verifyCode, refreshSession, signOut, signOutBrowser };
export { openSession } from './open-session';
