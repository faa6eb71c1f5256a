export const pdfExport = {} as const;
