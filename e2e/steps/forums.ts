import { expect } from "../support";
import { button } from "./controls";

export const replyBox = (page) => page.getByRole("textbox", { name: "Reply" });
export const post = (page, text) => page.getByTestId("post").filter({ hasText: text });

export async function reply(page, text) {
  await replyBox(page).fill(text);
  await button(page, "Send").click();
}

export function startThread(author, forumId = "general") {
  return author.post(`/forums/${forumId}/threads`, { title: "Framework agreements", body: "How long may one run?" });
}

/** Resolves once the thread's socket is live, so that what follows can only arrive through it. */
export async function openThread(device, user, thread) {
  await device.signIn(user.email);
  const heard = [];
  device.page.on("websocket", (socket) => socket.on("framereceived", () => heard.push("frame")));
  device.page.on("response", (response) => response.url().includes("/posts") && heard.push("posts"));
  await device.open(`/thread/${thread.id}`);
  await expect.poll(() => heard.join(" ")).toContain("frame posts");
  await expect(post(device.page, "How long may one run?")).toBeVisible();
  return device.page;
}
