/** Names and types of files. */
import { MAX_NAME_LENGTH } from "../constants/limits";

export const JPEG_MIME = "image/jpeg";
export const PNG_MIME = "image/png";
export const PDF_MIME = "application/pdf";
export const OPAQUE_MIME = "application/octet-stream";

/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_FILE_NAME_LENGTH = 60;
/** An extension has a letter, so the year in "Report 12.01.2027" is none. */
const EXTENSION_PATTERN = /\.\d?[a-z][a-z\d]{0,6}$/i;

/** The first extension of each type is the one that is added to a name without any of them. */
const EXTENSIONS_BY_MIME: Record<string, readonly [string, ...string[]]> = {
  "application/pdf": [".pdf"],
  "application/xml": [".xml"],
  "application/zip": [".zip"],
  "image/gif": [".gif"],
  "image/jpeg": [".jpg", ".jpeg"],
  "image/png": [".png"],
  "image/webp": [".webp"],
  "text/csv": [".csv"],
};

/** The image types that the server makes thumbnails of, with their signatures in base64. */
const IMAGE_SIGNATURES = [
  { mime: JPEG_MIME, prefix: "/9j/" },
  { mime: PNG_MIME, prefix: "iVBORw0KGg" },
  { mime: "image/gif", prefix: "R0lGOD" },
  { mime: "image/webp", prefix: "UklGR" },
];

export type FileKind = "pdf" | "image" | "other";

export function getFileKind(mime: string): FileKind {
  if (mime === PDF_MIME) {
    return "pdf";
  }
  return IMAGE_SIGNATURES.some((signature) => signature.mime === mime) ? "image" : "other";
}

export function buildImageDataUri(base64: string): string {
  const signature = IMAGE_SIGNATURES.find(({ prefix }) => base64.startsWith(prefix));
  return `data:${signature?.mime ?? OPAQUE_MIME};base64,${base64}`;
}

/** Returns the extension with its dot, or an empty string. */
function getExtension(name: string): string {
  return EXTENSION_PATTERN.exec(name)?.[0] ?? "";
}

export function getStem(name: string): string {
  return name.replace(EXTENSION_PATTERN, "");
}

/** Cuts `name` to `maxLength` code points and keeps its extension. */
export function shortenFileName(name: string, maxLength = MAX_NAME_LENGTH): string {
  const extension = getExtension(name);
  const stem = [...getStem(name)];
  return stem.slice(0, maxLength - extension.length).join("") + extension;
}

/** Renames a file and keeps its extension, whether or not `stem` repeats it. */
export function replaceStem(name: string, stem: string): string {
  const extension = getExtension(name);
  const hasExtension = stem.toLowerCase().endsWith(extension.toLowerCase());
  return shortenFileName(hasExtension ? stem : stem + extension);
}

/** Turns a display name into a valid file name whose extension tells other apps its type. */
export function buildSharedFileName(name: string, mime: string): string {
  const safeName = name.replace(/[\\/:*?"<>|%#[\]^\n\r\t]/g, "_").replace(/^[. ]+/, "") || "file";
  const extensions = EXTENSIONS_BY_MIME[mime];
  const lacksExtension = extensions && !extensions.includes(getExtension(safeName).toLowerCase());
  return shortenFileName(
    lacksExtension ? safeName + extensions[0] : safeName,
    MAX_FILE_NAME_LENGTH,
  );
}
