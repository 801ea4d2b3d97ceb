import type { FileStore } from "@/services/types";

/** Keeps files in the Cache API, and their object URLs in memory because `getUri` is synchronous. */
export async function openBrowserFileStore(): Promise<FileStore> {
  const cache = await caches.open("files");
  const objectUrls = new Map<string, string>();
  const getCacheKey = (path: string): string => `/?${new URLSearchParams({ path })}`;

  async function getBlob(path: string): Promise<Blob> {
    const response = await cache.match(getCacheKey(path));
    if (!response) throw new Error(`No file at path ${path}`);
    return response.blob();
  }

  async function download(
    url: string,
    headers: Record<string, string>,
    path: string,
  ): Promise<void> {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    const blob = await response.blob();
    await cache.put(getCacheKey(path), new Response(blob));
    objectUrls.set(path, URL.createObjectURL(blob));
  }

  for (const request of await cache.keys()) {
    const path = new URL(request.url).searchParams.get("path");
    if (path) objectUrls.set(path, URL.createObjectURL(await getBlob(path)));
  }

  return {
    importFile: (sourceUri, path) => download(sourceUri, {}, path),
    download,
    getUri: (path) => objectUrls.get(path) ?? "",
    getBlob,
    remove(path) {
      objectUrls.delete(path);
      void cache.delete(getCacheKey(path));
    },
  };
}
