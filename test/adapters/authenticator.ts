/**
 * Answers each prompt with `result`, which may be a promise, and lists their purposes
 * in `prompts`. A `hint` means that no biometrics are enrolled.
 */
export function createTestAuthenticator() {
  const authenticator = {
    result: 'verified',
    hint: null,
    prompts: [],
    obstacle: async () => authenticator.hint,
    async prompt(purpose) {
      authenticator.prompts.push(purpose);
      return authenticator.result;
    },
  };
  return authenticator;
}
