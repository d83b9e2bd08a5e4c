export const DOCUMENT_NAMES = ['terms', 'rules', 'privacy', 'account-deletion'] as const;

export type DocumentName = (typeof DOCUMENT_NAMES)[number];

export interface LegalTexts {
  languageName: string;
  contactHeading: string;
  documents: Record<
    DocumentName,
    { title: string; sections: { heading: string; paragraphs: string[] }[] }
  >;
}
