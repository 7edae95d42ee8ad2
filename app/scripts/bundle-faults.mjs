const TOOLING = /^(dev|test|bench|server|backoffice|app\/src\/adapters\/browser)\/|\.test\.tsx?$/;
const BROWSER_LIBRARIES = /node_modules\/(react-dom|react-native-web|zxing-wasm)\//;
const COMMENTS = /\/\*.*?\*\/|^\s*\/\/[^\n]*/gms;
const MISSING_FROM_HERMES =
  /Intl\.(PluralRules|RelativeTimeFormat|ListFormat|DisplayNames|Segmenter)\b|\.toSorted\(|\.formatToParts\(|\bsignDisplay\b|\bWebAssembly\./;

/** What a phone bundle must not hold, given its sources as `{ path, code }` with paths from the repository's root. */
export function bundleFaults(sources) {
  const faults = sources.flatMap(({ path, code }) => {
    if (TOOLING.test(path) || BROWSER_LIBRARIES.test(path)) return `${path} does not belong on a phone`;
    const missing = MISSING_FROM_HERMES.exec(code.replace(COMMENTS, ''));
    return missing ? `${path} uses ${missing[0]}, which Hermes lacks` : [];
  });
  const reacts = sources.filter(({ path }) => path.endsWith('node_modules/react/index.js'));
  return reacts.length === 1 ? faults : [...faults, `There are ${reacts.length} copies of React`];
}
