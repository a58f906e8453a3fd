import { useEffect, useRef, useState } from 'react';

// Skia may still have a frame queued that draws the images.
function disposeAfterFrame(images) {
  requestAnimationFrame(() => images.forEach(image => image.dispose()));
}

function renderFrame(paintLayer, drawing, previousFrame) {
  const { operations } = drawing;
  const isAddition =
    previousFrame && operations.length > previousFrame.operations.length;
  return {
    operations,
    images: paintLayer.renderDrawing(drawing),
    previousImages: previousFrame?.images ?? [],
    addedOperation: isAddition ? operations.at(-1) : null,
  };
}

/** Returns the drawing's `images`, the `previousImages`, and the `addedOperation` between them. */
export function usePaintFrame(paintLayer, drawing) {
  const [frame, setFrame] = useState(() => renderFrame(paintLayer, drawing));
  const imagesRef = useRef(null);

  if (frame.operations !== drawing.operations) {
    setFrame(renderFrame(paintLayer, drawing, frame));
  }

  useEffect(() => {
    imagesRef.current = frame.images;
    return () => disposeAfterFrame(frame.previousImages);
  }, [frame]);
  useEffect(() => () => disposeAfterFrame(imagesRef.current), []);

  return frame;
}
