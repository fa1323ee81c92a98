/** The deep link that the server's page at `webUrl` opens. */
export function toAppUrl(webUrl: string): string {
  const {pathname, search} = new URL(webUrl);
  return `afterstay:/${pathname}${search}`;
}
