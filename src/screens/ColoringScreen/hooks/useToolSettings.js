import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsPreReader } from '../../../state/profile/profileSlice';
import { PALETTE } from '../../../utils/coloring/palette';

export function useToolSettings(initialToolName) {
  const isPreReader = useSelector(selectIsPreReader);
  const [paintToolName, setPaintToolName] = useState(initialToolName);
  const [isErasing, setIsErasing] = useState(false);
  const [color, setColor] = useState(PALETTE.red);
  const [isClipped, setIsClipped] = useState(isPreReader);

  const chooseTool = useCallback(toolName => {
    setIsErasing(toolName === 'eraser');
    if (toolName !== 'eraser') {
      setPaintToolName(toolName);
    }
  }, []);

  // A child who chooses a color wants to paint, so this also ends erasing.
  const chooseColor = useCallback(chosenColor => {
    setColor(chosenColor);
    setIsErasing(false);
  }, []);

  return {
    toolSettings: {
      toolName: isErasing ? 'eraser' : paintToolName,
      color,
      isClipped,
    },
    chooseTool,
    chooseColor,
    setIsClipped,
  };
}
