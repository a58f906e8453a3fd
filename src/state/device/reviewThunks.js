import { AppError } from '../../utils/appError';

export function requestAppReview() {
  return async (dispatch, getState, { appReview }) => {
    try {
      await appReview.requestReview();
    } catch (error) {
      throw new AppError('review_unavailable', error.message, { cause: error });
    }
  };
}
