import 'reflect-metadata';
import { HOUR, MINUTE } from '@intercity/domain/durations';
import { isLongRun } from './long-run';

jest.setTimeout(isLongRun ? HOUR : 2 * MINUTE);
