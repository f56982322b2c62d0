export const INDEPENDENCE_DISCLAIMER =
  'Quadside is independent and not affiliated with any university.';

export interface LegalSection {
  heading: string;
  items: string[];
}

/** Plain text that the app and the public pages both render. */
export interface LegalDocument {
  title: string;
  summary: string;
  sections: LegalSection[];
}
