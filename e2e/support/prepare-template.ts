import { connect } from '../../backend/dist/database/connection';
import { migrate } from '../../backend/dist/database/migrate';
import { ensureTemplate } from '../../backend/test/support/databases';

export default () => ensureTemplate({ connect, migrate });
