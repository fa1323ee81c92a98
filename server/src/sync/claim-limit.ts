const MIN_CLAIM_COUNT = 20;
const MAX_CLAIM_COUNT = 100;
const CLAIM_COUNT_STEP = 20;
/** Above this share of busy time, Node accepts new connections too slowly for a burst of TVs. */
const MAX_EVENT_LOOP_UTILIZATION = 0.75;

export const INITIAL_CLAIM_LIMIT = MIN_CLAIM_COUNT;

/** How many syncs the next tick may claim. Polls can wait, so they yield to requests on a busy instance. */
export function getNextClaimLimit(
  claimLimit: number,
  eventLoopUtilization: number,
): number {
  return eventLoopUtilization > MAX_EVENT_LOOP_UTILIZATION
    ? Math.max(Math.floor(claimLimit / 2), MIN_CLAIM_COUNT)
    : Math.min(claimLimit + CLAIM_COUNT_STEP, MAX_CLAIM_COUNT);
}
