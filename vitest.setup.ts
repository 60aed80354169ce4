import fc from 'fast-check';
import { vi } from 'vitest';

// No file sees what another left in one of our modules.
vi.resetModules();

// Every run tries the same cases. Set PROPERTY_SEED to another number to try others.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1) });
