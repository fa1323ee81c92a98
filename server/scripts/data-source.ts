import {join} from 'node:path';
import {DataSource} from 'typeorm';
import {parseDatabaseUrl} from '../src/config/settings';
import {createDataSourceOptions} from '../src/database/data-source-options';

/** The data source of the TypeORM command line. */
export default new DataSource({
  ...createDataSourceOptions(parseDatabaseUrl(process.env)),
  entities: [join(__dirname, '../src/**/*.entity.ts')],
});
