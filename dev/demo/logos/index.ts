import { openAsBlob } from 'node:fs';
import path from 'node:path';

/** Each PNG file is rendered from its SVG file: `rsvg-convert -w 192 NAME.svg -o NAME.png`. */
export function readLogo(fileName: string): Promise<Blob> {
  return openAsBlob(path.join(__dirname, fileName), { type: 'image/png' });
}
