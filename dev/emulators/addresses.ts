export type EmulatorAddresses = {
  projectId: string;
  apiKey: string;
  host: string;
  authPort: number;
  firestorePort: number;
  functionsPort: number;
  // This set's own temporary folder: its config, logs, stored files and clock
  folder: string;
};

// What a child process needs to find the emulators, with our code or with Firebase's own libraries.
export function emulatorEnv(addresses: EmulatorAddresses): Record<string, string> {
  const { projectId, host, authPort, firestorePort } = addresses;
  return {
    CHOCKS_EMULATORS: JSON.stringify(addresses),
    GCLOUD_PROJECT: projectId,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${authPort}`,
    FIRESTORE_EMULATOR_HOST: `${host}:${firestorePort}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}

export function addressesFromEnv(): EmulatorAddresses {
  const addresses = process.env.CHOCKS_EMULATORS;
  if (!addresses) throw new Error('No emulators are running. Run tests with `npm test -- PATH`.');
  return JSON.parse(addresses) as EmulatorAddresses;
}
