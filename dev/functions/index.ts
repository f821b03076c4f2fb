import { createFunctions } from '../../functions/src/create-functions';
import { addressesFromEnv } from '../emulators/addresses';
import { folderStore } from './folder-store';
import { readServerTime } from './server-time';

// Otherwise the admin library probes for the cloud's metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

// Asked for on each use, because the emulator first loads this file without our environment.
function folder(): string {
  return addressesFromEnv().folder;
}

export = createFunctions(folderStore(folder), () => readServerTime(folder()));
