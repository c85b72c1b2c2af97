/** Links to the phone's maps app, and coordinates as people paste them from one. */

export interface Coordinates {
  lat: number;
  lng: number;
}

export type MapsTarget =
  | { kind: "position"; coordinates: Coordinates }
  /** `vicinity` is the centre of a postcode or town, so the maps app must find the house itself. */
  | { kind: "search"; addressText: string; vicinity?: Coordinates };

/** Six decimal places are about 10 cm. */
const DECIMAL_PLACES = 6;

/** In a Google Maps link, this is the marker; the pair after "@" is only the centre of the view. */
const MARKER_PATTERN = /!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/;
const LINK_PATTERN = /[@=:/](-?\d+\.\d+)(?:,|%2C|\/)(?:\+|%20)?(-?\d+\.\d+)/i;
const DECIMAL_PAIR_PATTERN = /^\(?(-?\d+[.,]\d+)°?[\s,;/]+(-?\d+[.,]\d+)°?\)?$/;
/** Degrees, optional minutes and seconds, and a hemisphere; "O" is the German east. */
const ANGLE_PATTERN =
  /(\d+(?:[.,]\d+)?)\s*°?\s*(?:(\d+(?:[.,]\d+)?)['′’]\s*)?(?:(\d+(?:[.,]\d+)?)["″”]\s*)?([NSEOW])\b/gi;

function parseDegrees(text = "0"): number {
  return Number(text.replace(",", "."));
}

function parseDecimalPair(text: string): Coordinates | null {
  const match =
    MARKER_PATTERN.exec(text) ?? DECIMAL_PAIR_PATTERN.exec(text) ?? LINK_PATTERN.exec(text);
  return match && { lat: parseDegrees(match[1]), lng: parseDegrees(match[2]) };
}

function parseAnglePair(text: string): Coordinates | null {
  const angles: Partial<Coordinates> = {};
  for (const [, degrees, minutes, seconds, hemisphere = ""] of text.matchAll(ANGLE_PATTERN)) {
    const angle = parseDegrees(degrees) + parseDegrees(minutes) / 60 + parseDegrees(seconds) / 3600;
    angles[/[NS]/i.test(hemisphere) ? "lat" : "lng"] = /[SW]/i.test(hemisphere) ? -angle : angle;
  }
  const { lat, lng } = angles;
  return lat === undefined || lng === undefined ? null : { lat, lng };
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(DECIMAL_PLACES));
}

/** Reads decimal degrees, degrees with minutes and seconds, or a maps link that contains them. */
export function parseCoordinates(text: string): Coordinates | null {
  const coordinates = parseDecimalPair(text.trim()) ?? parseAnglePair(text);
  if (!coordinates || Math.abs(coordinates.lat) > 90 || Math.abs(coordinates.lng) > 180) {
    return null;
  }
  return { lat: roundDegrees(coordinates.lat), lng: roundDegrees(coordinates.lng) };
}

export function formatCoordinates({ lat, lng }: Coordinates, separator = ", "): string {
  return [lat, lng].map((degrees) => degrees.toFixed(DECIMAL_PLACES)).join(separator);
}

/** Android offers every installed maps app for a `geo:` URI; iOS opens Apple Maps for its links. */
export function buildMapsUrl(target: MapsTarget, platform: string): string {
  const isAndroid = platform === "android";
  if (target.kind === "position") {
    const position = formatCoordinates(target.coordinates, ",");
    return isAndroid
      ? `geo:${position}?q=${position}`
      : `https://maps.apple.com/?daddr=${position}`;
  }
  const query = encodeURIComponent(target.addressText);
  const vicinity = target.vicinity && formatCoordinates(target.vicinity, ",");
  if (isAndroid) {
    return `geo:${vicinity ?? "0,0"}?q=${query}`;
  }
  return `https://maps.apple.com/?q=${query}${vicinity ? `&sll=${vicinity}` : ""}`;
}
