import {z} from 'zod';

export const screenLinkSchema = z.object({
  type: z.enum(['link', 'runs', 'properties', 'connections']),
  id: z.string(),
});

/** A link to a screen that needs a session. For `link`, `id` is a TV's link code. */
export type ScreenLink = z.infer<typeof screenLinkSchema>;

export type AppLink = ScreenLink | {type: 'signIn'; token: string};

const APP_LINK_PREFIX = 'afterstay://';
const SIGN_IN_PATH = /^sign-in\/?\?(?:.*&)?token=([\w-]+)/;
const SCREEN_PATH = /^(\w+)\/([\w-]+)\/?(?:[?#].*)?$/;

export function buildAppUrl(link: ScreenLink): string {
  return `${APP_LINK_PREFIX}${link.type}/${link.id}`;
}

/** Returns null for a `url` that is not one of the app's links. */
export function parseAppUrl(url: string): AppLink | null {
  if (!url.toLowerCase().startsWith(APP_LINK_PREFIX)) {
    return null;
  }
  const path = url.slice(APP_LINK_PREFIX.length);

  const token = SIGN_IN_PATH.exec(path)?.[1];
  if (token) {
    return {type: 'signIn', token};
  }
  const [, type, id] = SCREEN_PATH.exec(path) ?? [];
  return screenLinkSchema.safeParse({type, id}).data ?? null;
}
