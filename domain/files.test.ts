import { buildSharedFileName, getFileKind, replaceStem, shortenFileName } from "./files";

it.each([
  ["application/pdf", "pdf"],
  ["image/png", "image"],
  ["image/svg+xml", "other"],
  ["text/html", "other"],
])("classifies %s as %s", (mime, expectedKind) => {
  expect(getFileKind(mime)).toBe(expectedKind);
});

it.each([
  ["Plan.pdf", "Grundriss", "Grundriss.pdf"],
  ["Plan.pdf", "Grundriss.PDF", "Grundriss.PDF"],
  ["Plan.dwg", "Stand 12.01.2027", "Stand 12.01.2027.dwg"],
  ["Stand 12.01.2027", "Plan", "Plan"],
])("renames %s with the input %s to %s", (name, stem, expectedName) => {
  expect(replaceStem(name, stem)).toBe(expectedName);
});

it("shortens a name without cutting its extension or an emoji", () => {
  expect(shortenFileName("a👍👍👍.pdf", 6)).toBe("a👍.pdf");
});

it.each([
  ["Maße Bad/Küche.pdf", "application/pdf", "Maße Bad_Küche.pdf"],
  ["Angebot Nr. 12", "application/pdf", "Angebot Nr. 12.pdf"],
  ["Foto.JPEG", "image/jpeg", "Foto.JPEG"],
  ["../Plan.dwg", "application/acad", "_Plan.dwg"],
  ["..", "application/octet-stream", "file"],
])("shares %s of type %s as %s", (name, mime, expectedName) => {
  expect(buildSharedFileName(name, mime)).toBe(expectedName);
});

it("keeps a shared name within the 255 bytes that file systems allow", () => {
  const name = buildSharedFileName("👍".repeat(200), "application/pdf");

  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});
