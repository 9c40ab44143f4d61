export const TODAY_LINK = 'pehchaan://today';

const TASK_LINK_PREFIX = 'pehchaan://tasks/';

export function createTaskLink(taskId: string): string {
  return TASK_LINK_PREFIX + taskId;
}

/** Returns null for any link that `createTaskLink` did not make. */
export function parseTaskLink(link: string): string | null {
  return link.startsWith(TASK_LINK_PREFIX)
    ? link.slice(TASK_LINK_PREFIX.length)
    : null;
}
