export const appReview = {
  async requestReview() {
    throw new Error('The review prompt is unavailable in a browser.');
  },
};
