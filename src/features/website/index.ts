export { usePublishedWebsiteUrl } from './hooks/usePublishedWebsiteUrl';
export { formatWebsiteAddress } from './slug';
