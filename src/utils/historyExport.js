import { formatDateTime } from './dates';

function formatQuizItem({ prompt, options, correctIndex }) {
  const optionLines = options.map(
    (option, index) => `  [${index === correctIndex ? 'x' : ' '}] ${option}`,
  );
  return [prompt, ...optionLines].join('\n');
}

function formatCard({ title, body, terms, quiz }) {
  return [
    title,
    body,
    terms.map(({ term, definition }) => `${term}: ${definition}`).join('\n'),
    ...quiz.map(formatQuizItem),
  ].join('\n\n');
}

export function formatHistoryExport({ questions, cardsById, language, t }) {
  const sections = questions.map(question => {
    const date = formatDateTime(question.askedAt, language);
    const status = t(`history.status.${question.status}`);
    const card = cardsById[question.cardId];
    return [`${date} · ${status}`, question.text, card && formatCard(card)]
      .filter(Boolean)
      .join('\n\n');
  });
  return `${[t('settings.exportTitle'), ...sections].join('\n\n----\n\n')}\n`;
}
