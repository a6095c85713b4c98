import { escapeUTF8 } from 'entities';
import type { Listing, PackShape } from './listing';

const PALETTES = [
  { body: '#B5372F', trim: '#7C211C', accent: '#F6C453' },
  { body: '#1F6F5C', trim: '#12463A', accent: '#F2D680' },
  { body: '#27508F', trim: '#17325C', accent: '#F59E6B' },
  { body: '#E2A02B', trim: '#7A4A0E', accent: '#B5372F' },
  { body: '#6B3F7A', trim: '#44264F', accent: '#F0B8C8' },
  { body: '#5A3826', trim: '#382115', accent: '#E3B778' },
  { body: '#6E9A3C', trim: '#3C5A1B', accent: '#FBE7A1' },
] as const;
type Palette = (typeof PALETTES)[number];

const LETTERS_A_LINE = /\S.{0,13}(?=\s|$)|\S+/g;

/** Each leaves the middle of a 400 by 400 picture free for the label. */
const OUTLINES: Record<PackShape, (palette: Palette) => string> = {
  box: ({ body, trim }) => `
    <path d="M296 52l26-16v310l-26 22z" fill="${trim}"/>
    <path d="M104 52l30-16h188l-26 16z" fill="${body}" opacity=".7"/>
    <path d="M104 52h192v316H104z" fill="${body}"/>`,
  bag: ({ body, trim }) => `
    <path d="M90 52h220q-18 150 0 300H90q18-150 0-300z" fill="${body}"/>
    <path d="M88 36h224v18H88zM88 350h224v18H88z" fill="${trim}"/>`,
  jar: ({ body, trim }) => `
    <rect x="102" y="94" width="196" height="274" rx="38" fill="${body}"/>
    <rect x="118" y="56" width="164" height="44" rx="9" fill="${trim}"/>`,
  can: ({ body }) => `
    <ellipse cx="200" cy="354" rx="99" ry="17" fill="#A9AFB5"/>
    <path d="M102 76h196v272a98 16 0 01-196 0z" fill="${body}"/>
    <ellipse cx="200" cy="76" rx="97" ry="16" fill="#D5D9DD" stroke="#A9AFB5" stroke-width="5"/>`,
  bottle: ({ body, trim }) => `
    <path d="M172 44h56v22q66 26 66 76v204q0 22-22 22H128q-22 0-22-22V142q0-50 66-76z" fill="${body}"/>
    <rect x="166" y="20" width="68" height="28" rx="6" fill="${trim}"/>`,
};

/** The front of a product's pack as SVG, with small print that takes a zoom to read. */
export function drawPack(shape: PackShape, listing: Listing): string {
  const palette =
    PALETTES[Number(listing.barcode) % PALETTES.length] ?? PALETTES[0];
  const nameLines = listing.name?.match(LETTERS_A_LINE) ?? [];
  const firstLineY = 246 - nameLines.length * 11;
  const print = (words: string, y: number, size: number, fill: string) =>
    `<text x="200" y="${y}" font-size="${size}" fill="${fill}">${escapeUTF8(words)}</text>`;

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 400" text-anchor="middle">
    <rect width="400" height="400" fill="#F1EEE9"/>
    <ellipse cx="204" cy="370" rx="128" ry="11" opacity=".13"/>
    ${OUTLINES[shape](palette)}
    <rect x="117" y="146" width="166" height="156" rx="16" fill="#FFFAF0"/>
    <circle cx="200" cy="144" r="23" fill="${palette.accent}" stroke="#FFFAF0" stroke-width="4"/>
    <path d="M189 155q-2-22 23-22q1 23-23 22z" fill="${palette.trim}"/>
    ${print(listing.brand?.toUpperCase() ?? '', 188, 11, palette.trim)}
    ${nameLines.map((line, at) => print(line, firstLineY + at * 22, 20, '#2A211B')).join('')}
    <path d="M176 286h48" stroke="${palette.body}" stroke-width="3" stroke-linecap="round"/>
    <path d="M117 322h166" stroke="${palette.accent}" stroke-width="6" stroke-dasharray="0 15.09" stroke-linecap="round"/>
    ${print(listing.barcode, 342, 5, '#FFFAF0')}
  </svg>`;
}
