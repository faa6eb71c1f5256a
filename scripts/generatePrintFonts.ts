// Writes what printed documents take from the app's fonts: a subset of Inter with its advance widths,
// and the outlines of a few icons.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { create, type Font } from 'fontkit';
import subsetFont from 'subset-font';

const ROOT_DIRECTORY = join(__dirname, '..');
const FONT_DIRECTORY = join(ROOT_DIRECTORY, 'node_modules/@expo-google-fonts/inter');
const ICON_DIRECTORY = join(
  ROOT_DIRECTORY,
  'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons',
);
const OUTPUT_PATH = join(ROOT_DIRECTORY, 'assets/print-fonts.json');

/** Latin, Greek, Cyrillic, punctuation, fractions, arrows and the minus sign. The system draws the rest. */
const CODE_POINT_RANGES = [
  [0x20, 0x17f],
  [0x218, 0x21b],
  [0x384, 0x3ce],
  [0x400, 0x45f],
  [0x490, 0x491],
  [0x2010, 0x2033],
  [0x20ac, 0x20ac],
  [0x2150, 0x215e],
  [0x2190, 0x2193],
  [0x2212, 0x2212],
] as const;

const ICON_NAMES = ['bulb', 'volume-high', 'flag', 'warning'];

async function createPrintFont(
  fileName: string,
): Promise<{ woff2Base64: string; advances: Record<string, number> }> {
  const bytes = readFileSync(join(FONT_DIRECTORY, fileName));
  const font = create(bytes) as Font;
  const advances: Record<string, number> = {};
  for (const [first, last] of CODE_POINT_RANGES) {
    for (let codePoint = first; codePoint <= last; codePoint++) {
      if (!font.hasGlyphForCodePoint(codePoint)) continue;
      const advanceEm = font.glyphForCodePoint(codePoint).advanceWidth / font.unitsPerEm;
      advances[String.fromCodePoint(codePoint)] = Math.ceil(advanceEm * 1000);
    }
  }
  const subset = await subsetFont(bytes, Object.keys(advances).join(''), {
    targetFormat: 'woff2',
    noLayoutClosure: true,
  });
  return { woff2Base64: subset.toString('base64'), advances };
}

/** Returns an SVG path in a square of 512 units, with y pointing down. */
function readIconPath(iconName: string): string {
  const font = create(readFileSync(join(ICON_DIRECTORY, 'Fonts/Ionicons.ttf'))) as Font;
  const codePoints = JSON.parse(readFileSync(join(ICON_DIRECTORY, 'glyphmaps/Ionicons.json'), 'utf8'));
  const { path } = font.glyphForCodePoint(codePoints[iconName]);
  return path.scale(1, -1).translate(0, font.ascent).toSVG();
}

async function generatePrintFonts(): Promise<void> {
  const regular = await createPrintFont('400Regular/Inter_400Regular.ttf');
  const bold = await createPrintFont('600SemiBold/Inter_600SemiBold.ttf');
  const icons = Object.fromEntries(ICON_NAMES.map((iconName) => [iconName, readIconPath(iconName)]));
  writeFileSync(OUTPUT_PATH, `${JSON.stringify({ regular, bold, icons })}\n`);
}

void generatePrintFonts();
