// Keeps src/ to its six folders, and keeps the two screens folders safe to merge on a Mac.
import { execFileSync } from 'node:child_process';

const FOLDERS = ['components', 'screens', 'utils', 'Screens', 'types', 'Navigation'];
const DOORS = /^(SignIn|Onboarding|Paywall)/;

// Git's own spelling counts: a case-insensitive disk shows only one of the two.
const paths = execFileSync('git', ['ls-files', '-co', '--exclude-standard', 'src'])
  .toString()
  .trim()
  .split('\n')
  .map(path => path.split('/').slice(1));

/** @param {string} folder @returns {string[]} */
const entriesOf = folder => [
  ...new Set(paths.filter(([top]) => top === folder).map(([, name]) => name)),
];
/** @param {string} name @returns {string} */
const stem = name => name.toLowerCase().split('.')[0];

const lower = entriesOf('screens').map(stem);
const upper = entriesOf('Screens');
const problems = [
  ...[...new Set(paths.map(([top]) => top))]
    .filter(top => !FOLDERS.includes(top))
    .map(top => `src/${top}: src holds only ${FOLDERS.join(', ')}.`),
  ...upper
    .filter(name => lower.includes(stem(name)))
    .map(name => `${name} stands in both src/screens and src/Screens. Rename one.`),
  ...upper
    .filter(name => !DOORS.test(name))
    .map(
      name =>
        `src/Screens/${name} belongs in src/screens. See "Two screens folders" in ` +
        'docs/architecture.md for the command that moves it on a Mac.',
    ),
  ...(lower.includes('index') ? ['src/screens must have no index file.'] : []),
];

problems.forEach(problem => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
