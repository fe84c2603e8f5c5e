import type { KeyboardEvent } from "react";

const MEMBERS = ":is([role=radio], [role=tab], [role=toolbar] button):not([aria-disabled=true])";

function destination(key: string, from: number): number | undefined {
  return { ArrowRight: from + 1, ArrowDown: from + 1, ArrowLeft: from - 1, ArrowUp: from - 1, Home: 0, End: -1 }[key];
}

/** Arrows, Home and End move among the members, and with `choose` press the one that they reach. */
export function arrowKeys({ choose }: { choose: boolean }): object {
  function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const members = [...event.currentTarget.querySelectorAll<HTMLElement>(MEMBERS)];
    const to = destination(event.key, members.indexOf(event.target as HTMLElement));
    if (to === undefined || event.altKey || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    const member = members.at(to % members.length);
    member?.focus();
    if (choose) member?.click();
  }
  return { onKeyDown };
}

/** Tab stops once in a group, at its chosen member. */
export function tabStop(isStop: boolean): object {
  return isStop ? {} : { tabIndex: -1 };
}
