/** React Native's WebSocket takes headers as a third argument, which the DOM's types do not know. */
type PhoneWebSocket = new (url: string, protocols: undefined, options: { headers: object }) => WebSocket;

export function openForumSocket(url: string, token: string): WebSocket {
  const Socket: PhoneWebSocket = WebSocket;
  return new Socket(url, undefined, { headers: { Authorization: `Bearer ${token}` } });
}
