const fs = require('node:fs/promises');
const path = require('node:path');
const sharp = require('sharp');
const { MASCOT_SVG_BY_POSE } = require('../src/assets/mascot');
const {
  createSparkle,
  MASCOT_PARTS: parts,
} = require('../src/assets/mascotParts');
const {
  ARTWORK_COLORS: colors,
  createGroup,
  renderSvg,
} = require('../src/assets/vectorShapes');

const ANDROID_DIRECTORY = path.join(__dirname, '../android/app/src/main');
const IOS_DIRECTORY = path.join(__dirname, '../ios/Wonderpip/Images.xcassets');
const SCALE_BY_ANDROID_DENSITY = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
// In points and dp. Equal to the size in src/screens/LaunchScreen, so the mascot does not jump.
const LAUNCH_MASCOT_SIZE = 160;

// Limbs are omitted: they are illegible at icon sizes.
const OUTER_SHAPES = [parts.stem, parts.leftLeaf, parts.rightLeaf, parts.body];
const MASCOT = renderSvg(
  OUTER_SHAPES,
  parts.cheeks,
  parts.openEyes,
  parts.openSmile,
);

const SPARKLES = renderSvg(
  [
    'translate(34 72) scale(1.05)',
    'translate(168 84) scale(0.75)',
    'translate(24 102) scale(0.45)',
  ].map(transform =>
    createGroup(transform, {
      ...createSparkle(colors.lightYellow),
      stroke: colors.lightYellow,
    }),
  ),
);

// The rectangle overflows the view box so that it still fills the image when scaled down.
const GRADIENT = `
  <linearGradient id="gradient" gradientUnits="userSpaceOnUse" x1="40" y1="0" x2="160" y2="200">
    <stop stop-color="${colors.blue}"/><stop offset="1" stop-color="${colors.violet}"/>
  </linearGradient>
  <rect x="-100" y="-100" width="400" height="400" fill="url(#gradient)"/>
  <circle cx="100" cy="116" r="72" fill="white" opacity="0.14"/>`;

const BACKGROUND = GRADIENT + SPARKLES;
const FOREGROUND = scaleAroundCenter(
  0.92,
  `<g transform="translate(0 4)">${MASCOT}</g>`,
);

function scaleAroundCenter(scale, markup) {
  return `<g transform="translate(100 100) scale(${scale}) translate(-100 -100)">${markup}</g>`;
}

function clipToCircle(markup) {
  return `<clipPath id="circle"><circle cx="100" cy="100" r="96"/></clipPath><g clip-path="url(#circle)">${markup}</g>`;
}

/** Android tints these icons by their alpha channel, so ink becomes transparent and the rest white. */
function convertToSilhouette(markup) {
  const mask = markup.replace(/#[0-9A-F]{6}/g, color =>
    color === colors.ink ? 'black' : 'white',
  );
  return `<mask id="silhouette">${mask}</mask><rect width="200" height="200" fill="white" mask="url(#silhouette)"/>`;
}

function rasterizeMarkup(markup, pixelSize) {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 200" width="${pixelSize}" height="${pixelSize}">${markup}</svg>`,
    ),
  );
}

async function writeImage(image, ...pathSegments) {
  const outputPath = path.join(...pathSegments);
  await fs.mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function writeAndroidImages() {
  // Only the central 66 dp of an adaptive icon's 108 dp layers is visible in every launcher.
  const adaptiveScale = 66 / 108;
  const adaptiveForeground = scaleAroundCenter(adaptiveScale, FOREGROUND);
  const images = [
    ['mipmap', 'ic_launcher', 48, clipToCircle(BACKGROUND + FOREGROUND)],
    [
      'mipmap',
      'ic_launcher_background',
      108,
      scaleAroundCenter(adaptiveScale, BACKGROUND),
    ],
    ['mipmap', 'ic_launcher_foreground', 108, adaptiveForeground],
    [
      'mipmap',
      'ic_launcher_monochrome',
      108,
      convertToSilhouette(adaptiveForeground),
    ],
    [
      'drawable',
      'ic_notification',
      24,
      convertToSilhouette(scaleAroundCenter(1.12, FOREGROUND)),
    ],
    // The splash screen clips its 288 dp image to a 192 dp circle.
    [
      'drawable',
      'launch_mascot',
      288,
      scaleAroundCenter(LAUNCH_MASCOT_SIZE / 288, MASCOT_SVG_BY_POSE.happy),
    ],
  ];
  for (const [density, scale] of Object.entries(SCALE_BY_ANDROID_DENSITY)) {
    for (const [resourceType, name, sizeDp, markup] of images) {
      await writeImage(
        rasterizeMarkup(markup, sizeDp * scale),
        ANDROID_DIRECTORY,
        `res/${resourceType}-${density}/${name}.png`,
      );
    }
  }
  await writeImage(
    rasterizeMarkup(BACKGROUND + FOREGROUND, 512),
    ANDROID_DIRECTORY,
    'ic_launcher-playstore.png',
  );
}

async function writeIosImages() {
  // Xcode derives every icon size from 1024 pixels. The App Store rejects a default icon that has
  // an alpha channel.
  const iconByName = {
    AppIcon: rasterizeMarkup(BACKGROUND + FOREGROUND, 1024).removeAlpha(),
    AppIconDark: rasterizeMarkup(SPARKLES + FOREGROUND, 1024),
    AppIconTinted: rasterizeMarkup(SPARKLES + FOREGROUND, 1024)
      .flatten()
      .grayscale(),
  };
  for (const [name, icon] of Object.entries(iconByName)) {
    await writeImage(icon, IOS_DIRECTORY, `AppIcon.appiconset/${name}.png`);
  }
  for (const scale of [2, 3]) {
    await writeImage(
      rasterizeMarkup(MASCOT_SVG_BY_POSE.happy, LAUNCH_MASCOT_SIZE * scale),
      IOS_DIRECTORY,
      `LaunchMascot.imageset/LaunchMascot@${scale}x.png`,
    );
  }
}

async function main() {
  await writeAndroidImages();
  await writeIosImages();
}

main();
