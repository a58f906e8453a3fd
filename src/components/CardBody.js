import { splitIntoParagraphs } from '../utils/paragraphs';
import { AppText } from './AppText';
import { Surface } from './Surface';

export function CardBody({ card, variant }) {
  return (
    <Surface testID="card-body">
      {splitIntoParagraphs(card.body).map((paragraph, index) => (
        <AppText
          key={index}
          variant={variant}
          accessibilityLanguage={card.language}
        >
          {paragraph}
        </AppText>
      ))}
    </Surface>
  );
}
