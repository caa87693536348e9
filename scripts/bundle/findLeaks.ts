const FORBIDDEN_MODULE = /^(dev|tests)\/|(^|\/)node_modules\/react-native-web\//;
/** The domain of every test login, and the project ID of the emulators. */
const FORBIDDEN_STRINGS = ['@lamplight.test', 'demo-lamplight'];

export interface Bundle {
  code: string;
  /** Relative to the project root, with forward slashes. */
  modulePaths: string[];
}

/** Returns the development-only modules and strings that `bundle` contains. */
export function findLeaks({ code, modulePaths }: Bundle): string[] {
  return [
    ...modulePaths.filter(modulePath => FORBIDDEN_MODULE.test(modulePath)),
    ...FORBIDDEN_STRINGS.filter(text => code.includes(text)),
  ];
}
