import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsDownloadingMedia } from '../state/media/mediaSlice';
import { createStylesHook, radii } from '../theme';
import { isMediaPending } from '../utils/cardMedia';
import { DrawingAnimation } from './DrawingAnimation';
import { Mascot } from './Mascot';
import { StoredImage } from './StoredImage';

export function CardPicture({ card, size }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDownloading = useSelector(state =>
    selectIsDownloadingMedia(state, card.id),
  );
  const style = [styles.picture, { width: size, height: size }];

  if (card.imageFileName) {
    return (
      <StoredImage
        fileName={card.imageFileName}
        label={t('card.picture', { title: card.title })}
        style={style}
      />
    );
  }
  const isArriving = isDownloading && isMediaPending(card, 'image');
  return (
    <View
      accessible
      role="img"
      aria-label={isArriving ? t('card.drawingPicture') : t('card.noPicture')}
      style={[style, styles.placeholder]}
    >
      {isArriving ? (
        <DrawingAnimation width={size * 0.85} />
      ) : (
        <Mascot pose="curious" size={size * 0.6} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  picture: {
    alignSelf: 'center',
    borderRadius: radii.lg,
    backgroundColor: colors.violetSoft,
  },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
}));
