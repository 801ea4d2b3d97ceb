import { useEffect, useState } from "react";

import { useSession } from "./AccountProvider";
import { useSyncStatus } from "./hooks";
import type { DevicePhoto } from "./viewTypes";

type MediaSource = Pick<DevicePhoto, "localUri" | "storageKey"> | string | null | undefined;

function getRemoteUrl(source: MediaSource): string | null {
  if (typeof source === "string") return source;
  return source?.storageKey && !source.localUri ? `/media/${source.storageKey}` : null;
}

/**
 * A file URI for a photo or an `avatarUrl`, or null while the file is not on the device. A failed
 * download is tried again when the connection returns.
 */
export function useMediaUri(source: MediaSource): string | null {
  const session = useSession();
  const isOffline = useSyncStatus().phase === "offline";
  const [download, setDownload] = useState<{ url: string; uri: string } | null>(null);
  const url = getRemoteUrl(source);
  const cachedUri = url === null ? null : session.media.getUri(url);

  useEffect(() => {
    if (url === null || cachedUri !== null || isOffline) return;
    let isCurrent = true;
    session.media.download(url).then(
      (uri) => {
        if (isCurrent) setDownload({ url, uri });
      },
      () => undefined,
    );
    return () => {
      isCurrent = false;
    };
  }, [session, url, cachedUri, isOffline]);

  if (typeof source === "object" && source?.localUri) return source.localUri;
  return cachedUri ?? (download?.url === url ? download.uri : null);
}
