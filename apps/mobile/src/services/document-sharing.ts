export type DocumentSharing = object;

export const phoneDocumentSharing: DocumentSharing = {};
