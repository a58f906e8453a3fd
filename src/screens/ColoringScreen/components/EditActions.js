import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { HeaderButton } from '../../../components/Header';
import {
  addOperation,
  undoOperation,
} from '../../../state/coloring/drawingThunks';
import { hasPaint } from '../../../utils/coloring/operations';
import { ClippingSwitch } from './ClippingSwitch';

export function EditActions({ cardId, drawing, isClipped, onClippingChange }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  // Neither handler returns its promise, so a slow save does not block the next tap.
  function handleClear() {
    dispatch(addOperation(cardId, { type: 'clear' }));
  }

  function handleUndo() {
    dispatch(undoOperation(cardId));
  }

  return (
    <>
      <HeaderButton
        icon="trash"
        label={t('coloring.clear')}
        isDisabled={!hasPaint(drawing.operations)}
        onPress={handleClear}
      />
      <ClippingSwitch isOn={isClipped} onChange={onClippingChange} />
      <HeaderButton
        icon="arrow-undo"
        label={t('coloring.undo')}
        isDisabled={drawing.undoableCount === 0}
        onPress={handleUndo}
      />
    </>
  );
}
