const DARK_TEXT_COLOR = '#000000';
const LIGHT_TEXT_COLOR = '#ffffff';

/** The relative luminance at which black and white text have equal contrast (4.58:1). */
const EQUAL_CONTRAST_LUMINANCE = 0.179;

function getLinearChannel(hexColor: string, offset: number): number {
  const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** Returns the text colour with the higher WCAG contrast on `fillColor`, given as #rrggbb. */
export function getReadableTextColor(fillColor: string): string {
  const luminance =
    0.2126 * getLinearChannel(fillColor, 1) +
    0.7152 * getLinearChannel(fillColor, 3) +
    0.0722 * getLinearChannel(fillColor, 5);
  return luminance > EQUAL_CONTRAST_LUMINANCE ? DARK_TEXT_COLOR : LIGHT_TEXT_COLOR;
}
