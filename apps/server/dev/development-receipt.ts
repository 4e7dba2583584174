/** The receipt that the development server accepts. This file has no imports, so that a browser bundle can use it. */
export const DEVELOPMENT_RECEIPT = 'development-receipt';
