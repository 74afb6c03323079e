export const reviewerMessages = {};
