import { listEvictedFiles, listPrefetchFiles } from "./fileCache";

const MEGABYTE = 1024 * 1024;
const CACHED_FILES = [
  { path: "newest", sizeBytes: 200 * MEGABYTE, modifiedAtMs: 3 },
  { path: "oldest", sizeBytes: 200 * MEGABYTE, modifiedAtMs: 1 },
  { path: "middle", sizeBytes: 200 * MEGABYTE, modifiedAtMs: 2 },
];

it("evicts nothing within the limit of 500 MB", () => {
  expect(listEvictedFiles(CACHED_FILES.slice(1), new Set())).toEqual([]);
});

it("evicts the oldest files until the cache is within its limit", () => {
  expect(listEvictedFiles(CACHED_FILES, new Set())).toMatchObject([{ path: "oldest" }]);
});

it("evicts a newer file instead of a protected one", () => {
  expect(listEvictedFiles(CACHED_FILES, new Set(["oldest"]))).toMatchObject([{ path: "middle" }]);
});

it("skips a file that would take the prefetched ones above 300 MB", () => {
  const files = [250, 100, 50].map((sizeMb) => ({
    sizeBytes: sizeMb * MEGABYTE,
    isPrefetchable: true,
  }));

  expect(listPrefetchFiles(files)).toEqual([files[0], files[2]]);
});
