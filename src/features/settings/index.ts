export { useFeedbackDelivery } from './hooks/useFeedback';
export { useReviewPrompt, useShareCounter } from './hooks/useReviewPrompt';
