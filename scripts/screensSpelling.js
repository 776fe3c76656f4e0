/**
 * On macOS and Windows, src/screens and src/Screens are one folder under either name.
 * @param {string} request an import path
 * @returns {string | null} the same path with the other spelling, if it names the folder
 */
function otherSpelling(request) {
  const match = /^(\..*\/)([sS])(creens\/.*)$/.exec(request);
  return match && `${match[1]}${match[2] === 's' ? 'S' : 's'}${match[3]}`;
}

module.exports = { otherSpelling };
