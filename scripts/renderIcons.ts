// Renders the app icon and the splash mark from assets/logo.svg.
import { readFileSync } from 'node:fs';
import sharp from 'sharp';

function renderPng(svg: string, outputPath: string) {
  return sharp(Buffer.from(svg), { density: 720 }).resize(1024).png().toFile(outputPath);
}

const logo = readFileSync('assets/logo.svg', 'utf8');
// The wider view box keeps the mark inside the safe zone of Android's adaptive icon.
const mark = logo.replace(/<rect .*\/>/, '').replace(/viewBox=".*?"/, 'viewBox="-40 -40 144 144"');

void renderPng(logo, 'assets/icon.png');
void renderPng(mark, 'assets/logo-mark.png');
