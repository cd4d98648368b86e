import 'reflect-metadata';
import { connect } from '../../src/database/connection';
import { migrate } from '../../src/database/migrate';
import { ensureTemplate } from './databases';

export default () => ensureTemplate({ connect, migrate });
