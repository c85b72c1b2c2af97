/** Streams files between the phone's storage and the API. */
import type { ApiClient } from "./apiClient";
import { ConnectionError, parseApiResponse, StorageError } from "./apiErrors";
import type { FileStorage, FileUpload } from "../types/device";
import type { Schemas } from "../types/records";

interface TransferServices {
  api: ApiClient;
  device: { fileStorage: FileStorage };
}

type Upload = Omit<FileUpload, "url" | "headers" | "signal">;

/** Posts a local file to `apiPath` and returns the JSON response. */
export function uploadLocalFile<Body>(
  { api, device }: TransferServices,
  apiPath: string,
  upload: Upload,
): Promise<Body> {
  return api.runAuthorized(async (authorization) => {
    const response = await device.fileStorage
      .uploadFile({ ...upload, ...authorization, url: api.baseUrl + apiPath })
      .catch((cause: unknown) => {
        throw new ConnectionError("upload got no response", { cause });
      });
    return parseApiResponse<Body>(response.status, response.body);
  });
}

/** Resolves to false unless the server confirms that it has the file. Never rejects. */
export function checkServerFile(api: ApiClient, fileRef: string): Promise<boolean> {
  return api
    .sendRequest<Partial<Schemas["UploadedFile"]>>({
      method: "GET",
      path: `/files/${fileRef}/status`,
    })
    .then((body) => body.fileRef === fileRef)
    .catch(() => false);
}

/** Saves the response of `apiPath` as the local file `path`. */
export async function downloadToLocalFile(
  { api, device }: TransferServices,
  apiPath: string,
  path: string,
): Promise<void> {
  const downloadFile = (): Promise<void> =>
    api.runAuthorized((authorization) =>
      device.fileStorage.downloadFile({ ...authorization, path, url: api.baseUrl + apiPath }),
    );
  try {
    await downloadFile();
  } catch (error) {
    if (error instanceof StorageError) {
      throw error;
    }
    // A native download reports no status code, so an expired token looks like any failure.
    await api.refreshAccessToken();
    await downloadFile().catch((cause: unknown) => {
      throw new ConnectionError("download failed", { cause });
    });
  }
}
