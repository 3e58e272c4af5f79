const atFirst = () => ({
  hasPasscode: true,
  /** Stands for whoever is holding the phone when it asks. */
  answer: async () => true,
  prompts: [] as string[],
  canBeCaptured: true,
});

export const phoneLock = atFirst();

export const resetScreenLock = () => Object.assign(phoneLock, atFirst());

export const localAuthentication = {
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: async () => (phoneLock.hasPasscode ? 1 : 0),
  async authenticateAsync({ promptMessage }) {
    if (!phoneLock.hasPasscode) return { success: false, error: 'not_enrolled' };
    phoneLock.prompts.push(promptMessage);
    return (await phoneLock.answer())
      ? { success: true }
      : { success: false, error: 'user_cancel' };
  },
};

export const screenCapture = {
  preventScreenCaptureAsync: async () => void (phoneLock.canBeCaptured = false),
  allowScreenCaptureAsync: async () => void (phoneLock.canBeCaptured = true),
};
