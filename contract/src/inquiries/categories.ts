export const INQUIRY_CATEGORIES = ['credit', 'raise', 'link', 'loan', 'account', 'other'] as const;
