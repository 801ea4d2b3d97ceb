import { type Credentials, getRequestHeaders } from "@/api/client";
import type { AccountFiles } from "@/storage/AccountFiles";

import type { SyncServices } from "./services";

/** Downloaded photos and avatars, kept for offline use. Each `url` is `/media/<key>`. */
export class MediaCache {
  private readonly downloadByUrl = new Map<string, Promise<string>>();

  constructor(
    private readonly services: Pick<SyncServices, "config" | "files" | "getTime">,
    private readonly files: AccountFiles,
    private readonly credentials: Credentials,
  ) {}

  getUri(url: string): string | null {
    return this.files.getUri(this.getPath(url));
  }

  /** Resolves to the file's URI. Concurrent calls share one request. */
  download(url: string): Promise<string> {
    const download =
      this.downloadByUrl.get(url) ??
      this.downloadFile(url).finally(() => this.downloadByUrl.delete(url));
    this.downloadByUrl.set(url, download);
    return download;
  }

  private async downloadFile(url: string): Promise<string> {
    const { files, config } = this.services;
    const path = this.getPath(url);
    const headers = getRequestHeaders(await this.credentials.getToken());
    await files.download(config.apiUrl + url, headers, path);
    this.files.addDownload(path, this.services.getTime());
    return files.getUri(path);
  }

  private getPath(url: string): string {
    return this.files.getDownloadPath(url.slice(url.lastIndexOf("/") + 1));
  }
}
