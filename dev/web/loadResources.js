import { setWasmUrl } from '@lottiefiles/dotlottie-react';

async function loadCanvasKit() {
  window.CanvasKit = await window.CanvasKitInit();
}

// Without setWasmUrl, the player downloads its binary from a CDN.
async function loadLottiePlayer() {
  const response = await fetch('/lottie/dotlottie-player.wasm');
  setWasmUrl(URL.createObjectURL(await response.blob()));
}

function loadFonts() {
  return Promise.all(Array.from(document.fonts, font => font.load()));
}

/** Loads what a phone has in its binary, so that the app then works offline. */
export function loadResources() {
  return Promise.all([loadCanvasKit(), loadLottiePlayer(), loadFonts()]);
}
