// A browser's number formats, fonts and database are slow to wake. They do it here, while the app's
// code is still being compiled on other threads.
new Intl.NumberFormat().format(1);
document.fonts.forEach(font => font.load());
window.indexedDB.databases().catch(() => {});
