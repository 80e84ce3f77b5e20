export const OPERATION_KINDS = ['extraction', 'blasting', 'loading'] as const;
