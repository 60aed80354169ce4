import { afterAll } from 'vitest';

import { dropSpareSchemas } from './databases';

afterAll(dropSpareSchemas);
