import {Injectable} from '@nestjs/common';
import {DateTime} from 'luxon';
import {DataSource, type EntityManager, MoreThan} from 'typeorm';
import {Clock} from '../clock/clock';
import {createToken, hashToken} from '../crypto/tokens';
import {EventPublisher} from '../events/event-publisher';
import {Host} from './host.entity';
import {Session} from './session.entity';

const SESSION_IDLE_LIFETIME_DAYS = 90;

@Injectable()
export class SessionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly events: EventPublisher,
  ) {}

  /** Returns the new session's token. The first session of `email` creates its account. */
  async createSession(manager: EntityManager, email: string): Promise<string> {
    await manager
      .createQueryBuilder()
      .insert()
      .into(Host)
      .values({email, createdAt: this.clock.getNow()})
      .orIgnore()
      .execute();
    const host = await manager.findOneByOrFail(Host, {email});
    const sessionToken = createToken();
    await manager.insert(Session, {
      hostId: host.id,
      tokenHash: hashToken(sessionToken),
      expiresAt: this.getNextExpiry(),
    });
    return sessionToken;
  }

  /** Finds the unexpired session of `sessionToken`, and extends it at most once a day. */
  async resumeSession(sessionToken: string): Promise<Session | null> {
    const {manager} = this.dataSource;
    const session = await manager.findOneBy(Session, {
      tokenHash: hashToken(sessionToken),
      expiresAt: MoreThan(this.clock.getNow()),
    });
    const expiresAt = this.getNextExpiry();
    if (session && session.expiresAt < expiresAt) {
      await manager.update(Session, session.id, {expiresAt});
    }
    return session;
  }

  async revokeSession(sessionId: string): Promise<void> {
    await this.dataSource.transaction(async manager => {
      await manager.delete(Session, sessionId);
      await this.events.closeStreams(manager, sessionId);
    });
  }

  private getNextExpiry(): Date {
    return DateTime.fromJSDate(this.clock.getNow(), {zone: 'utc'})
      .startOf('day')
      .plus({days: SESSION_IDLE_LIFETIME_DAYS})
      .toJSDate();
  }
}
