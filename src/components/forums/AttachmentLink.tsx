import type { ReactElement } from "react";
import { FileRow } from "@/components/files/FileRow";
import type { MediaFile } from "@/domain/schemas/media";
import { useOpenServerFile } from "@/hooks/useOpenServerFile";
import { ActionError } from "./ActionError";
import { Picture } from "./Picture";

export type AttachmentLinkProps = { file: Pick<MediaFile, "path" | "name" | "mime" | "sizeBytes"> };

export function AttachmentLink({ file }: AttachmentLinkProps): ReactElement {
  const opening = useOpenServerFile(file);
  return (
    <>
      {file.mime.startsWith("image/") && <Picture path={file.path} name={file.name} />}
      <FileRow file={file} opening={opening} />
      <ActionError error={opening.error} />
    </>
  );
}
