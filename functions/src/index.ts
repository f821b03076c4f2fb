import { bucketStore } from './backend/bucket-store';
import { createFunctions } from './create-functions';

export = createFunctions(bucketStore, () => new Date().toISOString());
