import { test } from 'vitest';

import { twoSchools } from '../access/support';
import { RACES } from '../support/races';

const { school } = await twoSchools();

for (const [title, race] of Object.entries(RACES)) test(title, () => race(school));
