import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

export const IMAGE_URL_PREFIX = '/demo-images';

const IMAGE_SIZE_PX = 720;
const ILLUSTRATION_DIRECTORIES = [
  join(__dirname, '..', '..', 'assets', 'illustrations'),
  join(__dirname, 'illustrations'),
];
const PACKAGE_SHAPES = `
  <path d="M14 32l18-16h76L90 32z" fill="#FFE699"/>
  <path d="M90 32l18-16v74l-18 16z" fill="#E0A100"/>
  <path d="M14 32h76v74H14z" fill="#FFC629"/>
  <path d="M14 96h76l18-16v10l-18 16H14z" fill="#2C323B"/>
  <rect x="23" y="38" width="58" height="52" rx="5" fill="#FFF"/>`;

/** The images of one part, in order. Each transforms the same 120 × 120 illustration. */
const VIEWS = [
  { name: 'front', background: '', transform: 'scale(1)' },
  { name: 'package', background: PACKAGE_SHAPES, transform: 'translate(28 40) scale(0.4)' },
  { name: 'angled', background: '', transform: 'rotate(-24 60 60) translate(9 9) scale(0.85)' },
];

function getImageUrl(illustration: string, viewName: string): string {
  return `${IMAGE_URL_PREFIX}/${illustration}-${viewName}.png`;
}

export function listImageUrls(illustration: string): string[] {
  return VIEWS.map((view) => getImageUrl(illustration, view.name));
}

/** Returns the SVG source of every view of every illustration, keyed by image URL. */
export function readImageSources(): Map<string, string> {
  const sources = new Map<string, string>();
  const filePaths = ILLUSTRATION_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory).map((fileName) => join(directory, fileName)),
  );
  for (const filePath of filePaths) {
    const shapes = readFileSync(filePath, 'utf8').replace(/<\/?svg[^>]*>/g, '');
    for (const { name, background, transform } of VIEWS) {
      sources.set(
        getImageUrl(basename(filePath, '.svg'), name),
        `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 120"
          width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}">
          ${background}<g transform="${transform}">${shapes}</g>
        </svg>`,
      );
    }
  }
  return sources;
}
