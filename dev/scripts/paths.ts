import path from 'node:path';

export const projectDir = path.resolve(__dirname, '..', '..');

/** Everything that a command writes goes here. Git ignores it. */
export const buildDir = path.join(projectDir, '.build');

/** The web build that is wired to the stand-in. */
export const previewDir = path.join(buildDir, 'preview');

/** Each test runner leaves its results here as JSON. */
export const reportsDir = path.join(buildDir, 'reports');
