/** Turns what the camera or the photo library delivers into the image that Lotwerk stores. */
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import { createRefusal, StorageError } from "./apiErrors";
import { runExternalActivity } from "./externalActivity";

const MAX_IMAGE_SIDE = 2048;
/** The size of the server's thumbnails. */
const THUMBNAIL_SIDE = 640;
const JPEG_QUALITY = 0.8;

interface PreparedImage {
  /** A temporary file. */
  uri: string;
  mime: string;
  width: number;
  height: number;
}

interface LibraryPhoto {
  /** The original, for `prepareImage`. */
  uri: string;
  /** The EXIF tag `DateTimeOriginal`, which screenshots and forwarded photos lack. */
  exifDateTime: unknown;
}

interface ImageOptions {
  /** The limit for the longer side, in pixels. */
  maxSide?: number;
  /** PNG keeps transparency, which a logo needs. */
  format?: "jpeg" | "png";
}

async function decodeImage(uri: string, maxSide: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // Decoding applies the EXIF orientation, so only then is it known which side is the longer.
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= maxSide) {
      return original;
    }
    const size = width >= height ? { width: maxSide } : { height: maxSide };
    const resized = await context.resize(size).renderAsync();
    original.release();
    return resized;
  } catch {
    throw createRefusal("file_corrupt");
  } finally {
    context.release();
  }
}

/** Returns an upright, reduced copy. It is encoded from pixels, so it carries no GPS position. */
export async function prepareImage(
  sourceUri: string,
  { maxSide = MAX_IMAGE_SIDE, format = "jpeg" }: ImageOptions = {},
): Promise<PreparedImage> {
  const image = await decodeImage(sourceUri, maxSide);
  try {
    const { uri, width, height } = await image.saveAsync({
      format: format === "png" ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return { uri, width, height, mime: `image/${format}` };
  } catch (cause) {
    throw new StorageError("saving the image failed", { cause });
  } finally {
    image.release();
  }
}

export async function createThumbnailBase64(sourceUri: string): Promise<string> {
  const image = await decodeImage(sourceUri, THUMBNAIL_SIDE);
  const { base64 } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true })
    .finally(() => image.release());
  return base64 ?? "";
}

/** The system's picker needs no permission. */
export async function pickLibraryPhotos(maxCount: number): Promise<LibraryPhoto[]> {
  const { assets } = await runExternalActivity(() =>
    launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      exif: true,
    }),
  );
  return (assets ?? []).map(({ uri, exif }) => ({
    uri,
    exifDateTime: exif?.DateTimeOriginal as unknown,
  }));
}

/** Resolves to null when the user cancels. */
export async function pickLibraryImage(options?: ImageOptions): Promise<PreparedImage | null> {
  const [photo] = await pickLibraryPhotos(1);
  return photo ? prepareImage(photo.uri, options) : null;
}

/** Takes one picture with the system's camera. Resolves to null when the user cancels. */
export async function captureImage(): Promise<PreparedImage | "denied" | null> {
  const permission = await runExternalActivity(requestCameraPermissionsAsync);
  if (!permission.granted) {
    return "denied";
  }
  const { assets } = await runExternalActivity(() => launchCameraAsync({ mediaTypes: "images" }));
  return assets?.[0] ? prepareImage(assets[0].uri) : null;
}
