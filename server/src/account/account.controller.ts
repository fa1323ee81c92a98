import {Controller, Delete, Get, HttpCode, HttpStatus} from '@nestjs/common';
import {ApiNoContentResponse, ApiOkResponse} from '@nestjs/swagger';
import {CurrentHostId, HostOnly} from '../auth/auth.decorators';
import {AccountDto} from './account.dto';
import {AccountService} from './account.service';

@Controller('account')
@HostOnly()
export class AccountController {
  constructor(private readonly accounts: AccountService) {}

  @Get()
  @ApiOkResponse({type: AccountDto})
  getAccount(@CurrentHostId() hostId: string): Promise<AccountDto> {
    return this.accounts.getAccount(hostId);
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteAccount(@CurrentHostId() hostId: string): Promise<void> {
    return this.accounts.deleteAccount(hostId);
  }
}
