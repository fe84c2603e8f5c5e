import { useQuery } from "@tanstack/react-query";
import { useSession } from "../useSession";

/** A signed address, since an image cannot send a header. A new one would fetch the picture again, so it is kept. */
export function usePictureAddress(path: string): string | undefined {
  const { api, serverUrl } = useSession();
  const { data } = useQuery({
    queryKey: ["picture", path],
    queryFn: ({ signal }) => api.call("POST /media-links", { body: { path }, signal }),
    staleTime: ({ state }) => (state.data ? "static" : 0),
  });
  return data && serverUrl + data.url;
}
