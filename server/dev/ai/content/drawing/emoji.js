import { createRequire } from 'node:module';
import { drawGroup, drawWithOutlineWidth } from './shapes.js';

// Fluent Emoji, copyright Microsoft Corporation, MIT licence.
const { icons, width: ICON_SIZE } = createRequire(import.meta.url)(
  '@iconify-json/fluent-emoji-flat/icons.json',
);

const EMOJI_SIZE = 200;

/** Draws an outlined emoji, centered on the origin and EMOJI_SIZE wide at scale 1. */
export function drawEmoji(transform, name) {
  const { body } = icons[name];
  const offset = -EMOJI_SIZE / 2;
  return drawGroup(
    transform,
    drawGroup({ x: offset, y: offset, scale: EMOJI_SIZE / ICON_SIZE }, [
      drawWithOutlineWidth(8, body),
      drawWithOutlineWidth(3, body),
    ]),
  );
}
