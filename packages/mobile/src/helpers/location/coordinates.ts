// Latitudes and longitudes as they are typed.

/** Accepts a decimal comma and a typographic minus. Returns null for text outside `limits`. */
export function parseDegrees(
  text: string,
  limits: { minimum: number; maximum: number },
): number | null {
  const normalizedText = text.trim().replace(',', '.').replace(/^[−–]/, '-');
  const degrees = Number(normalizedText);
  const isValid =
    /^[+-]?\d+(\.\d+)?$/.test(normalizedText) &&
    degrees >= limits.minimum &&
    degrees <= limits.maximum;
  return isValid ? degrees : null;
}

/** Six decimals resolve about 10 cm. */
export function formatDegrees(degrees: number): string {
  return String(Number(degrees.toFixed(6)));
}
