import type { Biometrics } from "../../types/device";

export const biometrics: Biometrics = {
  checkAvailability: async () => true,
  authenticateUser: async (promptMessage) => window.confirm(promptMessage),
};
