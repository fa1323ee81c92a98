import {Controller, Get} from '@nestjs/common';
import {expect, it, onTestFinished} from 'vitest';
import {AppModule} from '../../src/app.module';
import {createApp} from '../../src/create-app';
import {signInHost} from '../support/factories';
import {useTestServer} from '../support/test-server';

@Controller('undeclared')
class UndeclaredController {
  @Get()
  getText() {
    return 'text';
  }
}

const server = useTestServer();

it('denies a route that declares no caller, even to a signed-in host', async () => {
  const {token} = await signInHost(server);
  const rootModule = {
    ...AppModule.register(server.appOptions),
    controllers: [UndeclaredController],
  };
  const app = await (
    await createApp(rootModule, server.appOptions.settings)
  ).init();
  onTestFinished(() => app.close());

  const response = await app.inject({
    url: '/undeclared',
    headers: {authorization: `Bearer ${token}`},
  });

  expect(response.statusCode).toBe(401);
});
