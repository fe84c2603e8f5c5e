import { IncomingMessage } from "node:http";
import { FORUM_SOCKET_PATH } from "@/domain/forums";

const offers = new WeakSet<IncomingMessage>();

/**
 * Once a server listens for upgrades, Node.js hands it every request that offers one, such as the HTTP/2 offers of curl
 * and Java. A request of this class is an upgrade only at the forum socket, and elsewhere is answered as usual.
 */
export class SocketOnlyUpgrade extends IncomingMessage {
  get upgrade(): boolean {
    return offers.has(this) && this.url?.split("?")[0] === FORUM_SOCKET_PATH;
  }

  set upgrade(offered: boolean) {
    if (offered) offers.add(this);
    else offers.delete(this);
  }
}
