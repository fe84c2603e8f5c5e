/** Hands out a fixed number of lanes, first come first served. */
export type Lanes = {
  /** Resolves with the function that gives them back. */
  take(count: number): Promise<() => void>;
};

export function createLanes(all: number): Lanes {
  const waiting: { count: number; grant(): void }[] = [];
  let free = all;

  function change(by: number): void {
    free += by;
    for (let [next] = waiting; next && next.count <= free; [next] = waiting) {
      free -= next.count;
      waiting.shift();
      next.grant();
    }
  }

  return {
    take: (count) =>
      new Promise((resolve) => {
        waiting.push({ count, grant: () => resolve(() => change(count)) });
        change(0);
      }),
  };
}
