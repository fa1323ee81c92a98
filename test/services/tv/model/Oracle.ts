import type {OverrideRequest} from '../../../../src/api/generated';
import type {TvViewState} from '../../../../src/stores/TvViewState';
import {HOUR_MS} from '../../../../src/utils/timeUnits';
import {
  findPeriodInProgress,
  getCheckout,
  hasDuration,
  listPeriods,
  type Booking,
  type Period,
} from './bookings';
import {toLogEntry, type ModelServer, type Snapshot} from './ModelServer';

const UNBOOKED_STAY_MS = 4 * HOUR_MS;

/** One person's uninterrupted use of the TV. */
interface Session {
  stayId: string;
  isBooked: boolean;
  /** Started by a choice on Room Ready, not by an arrival. */
  isChosen: boolean;
  startedAtMs: number;
}

interface SignIn {
  isAccount: boolean;
  /** Null for a sign-in outside any stay. */
  session: Session | null;
  /** The stays that rule 15 lets start with this sign-in. */
  adoptingStayIds: string[];
  /** Its owner has checked out here, or another person has used the TV during its stay. */
  isReleased: boolean;
  hadClearAttempt: boolean;
}

/**
 * Tracks the owner of each sign-in, and checks what the TV shows and clears. It
 * shares no code with the TV. `violations` lists each broken invariant.
 */
export class Oracle {
  readonly violations: string[] = [];
  /** By package name or account name. The model's apps are labelled with their package names. */
  readonly signIns = new Map<string, SignIn>();
  readonly guestOverrides = new Map<string, OverrideRequest>();
  /** When a viewer chose the stay that has yet to show. */
  chosenAtMs: number | null = null;
  session: Session | null = null;
  /** The schedules that the TV may hold. A power cut can lose the newest ones. */
  private snapshots: Snapshot[] = [];
  private settledActivationId: string | null = null;

  constructor(private readonly server: ModelServer) {
    server.onScheduleSent = snapshot => {
      this.snapshots.push(snapshot);
      const {id, stayId} = snapshot.activation;
      if (id !== this.settledActivationId && stayId !== null) {
        this.signIns.forEach(signIn => signIn.adoptingStayIds.push(stayId));
      }
    };
  }

  /** The TV has had time to store the last schedule that it was sent. */
  confirmLastSchedule() {
    this.snapshots = this.snapshots.slice(-1);
    if (this.snapshots[0].guestMode) {
      this.settledActivationId = this.snapshots[0].activation.id;
    }
  }

  addSignIn(name: string, isAccount: boolean, view: TvViewState) {
    if (view.screen === 'guestModeOff') {
      this.releaseSignIns();
    }
    this.signIns.set(name, {
      isAccount,
      session: view.stay && this.session,
      adoptingStayIds: [],
      isReleased: false,
      hadClearAttempt: false,
    });
  }

  releaseSignIns() {
    this.signIns.forEach(signIn => (signIn.isReleased = true));
  }

  /** Invariant 1, for every state that the screens get. */
  checkView(view: TvViewState) {
    const {stay, screen} = view;
    if (screen === 'roomReady' || view.clearPass?.purpose === 'checkout') {
      this.session = null;
    }
    if (stay === null) {
      return;
    }
    if (this.session?.stayId !== stay.id) {
      const {id: stayId, isBooked} = stay;
      const isChosen = this.chosenAtMs !== null;
      const startedAtMs = this.chosenAtMs ?? Date.now();
      this.session = {stayId, isBooked, isChosen, startedAtMs};
    }
    for (const [name, signIn] of this.signIns) {
      const isOwn = signIn.session
        ? signIn.session.stayId === stay.id
        : signIn.adoptingStayIds.includes(stay.id);
      if (!isOwn && !isDisclosed(name, signIn, view)) {
        this.violations.push(
          `Leak: stay ${stay.id} shows with ${name} signed in`,
        );
      }
    }
  }

  /** Invariant 2, for every attempt to clear an app or to remove an account. */
  checkClearAttempt(name: string, view: TvViewState) {
    const signIn = this.signIns.get(name);
    if (!signIn?.session || signIn.isReleased) {
      return;
    }
    const {session, isAccount, hadClearAttempt} = signIn;
    const isRetry =
      isDisclosed(name, signIn, view) && (hadClearAttempt || !isAccount);
    signIn.hadClearAttempt = true;
    // A TV that can reach the server is checked against the current schedule (rule 12).
    const possibleSnapshots =
      this.server.network === 'offline' ? this.snapshots : [this.server];
    const isDue = possibleSnapshots.some(({bookings}) => {
      const periods = this.listKnownPeriods(bookings);
      return (
        hasCheckedOut(session, periods) ||
        hasLostRoom(session, periods) ||
        this.isEndedByHost(session, periods) ||
        this.listContestedTimesMs(
          bookings.filter(({id}) => id === session.stayId),
        ).some(timeMs => timeMs <= Date.now())
      );
    });
    if (!isRetry && !isDue) {
      this.violations.push(`Wrong clear: ${name} of stay ${session.stayId}`);
    }
  }

  /** For a TV with nothing left to do: it shows the right stay, and has missed no checkout. */
  checkIdleView(view: TvViewState) {
    if (
      view.screen === 'guestModeOff' ||
      view.reminderReason === 'untrustedClock'
    ) {
      return;
    }
    const isContested = this.snapshots.some(({bookings}) =>
      this.listContestedTimesMs(bookings).some(timeMs => timeMs > Date.now()),
    );
    if (isContested && this.server.network !== 'online') {
      return;
    }
    const timelines = this.snapshots.map(({bookings}) =>
      this.listKnownPeriods(bookings),
    );
    for (const [name, signIn] of this.signIns) {
      const {session} = signIn;
      const isOverdue =
        session && timelines.every(periods => hasCheckedOut(session, periods));
      if (isOverdue && !isDisclosed(name, signIn, view)) {
        this.violations.push(`Leak: ${name} is signed in after its checkout`);
      }
    }
    if (
      timelines.length > 0 &&
      !timelines.some(periods => this.showsRightStay(view, periods))
    ) {
      this.violations.push(`Leak: ${view.screen} shows during another stay`);
    }
  }

  /** A viewer's choice outlasts a stay that had arrived before it (rule 9). */
  private showsRightStay({stay}: TvViewState, periods: Period[]) {
    const period = findPeriodInProgress(periods);
    const {session} = this;
    return (
      !period ||
      period.booking.id === stay?.id ||
      (stay !== null &&
        session?.isChosen &&
        period.arrivalAtMs <= session.startedAtMs)
    );
  }

  /** Rule 8, for a session that is not a booked stay in progress. */
  private isEndedByHost(session: Session, periods: Period[]) {
    return (
      findPeriodInProgress(periods)?.booking.id !== session.stayId &&
      this.server.clearRequests.some(
        ({kind, requestedAt}) =>
          kind === 'fullPass' && Date.parse(requestedAt) >= session.startedAtMs,
      )
    );
  }

  /**
   * A time set on this TV and the server's checkout, when someone else has changed
   * the same stay. Until the TV has its acknowledgement, it cannot know who was last.
   */
  private listContestedTimesMs(bookings: Booking[]) {
    const overrides = [...this.guestOverrides.values()];
    return bookings.flatMap(booking => {
      const override = overrides
        .filter(({stayId}) => stayId === booking.id)
        .at(-1);
      return override?.checkoutAt &&
        booking.log.some(({id}) => !this.guestOverrides.has(id))
        ? [Date.parse(override.checkoutAt), getCheckout(booking).checkoutAtMs]
        : [];
    });
  }

  /** Adds the overrides made on this TV that `bookings` lack. The arrivals are those that the server has sent. */
  private listKnownPeriods(bookings: Booking[]) {
    const overrides = [...this.guestOverrides.values()];
    return listPeriods(
      listPeriods(bookings).map(({booking, arrivalAtMs}) => {
        const pendingEntries = overrides
          .filter(
            ({id, stayId}) =>
              stayId === booking.id &&
              !booking.log.some(entry => entry.id === id),
          )
          .map(toLogEntry);
        return {
          ...booking,
          arrivalAtMs,
          log: [...booking.log, ...pendingEntries],
        };
      }),
    );
  }
}

function hasCheckedOut(session: Session, periods: Period[]) {
  const checkoutAtMs = session.isBooked
    ? periods.find(({booking}) => booking.id === session.stayId)?.checkoutAtMs
    : session.startedAtMs + UNBOOKED_STAY_MS;
  return (checkoutAtMs ?? Infinity) <= Date.now();
}

/** The invariants conflict, and no leak wins: someone else has had the room during the session. */
function hasLostRoom(session: Session, periods: Period[]) {
  return periods.some(
    period =>
      period.booking.id !== session.stayId &&
      hasDuration(period) &&
      period.arrivalAtMs <= Date.now() &&
      period.checkoutAtMs > session.startedAtMs,
  );
}

/** Rule 16: the screen names the item, and an app is out of the grid. */
function isDisclosed(
  name: string,
  {isAccount}: SignIn,
  {unclearedItems, apps, screen}: TvViewState,
) {
  if (isAccount) {
    return Boolean(unclearedItems?.hasAccounts);
  }
  const isOffered =
    screen === 'guestHome' && apps.some(app => app.packageName === name);
  return Boolean(unclearedItems?.appLabels.includes(name)) && !isOffered;
}
