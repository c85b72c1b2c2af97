/** A signed-in member who calls the public API, for the demo seed and the end-to-end tests. */
import type { Member, Schemas } from "../../types/records";

async function readJson<Body>(response: Response): Promise<Body> {
  if (!response.ok) {
    throw new Error(`${response.url} answered ${response.status}: ${await response.text()}`);
  }
  return (response.status === 204 ? {} : await response.json()) as Body;
}

export function postJson(url: string, body: object): Promise<Response> {
  const headers = { "Content-Type": "application/json" };
  return fetch(url, { method: "POST", headers, body: JSON.stringify(body) });
}

export class ApiUser {
  private constructor(
    readonly apiUrl: string,
    readonly session: Schemas["SessionResponse"],
  ) {}

  static async signUp(apiUrl: string, request: Schemas["SignUpRequest"]): Promise<ApiUser> {
    return new ApiUser(apiUrl, await readJson(await postJson(`${apiUrl}/auth/signup`, request)));
  }

  get memberId(): string {
    return this.session.member.id;
  }

  async inviteColleague(
    role: Member["role"],
    account: Omit<Schemas["JoinRequest"], "inviteCode">,
  ): Promise<ApiUser> {
    const { code } = await this.post<Schemas["CreatedInvite"]>("/invites", { role });
    const response = await postJson(`${this.apiUrl}/auth/join`, { ...account, inviteCode: code });
    return new ApiUser(this.apiUrl, await readJson(response));
  }

  async get<Body>(path: string): Promise<Body> {
    return readJson(await this.sendRequest("GET", path));
  }

  async post<Body>(path: string, body: object = {}): Promise<Body> {
    return readJson(await this.sendRequest("POST", path, body));
  }

  async patch<Body>(path: string, body: object): Promise<Body> {
    return readJson(await this.sendRequest("PATCH", path, body));
  }

  async delete<Body>(path: string): Promise<Body> {
    return readJson(await this.sendRequest("DELETE", path));
  }

  async listRecords<Item>(path: string): Promise<Item[]> {
    return (await this.get<{ items: Item[] }>(`${path}?limit=10000`)).items;
  }

  /** Returns the file's ref. */
  async uploadFile(file: File): Promise<string> {
    const form = new FormData();
    form.append("name", file.name);
    form.append("file", file);
    return (await this.post<Schemas["UploadedFile"]>("/files", form)).fileRef;
  }

  sendRequest(method: string, path: string, body?: object): Promise<Response> {
    const headers = new Headers({ Authorization: `Bearer ${this.session.accessToken}` });
    if (body instanceof FormData) {
      return fetch(this.apiUrl + path, { method, headers, body });
    }
    headers.set("Content-Type", "application/json");
    return fetch(this.apiUrl + path, { method, headers, body: JSON.stringify(body) });
  }
}
