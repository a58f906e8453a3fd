import sharp from 'sharp';
import { createSvgDocument } from './drawing/shapes.js';
import { drawSampleScene } from './scenes/sample.js';
import { drawBlueSkyScene } from './scenes/blueSky.js';

const SCENES = { 'blue-sky': drawBlueSkyScene, sample: drawSampleScene };

export async function renderScene(catalogId) {
  const drawScene = SCENES[catalogId];
  if (!drawScene) {
    throw new Error(`No scene for catalogId "${catalogId}"`);
  }
  return sharp(Buffer.from(createSvgDocument(drawScene())))
    .png()
    .toBuffer();
}
