import { useLayoutEffect, useRef, type ReactElement } from "react";
import { z } from "zod";
import { memberFinder } from "@/domain/courseMembers";
import { answerRequest } from "./answerRequest";
import { createHostFrame } from "./hostFrame.web";
import { CourseError, type CourseFrameProps } from "./types";

const fileRequestSchema = z.object({ type: z.literal("file"), address: z.string(), range: z.string().nullable() });

export function CourseFrame({ address, title, members, listener }: CourseFrameProps): ReactElement {
  const place = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const find = memberFinder(members.list);
    const { frame, connected } = createHostFrame(address, title);
    Object.assign(frame.style, { flex: 1, minWidth: 0, border: "none" });
    place.current?.append(frame);

    function hear({ data, ports: [worker] }: MessageEvent<unknown>): void {
      const request = fileRequestSchema.safeParse(data).data;
      if (!request || !worker) return listener.onMessage(data);
      void answerRequest(members.source, find(request.address), request)
        .catch((error: unknown) => {
          listener.onProblem(error);
          return { status: 503 };
        })
        .then((answer) => worker.postMessage(answer));
    }

    void connected.then((port) => {
      if (!port) return listener.onProblem(new CourseError("notLoaded"));
      port.onmessage = hear;
      listener.onConnected((message) => port.postMessage(message));
    });
    return () => {
      frame.remove();
      void connected.then((port) => port?.close());
    };
  }, [address, title, members, listener]);

  return <div ref={place} style={{ flex: 1, display: "flex", minHeight: 0 }} />;
}
