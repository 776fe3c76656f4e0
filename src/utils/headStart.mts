/**
 * A browser's formats, fonts and database are slow to wake. This wakes them while the app's code is
 * still being compiled. It stands in the page, since a file would queue behind that code, and the
 * server's content security policy allows it by its hash.
 */
export const HEAD_START = `
new Intl.NumberFormat().format(1);
document.fonts.forEach(font => font.load());
indexedDB.databases().catch(() => {});
`;
