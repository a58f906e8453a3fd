import { useEffect, useRef, useState } from 'react';

// Skia may still have a frame queued that draws the image.
function disposeAfterFrame(image) {
  requestAnimationFrame(() => image?.dispose());
}

function renderFrame(paintLayer, drawing, previousFrame) {
  const { operations } = drawing;
  const isAddition =
    previousFrame && operations.length > previousFrame.operations.length;
  return {
    operations,
    image: paintLayer.renderDrawing(drawing),
    previousImage: previousFrame?.image,
    addedOperation: isAddition ? operations.at(-1) : null,
  };
}

/** Returns the drawing's `image`, the `previousImage`, and the `addedOperation` between them. */
export function usePaintFrame(paintLayer, drawing) {
  const [frame, setFrame] = useState(() => renderFrame(paintLayer, drawing));
  const imageRef = useRef(null);

  if (frame.operations !== drawing.operations) {
    setFrame(renderFrame(paintLayer, drawing, frame));
  }

  useEffect(() => {
    imageRef.current = frame.image;
    return () => disposeAfterFrame(frame.previousImage);
  }, [frame]);
  useEffect(() => () => disposeAfterFrame(imageRef.current), []);

  return frame;
}
