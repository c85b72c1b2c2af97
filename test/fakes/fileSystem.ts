/** Replaces expo-file-system with the part of its API that the app uses, on the real disk. */
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export const UploadType = { MULTIPART: 1 };
export const Paths = { document: "", cache: "", availableDiskSpace: 0 };

class Entry {
  constructor(...parts) {
    this.uri = path.join(...parts.map((part) => part.uri ?? part));
  }

  get name() {
    return path.basename(this.uri);
  }

  get stats() {
    return fs.statSync(this.uri, { throwIfNoEntry: false });
  }

  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  get exists() {
    return this.stats?.isDirectory() ?? false;
  }

  create() {
    fs.mkdirSync(this.uri, { recursive: true });
  }

  list() {
    return fs
      .readdirSync(this.uri, { withFileTypes: true })
      .map((entry) =>
        entry.isFile() ? new File(this, entry.name) : new Directory(this, entry.name),
      );
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn();

  get exists() {
    return this.stats?.isFile() ?? false;
  }

  get size() {
    return this.stats.size;
  }

  get contentUri() {
    return `content://lotwerk/${this.name}`;
  }

  get parentDirectory() {
    return new Directory(path.dirname(this.uri));
  }

  write(text) {
    fs.writeFileSync(this.uri, text);
  }

  async copy(destination) {
    fs.copyFileSync(this.uri, destination.uri);
  }

  async move(destination) {
    fs.renameSync(this.uri, destination.uri);
  }

  /** The response echoes the content. */
  async upload() {
    return { status: 201, body: fs.readFileSync(this.uri, "utf8") };
  }
}

/** Gives each test of the calling file an empty app container. */
export function installAppContainer() {
  let container;
  beforeEach(() => {
    container = fs.mkdtempSync(path.join(tmpdir(), "lotwerk-"));
    Paths.document = fs.mkdtempSync(path.join(container, "documents-"));
    Paths.cache = fs.mkdtempSync(path.join(container, "cache-"));
    Paths.availableDiskSpace = 10 ** 9;
  });
  afterEach(() => fs.rmSync(container, { recursive: true }));
}
