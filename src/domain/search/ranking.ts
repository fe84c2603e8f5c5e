/** A number for each program of the catalog, by its place there. */
export type Marks = Uint8Array;

/** Marks with 1 the programs that have the tag. */
export function indexTags(tagsOfEach: string[][]): (tag: string) => Marks {
  const none = new Uint8Array(tagsOfEach.length);
  const marks = new Map<string, Marks>();
  tagsOfEach.forEach((tags, place) => {
    for (const tag of tags) marks.set(tag, marks.get(tag) ?? none.slice()).get(tag)![place] = 1;
  });
  return (tag) => marks.get(tag) ?? none;
}

export function addPoints(scores: Uint32Array, marks: Marks, points: number): void {
  for (let place = 0; place < scores.length; place += 1) scores[place]! += marks[place]! * points;
}

/** The places of the highest scores among those accepted. A tie goes to the earlier place, which is the newer program. */
export function bestPlaces(scores: Uint32Array, count: number, accepts: (place: number) => boolean): number[] {
  const best: number[] = [];
  let toBeat = -1;
  for (let place = 0; place < scores.length; place += 1) {
    const score = scores[place]!;
    if (score <= toBeat || !accepts(place)) continue;
    best.splice(best.findLastIndex((other) => scores[other]! >= score) + 1, 0, place);
    if (best.length > count) best.pop();
    if (best.length === count) toBeat = scores[best[count - 1]!]!;
  }
  return best;
}
