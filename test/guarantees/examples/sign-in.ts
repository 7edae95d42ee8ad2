const response = { clientDataJSON: 'e30', authenticatorData: 'AAAA', signature: 'AAAA' };

/** Well formed, though only the tests of sign-in hold secrets that succeed. */
export const signInExamples = {
  sendCode: ({ nurse }) => ({ email: nurse.email }),
  verifyCode: ({ nurse }) => ({ email: nurse.email, code: '12345678' }),
  verifyPasskey: () => ({ credential: { id: 'AAAA', response } }),
  signOutBrowser: () => ({ cookie: 'app' }),
};
