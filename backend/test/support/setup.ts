import 'reflect-metadata';
import { setFlagsFromString } from 'node:v8';

// A test file ends before optimising the embedded database's WebAssembly would pay off.
setFlagsFromString('--liftoff-only');
import { HOUR, MINUTE } from '@intercity/domain/durations';
import { isLongRun } from './long-run';

jest.setTimeout(isLongRun ? HOUR : 2 * MINUTE);
