import { execFileSync } from 'node:child_process';

/** Tests start the built programs, which take a third of the time that their source takes to load. */
export default function buildFirst(project) {
  const build = () => void execFileSync(process.execPath, ['build.js'], { cwd: 'backend' });
  build();
  project.onTestsRerun(build);
}
