export interface ResourceUsage {
  residentBytes: number;
  heapBytes: number;
  cpuMs: number;
}

type CommandHandlers = Record<string, (argument: string) => unknown>;

function getResourceUsage(): ResourceUsage {
  const {rss, heapUsed} = process.memoryUsage();
  const {user, system} = process.cpuUsage();
  return {
    residentBytes: rss,
    heapBytes: heapUsed,
    cpuMs: (user + system) / 1000,
  };
}

/** Reports `url` to the parent's `ServerProcess`, and answers its commands until the parent ends. */
export function connectToParent(
  url: string,
  handlers: CommandHandlers = {},
): void {
  const allHandlers: CommandHandlers = {
    getResourceUsage,
    collectGarbage: () => globalThis.gc?.(),
    ...handlers,
  };
  process.on('message', ([command, argument]: [string, string]) =>
    process.send?.({result: allHandlers[command](argument)}),
  );
  process.on('disconnect', () => process.exit());
  process.send?.({result: url});
}
