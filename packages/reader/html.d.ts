/** The whole reader page as one document. `build.ts` writes it. */
export declare const readerHtml: string;
