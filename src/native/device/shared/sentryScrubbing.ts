import type {Breadcrumb, ErrorEvent, Exception} from '@sentry/react-native';

// No pattern recognizes a guest's name, so these functions copy an allowlist of
// fields and drop all free text, error messages included.

const REQUEST_CATEGORIES = ['xhr', 'fetch'];
const ERROR_CODE_PATTERN = /^[A-Za-z_]{1,64}$/;
/** Matches the literal segments of the API's routes, but no id, token or link code. */
const ROUTE_SEGMENT_PATTERN = /^[a-z-]{0,20}$/;

/** Keeps only requests, as method, route and status. Touch and console breadcrumbs hold screen text. */
export function scrubBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb | null {
  const {type, category = '', level, timestamp, data = {}} = breadcrumb;
  if (!REQUEST_CATEGORIES.includes(category)) {
    return null;
  }
  return {
    type,
    category,
    level,
    timestamp,
    data: {
      method: data.method,
      url: getRoute(data.url),
      status_code: data.status_code,
    },
  };
}

/** Keeps the error's type, `code` and stack trace. Breadcrumbs were scrubbed when they were added. */
export function scrubEvent(
  event: ErrorEvent,
  hint: {originalException?: unknown},
): ErrorEvent {
  const errorCode = getErrorCode(hint.originalException);
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: event.platform,
    level: event.level,
    release: event.release,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    breadcrumbs: event.breadcrumbs,
    tags: {
      operation: event.tags?.operation,
      deviceModel: event.tags?.deviceModel,
    },
    exception: {
      values: event.exception?.values?.map(exception =>
        scrubException(exception, errorCode),
      ),
    },
  };
}

function scrubException(
  {type, stacktrace, mechanism}: Exception,
  errorCode: string | undefined,
): Exception {
  return {
    type,
    value: errorCode,
    stacktrace,
    mechanism: mechanism && {type: mechanism.type, handled: mechanism.handled},
  };
}

function getErrorCode(error: unknown): string | undefined {
  const code = error instanceof Error && 'code' in error ? error.code : null;
  return typeof code === 'string' && ERROR_CODE_PATTERN.test(code)
    ? code
    : undefined;
}

function getRoute(url: string): string | undefined {
  if (!URL.canParse(url)) {
    return undefined;
  }
  return new URL(url).pathname
    .split('/')
    .map(segment => (ROUTE_SEGMENT_PATTERN.test(segment) ? segment : ':id'))
    .join('/');
}
