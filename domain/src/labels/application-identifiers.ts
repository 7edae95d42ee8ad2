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
  [/^(1[123567]|395[0-5]|4326|7006|8005)/, digits(6)],
  [/^(10|21|22|243|254|420|4318|702[0-2]|71[0-7]|7240|8002|8012)/, characters(1, 20)],
  [/^(20|7241)/, digits(2)],
  [/^(24[01]|25[01]|40[013]|4308|4319|7002|7023|8004|8010|90)/, characters(1, 30)],
  [/^(30|37)/, digits(1, 8)],
  [/^(9[1-9]|725\d|8030)/, characters(1, 90)],
  [/^(00|8006|801[78]|8026)/, digits(18)],
  [/^235/, characters(1, 28)],
  [/^242/, digits(1, 6)],
  [/^253/, characters(13, 30)],
  [/^255/, digits(13, 25)],
  [/^3(1[0-6]|[246]\d|[35][0-7])[0-5]/, digits(6)],
  [/^39[02]\d/, digits(1, 15)],
  [/^39[13]\d/, digits(4, 18)],
  [/^(394[0-3]|8111)/, digits(4)],
  [/^402/, digits(17)],
  [/^(41[0-7]|7001)/, digits(13)],
  [/^421/, characters(4, 12)],
  [/^42[246]/, digits(3)],
  [/^42[35]/, digits(3, 15)],
  [/^(427|7008)/, characters(1, 3)],
  [/^(43[01][01]|4320)/, characters(1, 35)],
  [/^(43[01][2-6]|811[02]|8200)/, characters(1, 70)],
  [/^43[01]7/, characters(2, 2)],
  [/^4309/, digits(20)],
  [/^432[1-3]/, digits(1)],
  [/^(432[45]|7003)/, digits(10)],
  [/^433[0-3]/, characters(6, 7)],
  [/^7004/, digits(1, 4)],
  [/^7005/, characters(1, 12)],
  [/^7007/, digits(6, 12)],
  [/^7009/, characters(1, 10)],
  [/^7010/, characters(1, 2)],
  [/^7011/, digits(6, 10)],
  [/^703\d/, characters(4, 30)],
  [/^704[01]/, characters(1, 4)],
  [/^723\d/, characters(3, 30)],
  [/^(7242|801[34]|8020)/, characters(1, 25)],
  [/^8003/, characters(14, 30)],
  [/^8007/, characters(1, 34)],
  [/^8008/, digits(8, 12)],
  [/^8009/, characters(1, 50)],
  [/^8011/, digits(1, 12)],
  [/^8019/, digits(1, 10)],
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
