import { redactQuestion } from '../ask/questionText.js';
import { decodeUploadedImage } from '../media/mediaUpload.js';
import { insertReport } from './reportQueries.js';

export async function saveReport(
  database,
  { reason, question, age, language, card },
) {
  const { imageBase64, ...cardText } = card;
  const image = await decodeUploadedImage(imageBase64);
  await insertReport(database, {
    reason,
    question: redactQuestion(question),
    age,
    language,
    cardText,
    imageBytes: image?.bytes,
  });
}
