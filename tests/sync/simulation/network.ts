import type { SeededRandom } from "../../support/seededRandom";
import { dropped, serverFailure, silence, strangerReply, type Carrier, type WireRequest } from "../support/wire";

export type LinkState = { offline: boolean };

/** Holds every request and reply until the seed says what becomes of it. */
export type Network = {
  carrier(link: LinkState): Carrier;
  /** Moves one message, chosen at random. False when there is none. */
  move(): Promise<boolean>;
  /** From now on nothing is lost. What was held back or copied still arrives. */
  heal(): void;
};

export function createNetwork(random: SeededRandom, serve: Carrier): Network {
  const messages: (() => Promise<unknown> | void)[] = [];
  let faulty = true;

  function fateOf(request: WireRequest, answer: (reply: Promise<Response>) => void): () => Promise<unknown> | void {
    return async () => {
      if (faulty && random.chance(0.15)) {
        return answer(random.pick([dropped, silence, serverFailure, () => strangerReply(random.pick([200, 401]))])());
      }
      // A copy that the network delivers later, perhaps after newer requests.
      if (faulty && request.method === "PUT" && random.chance(0.2)) messages.push(() => serve(request));
      const reply = await serve(request);
      messages.push(async () => {
        if (!faulty || random.chance(0.85)) return answer(Promise.resolve(reply));
        const cutOff = reply.status === 200 && (await reply.text()).slice(0, 40);
        answer(cutOff && random.chance(0.5) ? Promise.resolve(new Response(cutOff, reply)) : dropped());
      });
    };
  }

  return {
    carrier: (link) => (request) =>
      link.offline ? dropped() : new Promise((answer) => void messages.push(fateOf(request, answer))),
    async move() {
      const [message] = messages.splice(random.below(messages.length), 1);
      await message?.();
      return message !== undefined;
    },
    heal: () => void (faulty = false),
  };
}
