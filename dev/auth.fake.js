/**
 * Creates a sign-in service whose ID tokens only the development server accepts.
 * @param {{ selectSubject: () => Promise<string | null> }} options A null subject cancels.
 */
export function createFakeAuth({ selectSubject }) {
  return {
    async requestIdToken() {
      const subject = await selectSubject();
      return subject === null ? null : `dev:${subject}`;
    },
  };
}
