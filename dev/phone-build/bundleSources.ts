import path from 'node:path';

const appSourcePattern =
  /^(index\.js|(app|package)\.json|src\/|node_modules\/)/;
const testFilePattern = /^src\/.*\.test\.tsx?$/;
const previewPackagePattern =
  /node_modules\/(react-native-web|react-dom|sql\.js|better-sqlite3)\//;

/** The `sources` of a source map that must not ship. Metro's own prelude has no path and is allowed. */
export function findForbiddenSources(
  sources: string[],
  rootDirectory: string,
): string[] {
  return sources
    .filter(source => path.isAbsolute(source))
    .map(source =>
      path.relative(rootDirectory, source).replaceAll(path.sep, '/'),
    )
    .filter(
      source =>
        !appSourcePattern.test(source) ||
        testFilePattern.test(source) ||
        previewPackagePattern.test(source),
    );
}
