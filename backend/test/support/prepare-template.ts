import 'reflect-metadata';
import { connect } from '../../src/database/connection';
import { migrate } from '../../src/database/migrate';
import { ensureTemplate } from './databases';

export default function prepareTemplate() {
  return ensureTemplate(async (location) => {
    const connection = await connect(location);
    await migrate(connection.dataSource).finally(() => connection.close());
  });
}
