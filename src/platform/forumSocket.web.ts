import { FORUM_PROTOCOL, TOKEN_PROTOCOL_PREFIX } from "@/domain/forums";

export function openForumSocket(url: string, token: string): WebSocket {
  return new WebSocket(url, [FORUM_PROTOCOL, TOKEN_PROTOCOL_PREFIX + token]);
}
