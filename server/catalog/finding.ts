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

/**
 * Marks with 1 the programs with a word that holds the text. A space in the text stands for an end of the word.
 * It reads each different word once, and those grow far more slowly than the catalog.
 */
export function indexWords(wordsOfEach: string[][]): (text: string) => Marks {
  const places = new Map<string, number[]>();
  wordsOfEach.forEach((words, place) => {
    for (const word of words) if (!places.get(word)?.push(place)) places.set(word, [place]);
  });
  const all = ` ${[...places.keys()].join(" ")} `;

  return (text) => {
    const marks = new Uint8Array(wordsOfEach.length);
    for (let at = all.indexOf(text); at >= 0;) {
      const end = all.indexOf(" ", at + 1);
      for (const place of places.get(all.slice(all.lastIndexOf(" ", at) + 1, end))!) marks[place] = 1;
      at = all.indexOf(text, end);
    }
    return marks;
  };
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
