export interface FieldFormat {
  min: number;
  max: number;
  numeric: boolean;
}

const digits = (min: number, max: number = min): FieldFormat => ({ min, max, numeric: true });
const characters = (min: number, max: number): FieldFormat => ({ min, max, numeric: false });

// GS1 General Specifications, section 3.2. Fields that we do not use still have to be stepped over.
const formats: [RegExp, FieldFormat][] = [
  [/^(01|02|03|8001)/, digits(14)],
  [/^(1[123567]|3[1-6]\d\d|7006|8005)/, digits(6)],
  [/^(10|21|22|243|254|420|702[0-2]|71[0-7]|7240|8002|8012)/, characters(1, 20)],
  [/^20/, digits(2)],
  [/^(24[01]|25[01]|40[013]|7002|7023|703\d|723\d|800[34]|8010|90)/, characters(1, 30)],
  [/^(30|37)/, digits(1, 8)],
  [/^(9[1-9]|725\d|8030)/, characters(1, 90)],
  [/^(00|8006|801[78]|8026)/, digits(18)],
  [/^(41[0-7]|7001)/, digits(13)],
  [/^235/, characters(1, 28)],
  [/^242/, digits(1, 6)],
  [/^253/, characters(13, 30)],
  [/^255/, digits(13, 25)],
  [/^39[0-5]\d/, digits(1, 18)],
  [/^402/, digits(17)],
  [/^42[246]/, digits(3)],
  [/^42[35]/, digits(3, 15)],
  [/^(42[17]|700[589]|7010|704[01])/, characters(1, 12)],
  [/^7003/, digits(10)],
  [/^(700[47]|7011|7241|8008|801[19]|8111)/, digits(1, 12)],
  [/^(7242|801[34]|8020)/, characters(1, 25)],
  [/^(43[0-3]\d|800[79]|811[02]|8200)/, characters(1, 70)],
];

/** The application identifier that the text starts with. */
export function leadingIdentifier(text: string): { ai: string; format: FieldFormat } | null {
  for (const [pattern, format] of formats) {
    const ai = pattern.exec(text)?.[0];
    if (ai) return { ai, format };
  }
  return null;
}

const CHARACTER_SET_82 = /^[!"%-?A-Z_a-z]+$/;

export function fitsFormat(value: string, { min, max, numeric }: FieldFormat): boolean {
  return value.length >= min && value.length <= max && (numeric ? /^\d+$/ : CHARACTER_SET_82).test(value);
}
