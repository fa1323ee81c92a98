import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {Settings} from '../config/settings';
import {createDataSourceOptions} from './data-source-options';

/** Loads the entities that the feature modules list in `TypeOrmModule.forFeature`. */
@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [Settings],
      useFactory: (settings: Settings) => ({
        ...createDataSourceOptions(
          settings.databaseUrl,
          settings.databasePoolSize,
        ),
        autoLoadEntities: true,
        retryAttempts: 0,
      }),
    }),
  ],
})
export class DatabaseModule {}
