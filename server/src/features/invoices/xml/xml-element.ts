import Big from 'big.js';

// XML Schema's decimal and double, short enough that writing one out in full costs nothing.
const NUMBER = /^[+-]?(\d{1,30}\.?\d{0,30}|\.\d{1,30})(e[+-]?\d\d?)?$/i;

/** An element known by its local name. A path is such names joined by `/`; a missing or empty value is `undefined`. */
export class XmlElement {
  readonly children: XmlElement[] = [];
  readonly name: string;
  /** UBL's `currencyID`, the only attribute that we read. */
  readonly currency: string | undefined;
  content = '';

  constructor(name: string, currency?: string) {
    this.name = name;
    this.currency = currency;
  }

  all(...paths: string[]): XmlElement[] {
    const descend = (found: XmlElement[], step: string): XmlElement[] =>
      found.flatMap(({ children }) => children.filter(({ name }) => name === step));
    return paths.flatMap((path) => path.split('/').reduce(descend, [this]));
  }

  texts(...paths: string[]): string[] {
    return this.all(...paths).flatMap(({ content }) => content.trim() || []);
  }

  /** The first value at any of the paths. */
  text(...paths: string[]): string | undefined {
    return this.texts(...paths)[0];
  }

  /** What is no number stays as written, for validation to point at. */
  decimal(path: string, places = 8): string | undefined {
    const written = this.text(path);
    return written && NUMBER.test(written) ? Big(written.replace(/^\+/, '')).round(places).toFixed() : written;
  }

  money(path: string): string | undefined {
    return this.decimal(path, 2);
  }

  /** The latest date at any of the paths, without the time zone that XML Schema allows after it. */
  day(...paths: string[]): string | undefined {
    return this.texts(...paths)
      .sort()
      .at(-1)
      ?.replace(/(Z|[+-]\d\d:\d\d)$/, '');
  }
}
