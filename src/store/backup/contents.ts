import type {UserData} from '../userData';

/** How many records of each kind there are, in the order that the screens list them. */
export function countRecords(data: UserData) {
  return {
    items: Object.values(data.items).reduce(
      (count, month) => count + month.length,
      0,
    ),
    categories: data.categories.length,
    goals: data.goals.length,
    sandboxes: data.sandboxes.length,
    scenarioRuns: data.scenarioRuns.length,
  };
}

export type Contents = ReturnType<typeof countRecords> & {photos: number};
