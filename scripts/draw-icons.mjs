// Draws the pictures in assets/ from the mark: a clock whose hands are a tick, with a gold stretch worked.
import sharp from "sharp";
import { PALETTE } from "../constants/palette.ts";

const { brand, gold, page } = PALETTE.light;

const mark = (scale, stretch) => `
  <g transform="translate(512 512) scale(${scale})" fill="none" stroke-width="76" stroke-linecap="round" stroke-linejoin="round">
    <path d="M 260 150 A 300 300 0 1 1 -104 -281" stroke="${page}"/>
    <path d="M 26 -299 A 300 300 0 0 1 299 26" stroke="${stretch}"/>
    <path d="M -122 6 L -30 98 L 126 -84" stroke="${page}"/>
  </g>`;

const ground = (radius) => `<rect width="1024" height="1024" rx="${radius}" fill="${brand}"/>`;

const PICTURES = {
  icon: [1024, ground(0) + mark(1, gold)],
  "icon-foreground": [1024, mark(0.72, gold)],
  "icon-mono": [432, mark(0.72, page)],
  mark: [240, ground(240) + mark(1, gold)],
};

for (const [name, [size, drawing]] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${drawing}</svg>`;
  await sharp(Buffer.from(svg)).resize(size).png({ palette: true }).toFile(`assets/${name}.png`);
}
