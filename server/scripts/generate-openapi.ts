import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {NestFactory} from '@nestjs/core';
import {FastifyAdapter} from '@nestjs/platform-fastify';
import {DocumentBuilder, SwaggerModule} from '@nestjs/swagger';
import {AppModule} from '../src/app.module';
import {SystemClock} from '../src/clock/clock';
import {exitWithError} from '../src/common/exit-with-error';
import type {Settings} from '../src/config/settings';
import {ApiErrorDto} from '../src/http/api-error.dto';

async function main(): Promise<void> {
  // Preview mode instantiates no provider, so nothing reads the settings.
  const rootModule = AppModule.register({
    settings: {} as Settings,
    clock: new SystemClock(),
    bookingSources: [],
  });
  const app = await NestFactory.create(rootModule, new FastifyAdapter(), {
    preview: true,
    logger: ['error'],
  });
  const config = new DocumentBuilder()
    .setTitle('Afterstay API')
    .setVersion('1.0.0')
    .addBearerAuth({type: 'http', bearerFormat: 'opaque'}, 'sessionToken')
    .addBearerAuth({type: 'http', bearerFormat: 'opaque'}, 'deviceToken')
    .addGlobalResponse({
      status: 'default',
      description: 'A refusal or a failure.',
      type: ApiErrorDto,
    })
    .build();
  const document = SwaggerModule.createDocument(app, config, {
    extraModels: [ApiErrorDto],
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
  await writeFile(
    join(__dirname, '../openapi.json'),
    `${JSON.stringify(document, null, 2)}\n`,
  );
}

main().catch(exitWithError);
