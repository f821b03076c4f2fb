import { join } from 'node:path';

import { bundleFunctions } from './bundle';

void bundleFunctions(join(__dirname, 'src/index.ts'), __dirname);
