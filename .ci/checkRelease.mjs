// Fails when a release bundle holds anything from dev/ or a test/ folder, or a phone's is too large.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const MAX_PHONE_BYTES = 7_000_000;
const BUILDS = [
  'backend/dist',
  'admin/dist',
  'frontend/dist/_expo/static/js/android',
  'frontend/dist/_expo/static/js/ios',
];

const isDevOnly = (source) => /(^|\/)(dev|test)\//.test(source) && !source.includes('node_modules');

function problemsOf(sourceMap) {
  const bundle = sourceMap.replace(/\.map$/, '');
  const { size } = statSync(bundle);
  const { sources } = JSON.parse(readFileSync(sourceMap, 'utf8'));
  console.log(`${bundle}: ${sources.length} sources, ${(size / 1e6).toFixed(2)} MB`);

  const problems = sources.filter(isDevOnly).map((source) => `${bundle} holds ${source}.`);
  if (bundle.startsWith('frontend') && size >= MAX_PHONE_BYTES)
    problems.push(`${bundle} is over 7 MB.`);
  return problems;
}

const problems = BUILDS.flatMap((folder) => {
  const maps = readdirSync(folder, { recursive: true }).filter((name) => name.endsWith('.map'));
  if (maps.length === 0) return `${folder} has no source map to check.`;
  return maps.flatMap((name) => problemsOf(join(folder, name)));
});

for (const problem of problems) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;
