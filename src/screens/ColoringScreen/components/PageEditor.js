import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { HeaderButton } from '../../../components/Header';
import { useIsSubscriptionActive } from '../../../hooks/useIsSubscriptionActive';
import { selectDrawing } from '../../../state/coloring/coloringSlice';
import { addOperation } from '../../../state/coloring/drawingThunks';
import { isRepeatedFill } from '../../../utils/coloring/operations';
import { useEditorLayout } from '../hooks/useEditorLayout';
import { useToolSettings } from '../hooks/useToolSettings';
import { useViewport } from '../hooks/useViewport';
import { EditActions } from './EditActions';
import { EditorFrame } from './EditorFrame';
import { LoadingIndicator } from './LoadingIndicator';
import { PageCanvas } from './PageCanvas';
import { Palette } from './Palette';
import { ToolPicker } from './ToolPicker';

/** `page` is null while it loads; the child can already choose a color. */
export function PageEditor({ card, page }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const layout = useEditorLayout();
  const isEditable = useIsSubscriptionActive();
  const canvasSize = isEditable ? layout.canvasSize : layout.readOnlyCanvasSize;
  const drawing = useSelector(state => selectDrawing(state, card.id));
  const { viewport, isZoomed, resetZoom } = useViewport();
  const { toolSettings, chooseTool, chooseColor, setIsClipped } =
    useToolSettings(card.imageFileName ? 'fill' : 'mediumBrush');

  function handleOperation(operation) {
    if (
      !isRepeatedFill(operation, drawing.operations.at(-1), page.regionIndex)
    ) {
      dispatch(addOperation(card.id, operation));
    }
  }

  const actions = (
    <>
      {isEditable && page && (
        <EditActions
          cardId={card.id}
          drawing={drawing}
          isClipped={toolSettings.isClipped}
          onClippingChange={setIsClipped}
        />
      )}
      <HeaderButton
        icon="contract"
        label={t('coloring.resetZoom')}
        isDisabled={!isZoomed}
        onPress={resetZoom}
      />
    </>
  );
  const tools = isEditable && (
    <>
      <ToolPicker
        chosenToolName={toolSettings.toolName}
        color={toolSettings.color}
        onChoose={chooseTool}
      />
      <Palette chosenColor={toolSettings.color} onChoose={chooseColor} />
    </>
  );

  return (
    <EditorFrame
      canvasSize={canvasSize}
      actions={actions}
      tools={tools}
      note={isEditable ? null : t('coloring.readOnly')}
      warning={drawing?.hasSaveFailed ? t('coloring.saveFailed') : null}
    >
      {page ? (
        <PageCanvas
          label={t('coloring.page', { title: card.title })}
          size={canvasSize}
          page={page}
          drawing={drawing}
          viewport={viewport}
          toolSettings={toolSettings}
          isEditable={isEditable}
          onOperation={handleOperation}
        />
      ) : (
        <LoadingIndicator size={canvasSize} />
      )}
    </EditorFrame>
  );
}
