import type { TFunction } from "i18next";
import { countedBy } from "@/domain/languages/texts";
import { isNoticeCode } from "@/domain/notices";
import type { InboxItem } from "@/domain/schemas/notifications";
import { formatDateTime } from "./format";

/** `status` is a reminder's date, how many replies a row stands for, or that the item leads nowhere any more. */
export type NoticeWords = { title: string; body?: string; status?: string };

/** An item is worded by its code. Without one that this release knows, it keeps the server's English. */
export function noticeWords(item: InboxItem, t: TFunction): NoticeWords {
  const { code, params, category, date, targetGone, unreadReplies: count = 0 } = item;
  const word = (part: "title" | "body"): string =>
    isNoticeCode(code)
      ? t(`notifications.notices.${code}.${part}` as "notifications.title", countedBy(params))
      : item[part];

  const title = word("title");
  if (targetGone && category === "replies") return { title, status: t("notifications.threadGone") };
  if (targetGone) return { title, body: word("body"), status: t("notifications.programGone") };
  if (count > 1) return { title, body: word("body"), status: t("notifications.newReplies", { count }) };
  const status =
    date && t(category === "deadlines" ? "notifications.due" : "notifications.starts", { date: formatDateTime(date) });
  return { title, body: word("body"), status };
}
