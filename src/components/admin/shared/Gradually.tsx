import { startTransition, useEffect, useState, type ReactNode } from "react";

const AT_A_TIME = { rows: 50, groups: 4 };

export type GraduallyProps = { of: keyof typeof AT_A_TIME; children: ReactNode[] };

/** A program may have 1,000 lessons. This draws the first at once, and the rest a few at a time while the screen works. */
export function Gradually({ of, children }: GraduallyProps): ReactNode {
  const step = AT_A_TIME[of];
  const [drawn, setDrawn] = useState(step);
  const hasMore = drawn < children.length;
  useEffect(() => {
    if (hasMore) startTransition(() => setDrawn(drawn + step));
  }, [hasMore, drawn, step]);
  return children.slice(0, drawn);
}
