// Apart from the reader, so that the server can know them without loading pdf.js.
export const NR_PDF_MAX_BYTES = 30 * 1024 * 1024;
export const NR_PDF_MAX_UNPACKED_BYTES = 256 * 1024 * 1024;
export const NR_PDF_MAX_PAGES = 1000;
