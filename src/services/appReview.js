import InAppReview from 'react-native-in-app-review';

/** Both stores limit how often the prompt appears, so resolving does not mean that it did. */
async function requestReview() {
  const isSuccessful = await InAppReview.RequestInAppReview();
  if (!isSuccessful) {
    throw new Error('The in-app review flow failed');
  }
}

export const appReview = { requestReview };
