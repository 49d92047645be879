export const useStarFeedback = () => () => {};
