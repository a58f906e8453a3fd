import sharp from 'sharp';
import { createSvgDocument } from './drawing/shapes.js';
import { drawAutumnLeavesScene } from './scenes/autumnLeaves.js';
import { drawBlueSkyScene } from './scenes/blueSky.js';
import { drawButterflyScene } from './scenes/butterfly.js';
import { drawCatPurrScene } from './scenes/catPurr.js';
import { drawDinosaursScene } from './scenes/dinosaurs.js';
import { drawElephantTrunkScene } from './scenes/elephantTrunk.js';
import { drawFishBreathingScene } from './scenes/fishBreathing.js';
import { drawHeartScene } from './scenes/heart.js';
import { drawHoneyScene } from './scenes/honey.js';
import { drawMoonShapeScene } from './scenes/moonShape.js';
import { drawOctopusScene } from './scenes/octopus.js';
import { drawRainScene } from './scenes/rain.js';
import { drawRainbowScene } from './scenes/rainbow.js';
import { drawRocketScene } from './scenes/rocket.js';
import { drawSaltySeaScene } from './scenes/saltySea.js';
import { drawSampleScene } from './scenes/sample.js';
import { drawSeedScene } from './scenes/seed.js';
import { drawSleepScene } from './scenes/sleep.js';
import { drawSneezeScene } from './scenes/sneeze.js';
import { drawSnowScene } from './scenes/snow.js';
import { drawStarsScene } from './scenes/stars.js';
import { drawSunScene } from './scenes/sun.js';
import { drawTeethScene } from './scenes/teeth.js';
import { drawVolcanoScene } from './scenes/volcano.js';
import { drawWhaleSongScene } from './scenes/whaleSong.js';

const SCENES = {
  'autumn-leaves': drawAutumnLeavesScene,
  'blue-sky': drawBlueSkyScene,
  butterfly: drawButterflyScene,
  'cat-purr': drawCatPurrScene,
  dinosaurs: drawDinosaursScene,
  'elephant-trunk': drawElephantTrunkScene,
  'fish-breathing': drawFishBreathingScene,
  heart: drawHeartScene,
  honey: drawHoneyScene,
  'moon-shape': drawMoonShapeScene,
  octopus: drawOctopusScene,
  rain: drawRainScene,
  rainbow: drawRainbowScene,
  rocket: drawRocketScene,
  'salty-sea': drawSaltySeaScene,
  sample: drawSampleScene,
  seed: drawSeedScene,
  sleep: drawSleepScene,
  sneeze: drawSneezeScene,
  snow: drawSnowScene,
  stars: drawStarsScene,
  sun: drawSunScene,
  teeth: drawTeethScene,
  volcano: drawVolcanoScene,
  'whale-song': drawWhaleSongScene,
};

export async function renderScene(catalogId) {
  const drawScene = SCENES[catalogId];
  if (!drawScene) {
    throw new Error(`No scene for catalogId "${catalogId}"`);
  }
  return sharp(Buffer.from(createSvgDocument(drawScene())))
    .png()
    .toBuffer();
}
