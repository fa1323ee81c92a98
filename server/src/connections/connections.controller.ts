import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import {
  ApiCreatedResponse,
  ApiNoContentResponse,
  ApiOkResponse,
} from '@nestjs/swagger';
import {CurrentHostId, HostOnly} from '../auth/auth.decorators';
import {PageQueryDto} from '../common/paging';
import {ConnectionInputDto, CredentialInputDto} from './connection-input.dto';
import {ConnectionQueries} from './connection-queries.service';
import {ConnectionTester} from './connection-tester.service';
import {
  ConnectionDto,
  ConnectionPageDto,
  ConnectionTestResultDto,
} from './connection.dto';
import {ConnectionsService} from './connections.service';

@HostOnly()
@Controller('connections')
export class ConnectionsController {
  constructor(
    private readonly connections: ConnectionsService,
    private readonly queries: ConnectionQueries,
    private readonly tester: ConnectionTester,
  ) {}

  @Post('test')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({type: ConnectionTestResultDto})
  testConnection(
    @CurrentHostId() hostId: string,
    @Body() body: ConnectionInputDto,
  ): Promise<ConnectionTestResultDto> {
    return this.tester.testConnection(hostId, body);
  }

  @Post()
  @ApiCreatedResponse({type: ConnectionDto})
  createConnection(
    @CurrentHostId() hostId: string,
    @Body() body: ConnectionInputDto,
  ): Promise<ConnectionDto> {
    return this.connections.createConnection(hostId, body);
  }

  @Get()
  @ApiOkResponse({type: ConnectionPageDto})
  listConnections(
    @CurrentHostId() hostId: string,
    @Query() query: PageQueryDto,
  ): Promise<ConnectionPageDto> {
    return this.queries.listConnections(hostId, query);
  }

  @Get(':id')
  @ApiOkResponse({type: ConnectionDto})
  getConnection(
    @CurrentHostId() hostId: string,
    @Param('id') id: string,
  ): Promise<ConnectionDto> {
    return this.queries.getConnection(hostId, id);
  }

  @Put(':id/credential')
  @ApiOkResponse({type: ConnectionDto})
  replaceCredential(
    @CurrentHostId() hostId: string,
    @Param('id') id: string,
    @Body() body: CredentialInputDto,
  ): Promise<ConnectionDto> {
    return this.connections.replaceCredential(hostId, id, body.credential);
  }

  @Post(':id/sync')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({
    type: ConnectionDto,
    description:
      'The connection, once a sync that began after the request has ended.',
  })
  syncConnection(
    @CurrentHostId() hostId: string,
    @Param('id') id: string,
  ): Promise<ConnectionDto> {
    return this.connections.syncConnection(hostId, id);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteConnection(
    @CurrentHostId() hostId: string,
    @Param('id') id: string,
  ): Promise<void> {
    return this.connections.deleteConnection(hostId, id);
  }
}
